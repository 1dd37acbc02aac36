import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import {
  fitSize,
  getCropRectangle,
  getUnrotatedCrop,
  rotateSize,
  type PhotoEdit,
  type Size,
} from '@/lib/reading/crop';
import { ReadingError } from '@/lib/reading/reading-error';

/** `width` and `height` are those of the original at `uri`, after its EXIF orientation. */
export type Photo = Size & { uri: string; previewUri: string };

/** Models downscale larger images, so more pixels would only lengthen the upload. */
const MAX_SIZE: Size = { width: 1600, height: 1600 };
const JPEG_QUALITY = 0.8;

/** Downscales the image in `context` from `size` when it exceeds `MAX_SIZE`, saves it and releases `context`. */
async function saveJpeg(context: ImageManipulatorContext, size: Size, options?: { base64: boolean }) {
  if (size.width > MAX_SIZE.width || size.height > MAX_SIZE.height) context.resize(fitSize(size, MAX_SIZE));
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, ...options });
  } finally {
    image.release();
    context.release();
  }
}

/** Decodes the image at `uri`, so that the preview and the size agree with the pixels that are cropped. */
export async function loadPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const size = { width: original.width, height: original.height };
  const preview = await saveJpeg(context, size).finally(() => original.release());
  return { ...size, uri, previewUri: preview.uri };
}

/** Applies `edit` to the original and returns a base64 JPEG, which has none of the original's metadata. */
export async function encodePhoto(photo: Photo, edit: PhotoEdit): Promise<string> {
  try {
    // The crop comes first: iOS rounds a rotated size down, which could put the rectangle out of bounds.
    const rectangle = getCropRectangle(getUnrotatedCrop(edit), photo);
    const context = ImageManipulator.manipulate(photo.uri).crop(rectangle);
    if (edit.rotationDegrees !== 0) context.rotate(edit.rotationDegrees);
    const { base64 } = await saveJpeg(context, rotateSize(rectangle, edit.rotationDegrees), { base64: true });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return base64;
  } catch (error) {
    throw new ReadingError('unreadablePhoto', error);
  }
}
