import { apiClient } from './client';
import { updateCachedToday } from './todayCache';

/** @typedef {import('./schema').components['schemas']['Notice']} Notice */

export async function dismissNotice(noticeId) {
  await apiClient.put(`/notices/${noticeId}/dismissal`);
  updateCachedToday(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
}
