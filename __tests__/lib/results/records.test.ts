import * as fc from 'fast-check';

import {
  AMRAP_PART,
  buildResult,
  EMOM_PART,
  FREE_PART,
  HYROX_PART,
  STRENGTH_PART,
} from '@/__tests__/support/results';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { getHistoryIndex } from '@/lib/history/history-index';
import { getPartTitle } from '@/lib/results/part-title';
import { findBestResult } from '@/lib/results/records';
import { convertToKg } from '@/lib/units/load';
import { deriveTitle } from '@/lib/workout/title';

const createIndex = (results) => getHistoryIndex(new Map(results.map((result) => [result.id, result])));

function listPRFlags(attempts, partSnapshot = buildPart()) {
  const results = attempts.map((fields, index) => buildResult({ day: index + 1, partSnapshot, ...fields }));
  const index = createIndex(results);
  return results.map((result) => index.getAttempt(result).isPR);
}

test.each([
  ['a lower time', buildPart(), { timeSec: 510 }, { timeSec: 475 }],
  ['any finish after a cap', buildPart(), { isCapped: true, reps: 89, timeSec: 300 }, { timeSec: 900 }],
  ['more reps at the cap', buildPart(), { isCapped: true }, { isCapped: true, reps: 71 }],
  ['a lower Hyrox time', HYROX_PART, { timeSec: 5400 }, { timeSec: 5399 }],
  ['one more round', AMRAP_PART, { rounds: 5, reps: 19 }, { rounds: 6 }],
  ['one more extra rep', AMRAP_PART, { reps: 3 }, { reps: 4 }],
  ['a higher load', STRENGTH_PART, { loadKg: 100 }, { loadKg: 100.25 }],
  ['more EMOM reps', EMOM_PART, { reps: 90 }, { reps: 100 }],
  ['a higher EMOM load', EMOM_PART, { loadKg: 60 }, { loadKg: 62.5 }],
])('%s is a PR; a first attempt, a tie and a worse attempt are not', (_, part, worse, better) => {
  expect(listPRFlags([worse, better, better, worse, better], part)).toEqual([
    false,
    true,
    false,
    false,
    false,
  ]);
});

test('a load and its rounding in the other unit are a tie', () => {
  expect(listPRFlags([{ loadKg: 102 }, { loadKg: convertToKg(225, 'lb') }], STRENGTH_PART)).toEqual([
    false,
    false,
  ]);
});

test('free sessions, unscored attempts and different score scales never compete', () => {
  expect(listPRFlags([{ timeSec: 90 }, { timeSec: 70 }, { timeSec: 200 }], FREE_PART)).not.toContain(true);
  expect(listPRFlags([{}, { reps: 10 }, { loadKg: 60 }, {}], EMOM_PART)).not.toContain(true);
  expect(listPRFlags([{ timeSec: 90 }, { timeSec: 70 }], buildPart({ lines: [] }))).not.toContain(true);
  expect(listPRFlags([{}, { rounds: 1 }], AMRAP_PART)).not.toContain(true);
  expect(listPRFlags([{ timeSec: 300 }, {}])).not.toContain(true);
});

const buildSnapshot = (fields) => ({ partSnapshot: buildPart(fields) });

test.each([
  [true, 'case, accents and spacing', { workoutTitle: ' F RÁN ' }],
  [true, 'loads', buildSnapshot({ lines: [buildLine('thruster', { loadKg: 20 }), buildLine('pull-up')] })],
  [
    true,
    'cap and label',
    buildSnapshot({ label: 'B', settings: { rounds: 3, repScheme: [21, 15, 9], timeCapSec: 600 } }),
  ],
  [false, 'title', { workoutTitle: 'Diane' }],
  [false, 'Rx status', { rx: false }],
  [false, 'reps', buildSnapshot({ settings: { repScheme: [15, 12, 9] } })],
  [false, 'format', buildSnapshot({ format: 'hyrox' })],
  [false, 'movements', buildSnapshot({ lines: [buildLine('thruster'), { rawName: 'Salto raro' }] })],
])('isPR is %s for a faster attempt that differs in %s', (expected, _, fields) => {
  expect(listPRFlags([{ timeSec: 510 }, { timeSec: 475, ...fields }])).toEqual([false, expected]);
});

