import { createHash } from 'node:crypto';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { createShareLink } from '@/lib/sharing/link';
import { encodePayload } from '@/lib/sharing/payload';

const ORIGIN = 'https://pizarron.example';

test.each([
  [ORIGIN, `${ORIGIN}/w#`],
  [`${ORIGIN}/`, `${ORIGIN}/w#`],
  ['pizarron://', 'pizarron://w?payload='],
])('a link for the origin %s starts with %s', (origin, expectedPrefix) => {
  expect(createShareLink(CLASS_DRAFT, origin)).toBe(expectedPrefix + encodePayload(CLASS_DRAFT));
});

test('there is no link above 2,000 characters', () => {
  const coachWarmup = createHash('shake256', { outputLength: 1500 }).digest('base64');
  expect(createShareLink({ ...CLASS_DRAFT, coachWarmup }, ORIGIN)).toBeUndefined();
});

test('there is no link for a workout that compresses well but inflates past the limit', () => {
  const part = buildPart({ lines: Array(40).fill(buildLine('run', { note: 'a'.repeat(1000) })) });
  expect(createShareLink({ title: 'Long', parts: [part, part] }, ORIGIN)).toBeUndefined();
});
