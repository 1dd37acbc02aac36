import { crc32, deflateSync, inflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import frozenLink from '@/__tests__/fixtures/share-link-v1.json';
import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { prescriptionArbitrary } from '@/__tests__/support/draft-arbitrary';
import { buildLine, buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { decodePayload, encodePayload } from '@/lib/sharing/payload';

const DAMAGED = { status: 'damaged' };
const BASE64URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Builds a payload with a correct checksum, independently of the encoder. */
function buildPayload(bytes, version = '1') {
  const body = version + bytes.toString('base64url');
  return body + crc32(body).toString(16).padStart(8, '0');
}

test('any prescription survives the round trip, in URL-safe characters', () => {
  fc.assert(
    fc.property(prescriptionArbitrary, (draft) => {
      const payload = encodePayload(draft);
      expect(payload).toMatch(/^1[\w-]+[0-9a-f]{8}$/);
      expect(decodePayload(payload).draft).toEqual(draft);
    }),
  );
});

test('the frozen version 1 link opens', () => {
  expect(decodePayload(new URL(frozenLink.link).hash.slice(1))).toEqual({
    status: 'valid',
    draft: frozenLink.draft,
    sharedId: `link:${frozenLink.link.slice(-16)}`,
  });
});

test('the payload holds the prescription only', () => {
  const parts = [buildPart({ lines: [buildLine('thruster', { loadKg: 43, scaledLoadKg: 30 })] })];
  const workout = {
    ...buildWorkout({ parts, unparsedLines: ['private'] }),
    rawText: 'private',
    imagePath: 'images/private.jpg',
    sharedId: 'private',
  };
  const json = inflateSync(Buffer.from(encodePayload(workout).slice(1, -8), 'base64url')).toString();
  expect(JSON.parse(json)).toEqual({
    title: 'Fran',
    parts: [buildPart({ lines: [buildLine('thruster', { loadKg: 43 })] })],
  });
  expect(decodePayload(buildPayload(deflateSync(JSON.stringify(workout)))).draft).toEqual(JSON.parse(json));
});

test('sharedId depends on the prescription and not on the sender', () => {
  const getSharedId = (fields) => decodePayload(encodePayload(buildWorkout(fields))).sharedId;
  expect(getSharedId({ source: 'photo' })).toBe(getSharedId({ source: 'shared' }));
  expect(getSharedId({ title: 'Fran 2' })).not.toBe(getSharedId({}));
});

test('every substituted, deleted or inserted character and every truncation is detected', () => {
  const payload = encodePayload(buildWorkout());
  const variants = [...payload].flatMap((_, index) => {
    const head = payload.slice(0, index);
    const tail = payload.slice(index + 1);
    const substitutions = [...BASE64URL_ALPHABET, ' ', '=', 'ñ'].map((character) => head + character + tail);
    return [head, head + tail, `${head}A${payload.slice(index)}`, ...substitutions];
  });
  const acceptedVariants = [...variants, `${payload}0`].filter(
    (variant) => decodePayload(variant).status !== 'damaged',
  );
  expect(new Set(acceptedVariants)).toEqual(new Set([payload]));
});

test('arbitrary text is damaged', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => decodePayload(text).status === 'damaged'));
});

test.each([
  ['is not compressed', Buffer.from('{}')],
  ['is an incomplete stream', deflateSync(JSON.stringify(CLASS_DRAFT)).subarray(0, -4)],
  ['is not JSON', deflateSync('AMRAP 12')],
  ['is not a workout', deflateSync('{"title":"Fran","parts":[]}')],
  ['is longer than a link', deflateSync(JSON.stringify(CLASS_DRAFT).padEnd(2000), { level: 0 })],
])('a payload with a correct checksum is damaged when its content %s', (_, bytes) => {
  expect(decodePayload(buildPayload(bytes))).toEqual(DAMAGED);
});

test('inflation stops at 64 KB', () => {
  const decodePadded = (byteCount) =>
    decodePayload(buildPayload(deflateSync(JSON.stringify(CLASS_DRAFT).padEnd(byteCount))));
  expect(decodePadded(65_536).status).toBe('valid');
  expect(decodePadded(65_537)).toEqual(DAMAGED);
});

test('an intact payload of another version is not reported as damaged', () => {
  expect(decodePayload(buildPayload(deflateSync('{}'), '2'))).toEqual({ status: 'newerVersion' });
});
