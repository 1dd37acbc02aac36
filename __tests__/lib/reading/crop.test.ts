import {
  array,
  assert,
  constant,
  constantFrom,
  double,
  integer,
  oneof,
  property,
  record,
  tuple,
} from 'fast-check';

import {
  CROP_CORNERS,
  fitSize,
  getCropRectangle,
  getUnrotatedCrop,
  INITIAL_PHOTO_EDIT,
  MIN_CROP_FRACTION,
  moveCrop,
  resizeCrop,
  rotateEdit,
  rotateSize,
} from '@/lib/reading/crop';

const CROP = { left: 0.25, top: 0.125, right: 0.5, bottom: 0.75 };

test('a moved crop stops at the edges and keeps its size', () => {
  expect(moveCrop(CROP, 2, -2)).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.625 });
});

test('a corner moves only its own two edges', () => {
  const corner = CROP_CORNERS.find(({ name }) => name === 'topRight');
  expect(resizeCrop(CROP, corner, 0.25, 0.125)).toEqual({ ...CROP, right: 0.75, top: 0.25 });
});

test('rotation keeps the same part of the photo selected', () => {
  let edit = { rotationDegrees: 0, crop: CROP };
  expect(rotateEdit(edit).crop).toEqual({ left: 0.25, top: 0.25, right: 0.875, bottom: 0.5 });
  for (const expectedDegrees of [90, 180, 270, 0]) {
    edit = rotateEdit(edit);
    expect([edit.rotationDegrees, getUnrotatedCrop(edit)]).toEqual([expectedDegrees, CROP]);
  }
});

test('a size fits its bounds in either orientation', () => {
  const [size, bounds] = [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1600 },
  ];
  expect(fitSize(rotateSize(size, 180), bounds)).toEqual({ width: 1600, height: 1200 });
  expect(fitSize(rotateSize(size, 270), bounds)).toEqual({ width: 1200, height: 1600 });
});

test('any sequence of gestures leaves a non-empty pixel rectangle inside the photo', () => {
  const delta = double({ min: -2, max: 2, noNaN: true });
  const gesture = oneof(
    constant(rotateEdit),
    tuple(delta, delta).map((drag) => (edit) => ({ ...edit, crop: moveCrop(edit.crop, ...drag) })),
    tuple(constantFrom(...CROP_CORNERS), delta, delta).map((drag) => (edit) => ({
      ...edit,
      crop: resizeCrop(edit.crop, ...drag),
    })),
  );
  const side = integer({ min: 1, max: 10_000 });
  assert(
    property(array(gesture), record({ width: side, height: side }), (gestures, size) => {
      const crop = getUnrotatedCrop(
        gestures.reduce((edit, applyGesture) => applyGesture(edit), INITIAL_PHOTO_EDIT),
      );
      const { originX, originY, width, height } = getCropRectangle(crop, size);
      expect(Math.min(crop.right - crop.left, crop.bottom - crop.top)).toBeGreaterThan(
        MIN_CROP_FRACTION - 1e-9,
      );
      expect(Math.min(width, height)).toBeGreaterThan(0);
      expect(
        Math.min(originX, originY, size.width - originX - width, size.height - originY - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});