test('"5-5-5" matches "3 x 5", and a longer AMRAP is another workout', () => {
  const schemePart = {
    ...STRENGTH_PART,
    settings: { repScheme: [5, 5, 5] },
    lines: [buildLine('back-squat')],
  };
  expect(listPRFlags([{ loadKg: 90 }, { loadKg: 95, partSnapshot: schemePart }], STRENGTH_PART)).toEqual([
    false,
    true,
  ]);
  const longerPart = { ...AMRAP_PART, settings: { timeCapSec: 1200 } };
  expect(listPRFlags([{ rounds: 5 }, { rounds: 9, partSnapshot: longerPart }], AMRAP_PART)).toEqual([
    false,
    false,
  ]);
});

test.each([
  [false, 'tabata', {}, { workSec: 45 }],
  [false, 'emom', { timeCapSec: 600 }, { timeCapSec: 1200 }],
  [false, 'amrap', { workSec: 240 }, { workSec: 480 }],
  [true, 'tabata', {}, { rounds: 8, workSec: 20, restSec: 10 }],
])('isPR is %s for more reps when %s changes from %o to %o', (expected, format, settings, nextSettings) => {
  const attempts = [
    { reps: 50, partSnapshot: { ...EMOM_PART, format, settings } },
    { reps: 90, partSnapshot: { ...EMOM_PART, format, settings: nextSettings } },
  ];
  expect(listPRFlags(attempts)).toEqual([false, expected]);
});

test('the same lift competes across unnamed classes and languages, and a named class keeps its title', () => {
  function getLiftTitle(metcon, language) {
    const parts = [STRENGTH_PART, metcon];
    return getPartTitle({ title: deriveTitle(parts, language), parts }, STRENGTH_PART);
  }
  const titles = [getLiftTitle(AMRAP_PART, 'es'), getLiftTitle(buildPart(), 'en')];
  expect(titles).toEqual(['Fuerza: Back squat', 'Strength: Back squat']);
  const attempts = titles.map((workoutTitle, index) => ({ workoutTitle, loadKg: 100 + index }));
  expect(listPRFlags(attempts, STRENGTH_PART)).toEqual([false, true]);
  expect(getPartTitle({ title: 'Fran', parts: [STRENGTH_PART, buildPart()] }, STRENGTH_PART)).toBe('Fran');
});

test('findBestResult prefers Rx unless a status is given', () => {
  const scaled = buildResult({ timeSec: 200, rx: false });
  const best = buildResult({ timeSec: 400, day: 2 });
  const results = [
    buildResult({ timeSec: 500, day: 1 }),
    best,
    buildResult({ timeSec: 400, day: 3 }),
    scaled,
  ];
  expect(findBestResult(results, 'fran', buildPart())).toBe(best);
  expect(findBestResult(results, 'fran', buildPart(), false)).toBe(scaled);
  expect(findBestResult([scaled], 'fran', buildPart())).toBe(scaled);
  expect(findBestResult(results, 'fran', AMRAP_PART)).toBeUndefined();
});

test('PRs follow the dates, whatever the order of entry', () => {
  const resultArbitrary = fc
    .record({
      id: fc.uuid(),
      day: fc.integer({ min: 1, max: 6 }),
      timeSec: fc.integer({ min: 1, max: 6 }),
      reps: fc.nat(4),
      isCapped: fc.boolean(),
      rx: fc.boolean(),
    })
    .map(buildResult);
  const getRank = ({ isCapped, reps, timeSec }) => (isCapped ? reps : 100 - timeSec);
  fc.assert(
    fc.property(fc.uniqueArray(resultArbitrary, { selector: ({ id }) => id }), (results) => {
      const indexes = [createIndex(results), createIndex(results.toReversed())];
      for (const result of results) {
        const earlier = results.filter(
          (other) => other.rx === result.rx && other.date + other.id < result.date + result.id,
        );
        const expected = earlier.length > 0 && earlier.every((other) => getRank(result) > getRank(other));
        expect(indexes.map((index) => index.getAttempt(result).isPR)).toEqual([expected, expected]);
      }
    }),
  );
});
