// Android may destroy the app while its camera or photo library is open, and start it again after.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { registerSessionCleanup } from '../../api/session';
import { useServices } from '../../hooks/useServices';

/** Holds the Add form's photos, and exists only while a picker is open. */
const BACKUP_STORAGE_KEY = 'gatepost.photoBackup';

/** Passes recovered photos to the Add screen, which may not be mounted yet. */
export const usePhotoRecoveryStore = create(() => ({
  /** @type {{earlierPhotos: object[], pickedUris: string[]} | null} */
  recovery: null,
}));

export function clearRecovery() {
  usePhotoRecoveryStore.setState({ recovery: null });
}

/** If storage is full, the picker still opens. */
export async function savePhotoBackup(photos) {
  await AsyncStorage.setItem(BACKUP_STORAGE_KEY, JSON.stringify(photos)).catch(() => {});
}

export function deletePhotoBackup() {
  return AsyncStorage.removeItem(BACKUP_STORAGE_KEY);
}

registerSessionCleanup(clearRecovery);
registerSessionCleanup(deletePhotoBackup);

/** If the app was destroyed with a picker open, reopens the Photo tab with its photos. */
export function usePhotoRecovery() {
  const { photoPicker } = useServices();
  const isFocused = useIsFocused();
  const hasRecovery = usePhotoRecoveryStore((state) => state.recovery !== null);

  useEffect(() => {
    async function recoverPhotos() {
      const earlierPhotos = JSON.parse(await AsyncStorage.getItem(BACKUP_STORAGE_KEY));
      if (!earlierPhotos) return;
      await deletePhotoBackup();
      const pickedUris = await photoPicker.getPendingPhotos();
      if (earlierPhotos.length === 0 && pickedUris.length === 0) return;

      usePhotoRecoveryStore.setState({ recovery: { earlierPhotos, pickedUris } });
    }

    recoverPhotos();
  }, [photoPicker]);

  // Waits for focus, so that a brief opened from a notification stays in front.
  useEffect(() => {
    if (hasRecovery && isFocused) router.navigate('/add?tab=photo');
  }, [hasRecovery, isFocused]);
}
