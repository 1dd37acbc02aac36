import { clampValue } from '@/lib/utils/clamp-value';

export type Size = { width: number; height: number };

/** Edges as fractions, from 0 to 1, of the rotated photo. */
export type Crop = { left: number; top: number; right: number; bottom: number };

/** `crop` applies after a clockwise rotation by `rotationDegrees`, a multiple of 90. */
export type PhotoEdit = { rotationDegrees: number; crop: Crop };

export const CROP_CORNERS = [
  { name: 'topLeft', xEdge: 'left', yEdge: 'top' },
  { name: 'topRight', xEdge: 'right', yEdge: 'top' },
  { name: 'bottomLeft', xEdge: 'left', yEdge: 'bottom' },
  { name: 'bottomRight', xEdge: 'right', yEdge: 'bottom' },
] as const;

export type CropCorner = (typeof CROP_CORNERS)[number];

export const MIN_CROP_FRACTION = 0.15;

export const INITIAL_PHOTO_EDIT: PhotoEdit = {
  rotationDegrees: 0,
  crop: { left: 0, top: 0, right: 1, bottom: 1 },
};

/** Moves `crop` by a fraction of the photo on each axis, and stops it at the photo's edges. */
export function moveCrop({ left, top, right, bottom }: Crop, deltaX: number, deltaY: number): Crop {
  const x = clampValue(deltaX, -left, 1 - right);
  const y = clampValue(deltaY, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Moves one corner within the photo, and keeps each side at least `MIN_CROP_FRACTION` long. */
export function resizeCrop(crop: Crop, { xEdge, yEdge }: CropCorner, deltaX: number, deltaY: number): Crop {
  const movedEdges: Crop = {
    left: clampValue(crop.left + deltaX, 0, crop.right - MIN_CROP_FRACTION),
    top: clampValue(crop.top + deltaY, 0, crop.bottom - MIN_CROP_FRACTION),
    right: clampValue(crop.right + deltaX, crop.left + MIN_CROP_FRACTION, 1),
    bottom: clampValue(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION, 1),
  };
  return { ...crop, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/** Rotates by 90 degrees clockwise; the crop keeps the same part of the photo. */
export function rotateEdit({ rotationDegrees, crop }: PhotoEdit): PhotoEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** Returns the crop of `edit` relative to the photo before its rotation. */
export function getUnrotatedCrop(edit: PhotoEdit): Crop {
  return edit.rotationDegrees === 0 ? edit.crop : getUnrotatedCrop(rotateEdit(edit));
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size in whole pixels that has the aspect ratio of `size` and fits in `bounds`. */
export function fitSize({ width, height }: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Converts `crop` to a non-empty rectangle of whole pixels inside `size`, as the native croppers require. */
export function getCropRectangle({ left, top, right, bottom }: Crop, { width, height }: Size) {
  const originX = clampValue(Math.round(left * width), 0, width - 1);
  const originY = clampValue(Math.round(top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(right * width) - originX),
    height: Math.max(1, Math.round(bottom * height) - originY),
  };
}
