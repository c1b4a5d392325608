import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_STATE = {
  /** Oldest first. */
  updates: [],
  /** Consecutive failed attempts to send the oldest update. */
  failureCount: 0,
};

/** A store of updates that the server has not confirmed. api/queueSync.js restores and sends them. */
export function createQueueStore(storageKey) {
  return create(
    persist(() => INITIAL_STATE, {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ updates }) => ({ updates }),
      merge: (storedState) => ({ ...INITIAL_STATE, ...storedState }),
      skipHydration: true,
    }),
  );
}

export function enqueueUpdate(queueStore, update) {
  queueStore.setState(({ updates }) => ({ updates: [...updates, update] }));
}

export function dequeueUpdate(queueStore, update) {
  queueStore.setState(({ updates }) => ({
    updates: updates.filter((other) => other !== update),
    failureCount: 0,
  }));
}

export function clearQueue(queueStore) {
  return queueStore.setState(INITIAL_STATE);
}
