import { apiClient } from './client';
import { createQuery } from './createQuery';
import { queryClient } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Schemas['BriefSettings']} BriefSettings */

export const briefSettingsQuery = createQuery(['briefSettings'], '/brief-settings');

function cacheSettings(response) {
  queryClient.setQueryData(briefSettingsQuery.queryKey, response.data);
}

/** @param {Schemas['BriefSettingsUpdate']} changes */
export async function updateBriefSettings(changes) {
  cacheSettings(await apiClient.patch('/brief-settings', changes));
}

/** @param {Schemas['PushToken']} pushToken */
export async function registerPushToken(pushToken) {
  cacheSettings(await apiClient.put('/push-token', pushToken));
}

/** If the member has no other device, the server also switches their channel to email. */
export async function unregisterPushToken() {
  cacheSettings(await apiClient.delete('/push-token'));
}
