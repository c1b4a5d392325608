import { useMutation, useQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toastStore';
import { MAX_PHOTO_COUNT } from './limits';

export const PICK_PHOTOS_MUTATION_KEY = ['pickPhotos'];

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
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  async function openCamera() {
    const uris = await photoPicker.takePhoto();
    const { data: isDenied } = await cameraQuery.refetch();
    if (isDenied) showToast('Gatepost isn’t allowed to use the camera.', 'info');
    return uris;
  }

  /** @param {'camera' | 'library'} picker */
  async function pickPhotos(picker) {
    const uris = await (picker === 'camera'
      ? openCamera()
      : photoPicker.choosePhotos(remainingCount));
    // Some Android pickers ignore the selection limit.
    if (uris.length > remainingCount) {
      showToast(`Only ${MAX_PHOTO_COUNT} photos fit. Add the rest as another message.`, 'warning');
    }
    let selectedPhotos = photos;
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const uri of uris.slice(0, remainingCount)) {
      const photo = { uri: await resizePhoto(uri), name: 'Photo.jpg', type: 'image/jpeg' };
      selectedPhotos = [...selectedPhotos, photo];
      onChange(selectedPhotos);
    }
  }

  const mutation = useMutation({
    mutationKey: PICK_PHOTOS_MUTATION_KEY,
    mutationFn: pickPhotos,
    onError: () => showToast('Couldn’t open that photo. Try again.', 'error'),
  });

  return {
    photos,
    activePicker: mutation.isPending ? mutation.variables : null,
    isFull: remainingCount === 0,
    isCameraDenied: cameraQuery.data === true,
    takePhoto: () => mutation.mutate('camera'),
    choosePhotos: () => mutation.mutate('library'),
    removePhoto: (removedPhoto) => onChange(photos.filter((photo) => photo !== removedPhoto)),
  };
}
