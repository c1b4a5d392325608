import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'gatepost.sessionToken';
/** A session belongs to one phone, so a backup must not copy its token to another. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the iOS keychain or the Android keystore. */
export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
