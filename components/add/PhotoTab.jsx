import { Linking, StyleSheet } from 'react-native';

import { Banner, Button, Column, Row, Text } from '../ui';
import { MAX_PHOTO_COUNT } from './limits';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PickerPrompt } from './PickerPrompt';

export function PhotoTab({ photoSelection, disabled }) {
  const { photos, activePicker, isFull, isCameraDenied, takePhoto, choosePhotos, removePhoto } =
    photoSelection;
  const isLocked = disabled || photoSelection.isBusy;

  return (
    <>
      <Row wrap gap="sm">
        {/* Kept after a denial: Android reports an expired "Only this time" grant as one. */}
        <Button
          small
          variant="tonal"
          icon="photo-camera"
          label="Take photo"
          busy={activePicker === 'camera'}
          disabled={isLocked || isFull}
          onPress={takePhoto}
          style={styles.button}
        />
        <Button
          small
          variant="tonal"
          icon="photo-library"
          label="Choose from library"
          busy={activePicker === 'library'}
          disabled={isLocked || isFull}
          onPress={choosePhotos}
          style={styles.button}
        />
      </Row>
      {isCameraDenied && (
        <Banner
          icon="no-photography"
          title="Camera access is off"
          message="Allow it in settings, or take the photo with your camera app and choose it from your library."
          actionLabel="Open phone settings"
          onAction={() => Linking.openSettings()}
        />
      )}
      {photos.length === 0 ? (
        <PickerPrompt
          icon="document-scanner"
          title="A letter, flyer or screenshot"
          message={`Get the whole page in, in good light. Add up to ${MAX_PHOTO_COUNT} pages of one message.`}
          disabled={isLocked}
          onPress={choosePhotos}
        />
      ) : (
        <Column gap="sm">
          <Text variant="caption" color="textSecondary">
            {photos.length} of {MAX_PHOTO_COUNT} photos, read in this order
          </Text>
          <Row wrap gap="sm">
            {photos.map((photo, index) => (
              <PhotoThumbnail
                key={photo.uri}
                uri={photo.uri}
                pageNumber={index + 1}
                disabled={isLocked}
                onRemove={() => removePhoto(photo)}
              />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
