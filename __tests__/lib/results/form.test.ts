import * as fc from 'fast-check';

import {
  AMRAP_PART,
  buildPendingResult,
  buildResult,
  EMOM_PART,
  FREE_PART,
  HYROX_PART,
  STRENGTH_PART,
} from '@/__tests__/support/results';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createDefaultResult } from '@/lib/results/create-result';
import { createResultFormSchema } from '@/lib/results/form';
import { applyResultForm, getResultFormInput } from '@/lib/results/form-values';
import { resultSchema } from '@/lib/results/schema';
import { normalizeTimeText, parseTimeText } from '@/lib/results/time-text';
import { formatDuration } from '@/lib/units/duration';
import { convertToKg } from '@/lib/units/load';

const NOW = '2027-01-07T15:00:00.000Z';
const CAPPED_PART = buildPart({ settings: { repScheme: [21, 15, 9], timeCapSec: 600 } });
const buildSplits = (...times) => times.map((time) => ({ time }));

/** Returns the saved result, or the error keys by field path. */
function submitForm(resultFields, typedValues = {}, unit = 'kg') {
  const result = buildResult(resultFields);
  const schema = createResultFormSchema(result.partSnapshot, unit, '2027-01-07');
  const { data, error } = schema.safeParse({ ...getResultFormInput(result, unit), ...typedValues });
  if (!error) return resultSchema.parse(applyResultForm(result, data, unit, Date.parse(NOW)));
  return Object.fromEntries(error.issues.toReversed().map(({ path, message }) => [path.join('.'), message]));
}

describe('typed times', () => {
  test.each([
    ...['8:30', '830', '0830', '08:30', '8.30', '8,30', ' 8 : 30 ', `8'30"`, '8’30”', '0:08:30'].map(
      (text) => [text, 510],
    ),
    ['8', 480],
    ['045', 45],
    ['45"', 45],
    ['90”', 90],
    ["100'", 6000],
    ['8 30', 510],
    ['11530', 4530],
    ['75:30', 4530],
    ['105:30', 6330],
  ])('%j is %d s', (text, expected) => {
    expect(parseTimeText(text)).toBe(expected);
    expect(normalizeTimeText(text)).toBe(formatDuration(expected));
  });

  test.each([
    '',
    '8:75',
    '875',
    '8.5',
    '-8:30',
    'abc',
    '1:75:00',
    '8:30.45',
    '1234567',
    '12 5',
    '8 5',
    `8'30"45`,
    "8'30.45",
  ])('%j is refused and left as typed', (text) => {
    expect(parseTimeText(text)).toBeNaN();
    expect(normalizeTimeText(text)).toBe(text);
  });

  test('every formatted time parses back, with or without its colons', () => {
    fc.assert(
      fc.property(fc.nat(86_400), (timeSec) => {
        const text = formatDuration(timeSec);
        expect([parseTimeText(text), parseTimeText(text.replaceAll(':', ''))]).toEqual([timeSec, timeSec]);
      }),
    );
  });
});

test.each([
  { timeSec: 510, roundSplits: [200, 190, 120] },
  { partSnapshot: CAPPED_PART, timeSec: 600, isCapped: true, reps: 72 },
  { partSnapshot: AMRAP_PART, rounds: 2, reps: 5, roundSplits: [300, 340] },
  { partSnapshot: HYROX_PART, timeSec: 1300, hyroxSplits: [300, 0, 320] },
  {
    partSnapshot: { ...HYROX_PART, settings: { timeCapSec: 600 } },
    isCapped: true,
    reps: 0,
    hyroxSplits: [310],
  },
  { partSnapshot: STRENGTH_PART, loadKg: 100 },
  { partSnapshot: STRENGTH_PART, loadKg: 62.5, completedSets: [{ reps: 5 }, { loadKg: 62.5 }] },
  { partSnapshot: EMOM_PART, rounds: 10, reps: 100 },
  { partSnapshot: EMOM_PART, loadKg: 70 },
  { partSnapshot: EMOM_PART },
  { partSnapshot: FREE_PART, timeSec: 70, roundSplits: [30, 40] },
  { partSnapshot: FREE_PART },
])('saving an untouched form changes nothing in either unit, case %#', (fields) => {
  const result = buildResult(fields);
  expect([submitForm(result, {}, 'kg'), submitForm(result, {}, 'lb')]).toEqual([result, result]);
});

test.each([
  [CAPPED_PART, {}, 'time', 'timeRequired'],
  [CAPPED_PART, { time: '8:75' }, 'time', 'timeFormat'],
  [CAPPED_PART, { time: '0:00' }, 'time', 'timeRange'],
  [CAPPED_PART, { time: '10:01' }, 'time', 'timeOverCap'],
  [CAPPED_PART, { mode: 'capped' }, 'reps', 'repsRequired'],
  [CAPPED_PART, { mode: 'capped', reps: '91' }, 'reps', 'count'],
  [AMRAP_PART, {}, 'rounds', 'roundsRequired'],
  [AMRAP_PART, { rounds: '5.5' }, 'rounds', 'count'],
  [AMRAP_PART, { rounds: '5', reps: '20' }, 'reps', 'extraReps'],
  [HYROX_PART, { splits: buildSplits('5:00', '') }, 'time', 'timeRequired'],
  [HYROX_PART, { time: '9:00', splits: buildSplits('5:00', '5:00') }, 'time', 'timeBelowSplits'],
  [HYROX_PART, { time: '9:00', splits: buildSplits('5:00', 'x') }, 'splits.1.time', 'timeFormat'],
  [STRENGTH_PART, { load: '601' }, 'load', 'load'],
  [STRENGTH_PART, { mode: 'sets', sets: [{ reps: '5', load: '-1' }] }, 'sets.0.load', 'load'],
  [EMOM_PART, { localDate: '2027-01-08' }, 'localDate', 'futureDate'],
  [EMOM_PART, { notes: 'x'.repeat(2001) }, 'notes', 'notes'],
])('an impossible value is reported at its field, case %#', (partSnapshot, typedValues, path, errorName) => {
  expect(submitForm({ partSnapshot }, typedValues)).toEqual({ [path]: `results:errors.${errorName}` });
});

