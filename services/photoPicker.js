import * as ImagePicker from 'expo-image-picker';

function getPickedUris({ assets }) {
  return (assets ?? []).map((asset) => asset.uri);
}

/** `takePhoto` and `choosePhotos` resolve to local URIs, and to none if the user cancels. */
export const photoPicker = {
  async isCameraDenied() {
    const { status } = await ImagePicker.getCameraPermissionsAsync();
    return status === 'denied';
  },

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return [];
    return getPickedUris(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async choosePhotos(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return getPickedUris(result);
  },

  /** The URIs from a picker that outlived the app on Android. None if it failed or was cancelled. */
  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync().catch(() => null);
    return result ? getPickedUris(result) : [];
  },
};
