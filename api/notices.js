import { apiClient } from './client';
import { updateCachedToday } from './today';

/** @typedef {import('./schema').components['schemas']['Notice']} Notice */

export async function dismissNotice(noticeId) {
  await apiClient.put(`/notices/${noticeId}/dismissal`);
  updateCachedToday(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
}
