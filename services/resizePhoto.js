import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE = 2000;
/** Takes precedence over MAX_LONG_EDGE, so that the text of a tall screenshot stays legible. */
const MIN_SHORT_EDGE = 900;
const JPEG_QUALITY = 0.85;

/** The width at which an image of this size is uploaded. Never larger than `width`. */
export function computeUploadWidth({ width, height }) {
  const scale = Math.max(
    MAX_LONG_EDGE / Math.max(width, height),
    MIN_SHORT_EDGE / Math.min(width, height),
  );
  return Math.round(width * Math.min(scale, 1));
}

/** Re-encodes the image at `uri` as an upright JPEG without EXIF data, and returns its URI. */
export async function resizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size accounts for EXIF rotation; the size that a picker reports may not.
  const original = await context.renderAsync();
  const resized = await context.resize({ width: computeUploadWidth(original) }).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return result.uri;
}
