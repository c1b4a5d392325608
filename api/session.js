// Owns the session token, and the removal of an account's data from the device.
import { resolveConfirmation } from '../stores/confirmationStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { accountQuery, removeFamilyFromAccount } from './account';
import { clearCache, restoreCache } from './cachePersistence';
import { apiClient } from './client';
import { ApiError } from './errors';
import { queryClient } from './queryClient';

const cleanupCallbacks = new Set();
let tokenStorage;

/** Each request carries the current `sessionId` in its config, which identifies late responses. */
function setBearerToken(token) {
  apiClient.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
  apiClient.defaults.sessionId = Symbol('session');
}

/** Clears everything outside the query cache that holds the data of a family. */
export function runCleanupCallbacks() {
  resolveConfirmation(false);
  return Promise.all([...cleanupCallbacks].map((callback) => callback()));
}

function clearAccountData() {
  return Promise.all([clearCache(), runCleanupCallbacks()]);
}

/**
 * Registers `callback` to clear a store on sign-in, on sign-out and when the account loses its
 * family.
 *
 * @param {() => void | Promise<void>} callback
 */
export function registerSessionCleanup(callback) {
  cleanupCallbacks.add(callback);
}

/**
 * Restores the token and the cache without a request, so an offline cold start stays signed in.
 *
 * @param {import('../services').Services} services
 */
export async function restoreSession(services) {
  tokenStorage = services.tokenStorage;
  registerSessionCleanup(services.clearCachedFiles);
  // A token that the keystore can no longer decrypt is equivalent to none.
  const token = await tokenStorage.getToken().catch(() => null);
  setBearerToken(token);
  if (token) await restoreCache();
  useSessionStore.setState({ status: token ? 'signedIn' : 'signedOut' });
}

/** Signs in with the `token` that an /auth route returned. The route guards then navigate. */
export async function startSession(token) {
  await clearAccountData();
  await tokenStorage.setToken(token);
  setBearerToken(token);
  await queryClient.prefetchQuery(accountQuery);
  useSessionStore.setState({ status: 'signedIn', hasLostFamily: false });
}

/** Signs out on this device only, for a session that the server has already ended. */
export async function clearSession() {
  setBearerToken(null);
  useSessionStore.setState({ status: 'signedOut', hasLostFamily: false });
  await Promise.all([tokenStorage.deleteToken(), clearAccountData()]);
}

/** Signs out on this device at once, and on the server if it is reachable. */
export async function signOut() {
  apiClient.post('/auth/logout').catch(() => {});
  await clearSession();
}

apiClient.interceptors.response.use(
  (response) => {
    if (response.config.sessionId !== apiClient.defaults.sessionId) {
      throw new ApiError({ code: 'cancelled' });
    }
    return response;
  },
  async (error) => {
    if (error.sessionId !== apiClient.defaults.sessionId) throw error;

    if (error.status === 401 && useSessionStore.getState().status === 'signedIn') {
      showToast('You’ve been signed out. Sign in again.', 'info');
      await clearSession();
    } else if (error.code === 'not_in_family') {
      removeFamilyFromAccount();
    }
    throw error;
  },
);
