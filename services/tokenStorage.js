import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'gatepost.sessionToken';

/** Keeps the session token in the iOS keychain or the Android keystore. */
export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
