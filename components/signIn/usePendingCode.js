import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { registerSessionCleanup } from '../../api/session';

const STORAGE_KEY = 'gatepost.pendingCode';
const CODE_LIFETIME_MS = 15 * 60 * 1000;

/** @typedef {{mode: 'signUp' | 'link' | 'reset', email: string, nonce: string}} PendingCode */

function removeStoredCode() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

async function loadStoredCode() {
  const storedCode = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  return storedCode?.expiresAt > Date.now() ? storedCode : null;
}

registerSessionCleanup(removeStoredCode);

/**
 * The request whose emailed code is awaited: undefined while loading, then a PendingCode or null.
 * It is stored, because the system may end the app while the user is in their mail app.
 */
export function usePendingCode() {
  const [pendingCode, setPendingCode] = useState();

  useEffect(() => {
    loadStoredCode().then(setPendingCode, () => setPendingCode(null));
  }, []);

  /** @param {PendingCode} request */
  async function savePendingCode(request) {
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...request, expiresAt }));
    setPendingCode(request);
  }

  function clearPendingCode() {
    setPendingCode(null);
    removeStoredCode();
  }

  return { pendingCode, savePendingCode, clearPendingCode };
}