test('hidden fields are neither validated nor saved', () => {
  expect(submitForm({}, { mode: 'capped', time: 'x', reps: '80' })).toMatchObject({
    isCapped: true,
    reps: 80,
  });
  expect(submitForm({ isCapped: true, reps: 80 }, { mode: 'time', time: '959' })).toMatchObject({
    timeSec: 599,
    isCapped: undefined,
    reps: undefined,
  });
});

test('loads accept a decimal comma and are typed in the profile unit', () => {
  const submitLoad = (load, unit) => submitForm({ partSnapshot: STRENGTH_PART }, { load }, unit).loadKg;
  expect([submitLoad('65,5'), submitLoad('65.5')]).toEqual([65.5, 65.5]);
  expect(submitLoad('1322', 'lb')).toBe(convertToKg(1322, 'lb'));
  expect(submitLoad('1323', 'lb')).toBeUndefined();
});

test('sets start from the prescription, and a missed lift is not the score', () => {
  expect(getResultFormInput(buildResult({ partSnapshot: STRENGTH_PART }), 'kg').sets).toEqual(
    Array(3).fill({ reps: '5', load: '' }),
  );
  const sets = [
    { reps: '1', load: '100' },
    { reps: '0', load: '105' },
    { reps: '', load: '' },
  ];
  expect(submitForm({ partSnapshot: STRENGTH_PART }, { mode: 'sets', sets })).toMatchObject({
    loadKg: 100,
    completedSets: [
      { reps: 1, loadKg: 100 },
      { reps: 0, loadKg: 105 },
    ],
  });
});

test('an EMOM with percentages is scored by load', () => {
  const partSnapshot = { ...EMOM_PART, lines: [buildLine('snatch', { reps: 1, loadPercent: 80 })] };
  expect(getResultFormInput(buildResult({ partSnapshot }), 'kg').mode).toBe('load');
});

test('a blank Hyrox time is the sum of its splits', () => {
  expect(
    submitForm({ partSnapshot: HYROX_PART }, { splits: buildSplits('500', '430', '510', '440') }).timeSec,
  ).toBe(1160);
});

test('reps have no prescribed limit in a ladder or beside a distance', () => {
  const ladderPart = { ...AMRAP_PART, settings: { timeCapSec: 600, repIncrement: 10 } };
  const runLines = [buildLine('run', { distanceM: 200 }), buildLine('row', { calories: 10 })];
  expect(submitForm({ partSnapshot: ladderPart }, { reps: '45' })).toMatchObject({ rounds: 0, reps: 45 });
  expect(submitForm({ partSnapshot: { ...AMRAP_PART, lines: runLines } }, { reps: '150' }).reps).toBe(150);
  expect(
    submitForm({ partSnapshot: buildPart({ lines: runLines }) }, { mode: 'capped', reps: '450' }).reps,
  ).toBe(450);
});

test('a changed date keeps the time of day and never passes the present', () => {
  expect(submitForm({ timeSec: 500 }, { localDate: '2026-12-31' }).date).toBe('2026-12-31T18:00:00.000Z');
  expect(submitForm({ timeSec: 500 }, { localDate: '2027-01-07' }).date).toBe(NOW);
});

describe('the default result', () => {
  test.each([
    ['00:55', '2027-01-07T06:55:00.000Z'],
    ['20:00', '2027-01-08T02:00:00.000Z'],
  ])('of a part finished at %s in Mexico City has that local date', (_, finishedAt) => {
    expect(createDefaultResult(buildPendingResult(), finishedAt, DEFAULT_PROFILE_VALUES).localDate).toBe(
      '2027-01-07',
    );
  });

  test.each([
    [false, 'intermediate', buildPart()],
    [true, 'advanced', buildPart()],
    [true, 'beginner', buildPart({ isLoadFixed: true })],
    [true, 'beginner', AMRAP_PART],
    [false, 'beginner', buildPart({ lines: [buildLine('clean', { setPrescriptions: [{ loadKg: 60 }] })] })],
    [true, 'beginner', buildPart({ lines: [buildLine('thruster', { loadKg: 43, scaledLoadKg: 43 })] })],
    [
      true,
      'beginner',
      buildPart({ lines: [buildLine('thruster', { loadKg: convertToKg(95, 'lb'), scaledLoadKg: 43 })] }),
    ],
    [false, 'advanced', buildPart({ lines: [buildLine('thruster', { loadKg: 43, scaledLoadKg: 35 })] })],
  ])('has rx %s for level %s, case %#', (expected, level, partSnapshot) => {
    const profile = { ...DEFAULT_PROFILE_VALUES, level };
    expect(createDefaultResult(buildPendingResult({ partSnapshot }), NOW, profile).rx).toBe(expected);
  });
});
