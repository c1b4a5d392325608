import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['Notice']} Notice */

export async function dismissNotice(noticeId) {
  await apiClient.put(`/notices/${noticeId}/dismissal`);
}
