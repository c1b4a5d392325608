import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { MAX_PHOTO_COUNT } from './limits';
import {
  clearRecovery,
  deletePhotoBackup,
  savePhotoBackup,
  usePhotoRecoveryStore,
} from './photoRecovery';

function showPhotoError() {
  showToast('Couldn’t open that photo. Try again.', 'error');
}

/** The photos of the Add form, resized as they are chosen. */
export function usePhotoSelection(control) {
  const { photoPicker, resizePhoto } = useServices();
  const { value: photos, onChange } = useController({ control, name: 'photo' }).field;
  // A query, so that it is read again when the user returns from the system settings.
  const cameraQuery = useQuery({
    queryKey: ['isCameraDenied'],
    queryFn: photoPicker.isCameraDenied,
    meta: { persist: false },
  });

  async function openCamera() {
    const uris = await photoPicker.takePhoto();
    const { data: isDenied } = await cameraQuery.refetch();
    if (isDenied) showToast('Gatepost isn’t allowed to use the camera.', 'info');
    return uris;
  }

  /** Sets the field to `earlierPhotos`, followed by as many of `pickedUris` as fit. */
  async function appendPhotos({ earlierPhotos, pickedUris }) {
    const remainingCount = MAX_PHOTO_COUNT - earlierPhotos.length;
    // Some Android pickers ignore the selection limit.
    if (pickedUris.length > remainingCount) {
      showToast(`Only ${MAX_PHOTO_COUNT} photos fit. Add the rest as another message.`, 'warning');
    }
    let selectedPhotos = earlierPhotos;
    onChange(selectedPhotos);
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const uri of pickedUris.slice(0, remainingCount)) {
      const photo = { uri: await resizePhoto(uri), name: 'Photo.jpg', type: 'image/jpeg' };
      selectedPhotos = [...selectedPhotos, photo];
      onChange(selectedPhotos);
    }
  }

  /** @param {'camera' | 'library'} picker */
  async function pickPhotos(picker) {
    await savePhotoBackup(photos);
    const pickedUris = await (picker === 'camera'
      ? openCamera()
      : photoPicker.choosePhotos(MAX_PHOTO_COUNT - photos.length));
    await appendPhotos({ earlierPhotos: photos, pickedUris });
  }

  const picking = useMutation({
    mutationFn: pickPhotos,
    onError: showPhotoError,
    onSettled: deletePhotoBackup,
  });
  const { mutate: restorePhotos, isPending: isRestoring } = useMutation({
    mutationFn: appendPhotos,
    onError: showPhotoError,
  });

  const recovery = usePhotoRecoveryStore((state) => state.recovery);
  useEffect(() => {
    if (!recovery) return;
    clearRecovery();
    restorePhotos(recovery);
  }, [recovery, restorePhotos]);

  return {
    photos,
    activePicker: picking.isPending ? picking.variables : null,
    isBusy: picking.isPending || isRestoring,
    isFull: photos.length === MAX_PHOTO_COUNT,
    isCameraDenied: cameraQuery.data === true,
    takePhoto: () => picking.mutate('camera'),
    choosePhotos: () => picking.mutate('library'),
    removePhoto: (removedPhoto) => onChange(photos.filter((photo) => photo !== removedPhoto)),
  };
}
