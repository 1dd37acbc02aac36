import { createHash } from 'node:crypto';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { createShareLink, findSharePayload } from '@/lib/sharing/link';
import { encodePayload } from '@/lib/sharing/payload';

const ORIGIN = 'https://pizarron.example';

test.each([
  [ORIGIN, `${ORIGIN}/w#`],
  [`${ORIGIN}/`, `${ORIGIN}/w#`],
  ['pizarron://', 'pizarron://w?payload='],
])('a link for the origin %s starts with %s', (origin, expectedPrefix) => {
  expect(createShareLink(CLASS_DRAFT, origin)).toBe(expectedPrefix + encodePayload(CLASS_DRAFT));
});

test.each([ORIGIN, 'pizarron://'])('a link for the origin %s is found in a message', (origin) => {
  expect(findSharePayload(`Fran\n${createShareLink(CLASS_DRAFT, origin)}. Bye`)).toBe(
    encodePayload(CLASS_DRAFT),
  );
});

test('another link is not a share link', () => {
  expect(findSharePayload('5 rounds, see https://video.example/w#demo')).toBeUndefined();
});

test('there is no link above 2,000 characters', () => {
  const coachWarmup = createHash('shake256', { outputLength: 1500 }).digest('base64');
  expect(createShareLink({ ...CLASS_DRAFT, coachWarmup }, ORIGIN)).toBeUndefined();
});

test('there is no link for a workout that compresses well but inflates past the limit', () => {
  const part = buildPart({ lines: Array(40).fill(buildLine('run', { note: 'a'.repeat(1000) })) });
  expect(createShareLink({ title: 'Long', parts: [part, part] }, ORIGIN)).toBeUndefined();
});
