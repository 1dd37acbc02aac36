import { randomUUID } from 'node:crypto';

import { AMRAP_PART, buildResult, HYROX_PART } from '@/__tests__/support/results';
import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { addMonths, getMonth, listMonthWeeks } from '@/lib/history/calendar';
import { filterEntries, insertDateRows, listHistoryEntries } from '@/lib/history/entries';
import { getHistoryIndex } from '@/lib/history/history-index';
import { getRepeatWorkout } from '@/lib/history/repeat-workout';
import { listSplitBars } from '@/lib/history/split-bars';

describe('entries', () => {
  const loggedWorkout = buildWorkout();
  const savedWorkout = buildWorkout({ title: 'Sábado en parejas' });
  const results = [
    buildResult({ day: 2, workoutId: loggedWorkout.id }),
    buildResult({ day: 6, workoutTitle: 'Murph' }),
    buildResult({ day: 2, date: '2027-01-03T02:00:00.000Z' }),
  ];
  const records = new Map(results.map((result) => [result.id, result]));
  const index = getHistoryIndex(records);
  const entries = listHistoryEntries(
    index,
    new Map([loggedWorkout, savedWorkout].map((workout) => [workout.id, workout])),
  );

  test('results and workouts without a result are listed newest first under their local date', () => {
    expect(insertDateRows(entries).map((row) => row.id)).toEqual([
      '2027-01-06',
      results[1].id,
      '2027-01-05',
      savedWorkout.id,
      '2027-01-02',
      results[2].id,
      results[0].id,
    ]);
  });

  test('the filter ignores case, accents and word order', () => {
    expect(filterEntries(entries, ' PAREJAS  sabado')).toMatchObject([{ id: savedWorkout.id }]);
    expect(filterEntries(entries, '', 'result')).toHaveLength(3);
    expect(filterEntries(entries, '.*')).toEqual([]);
  });

  test('one index is shared, and lists the attempts of a prescription', () => {
    expect(getHistoryIndex(records)).toBe(index);
    expect(index.listAttempts(results[2]).map(({ result }) => result)).toEqual([results[0], results[2]]);
  });
});

test('a month grid starts on Monday and holds each day once', () => {
  expect(listMonthWeeks('2027-01')[0]).toEqual([...Array(4), '2027-01-01', '2027-01-02', '2027-01-03']);
  expect(['2027-02', '2027-05'].map((month) => listMonthWeeks(month).length)).toEqual([4, 6]);
  expect(listMonthWeeks('2028-02').flat().filter(Boolean)).toHaveLength(29);
  expect(addMonths(getMonth('2027-01-31'), -1)).toBe('2026-12');
});

test('split bars name each Hyrox station and skip unrecorded splits', () => {
  expect(
    listSplitBars(buildResult({ partSnapshot: HYROX_PART, hyroxSplits: [200, 0, 400, 100] })),
  ).toMatchObject([
    { index: 0, line: { movementId: 'run' }, fraction: 0.5 },
    { index: 2, line: { movementId: 'run' }, fraction: 1 },
    { index: 3, line: { movementId: 'ski-erg' }, fraction: 0.25 },
  ]);
  expect(listSplitBars(buildResult({ roundSplits: [60] }))).toEqual([
    { index: 0, durationSec: 60, fraction: 1 },
  ]);
  expect(listSplitBars(buildResult())).toEqual([]);
});

test('Repeat reuses an unchanged workout, and rebuilds an edited or deleted one from the snapshot', () => {
  const workout = buildWorkout();
  const repeatWorkout = (storedWorkout) =>
    getRepeatWorkout(buildResult(), storedWorkout, workout.createdAt, randomUUID);
  expect(repeatWorkout(workout)).toBe(workout);
  for (const storedWorkout of [
    undefined,
    buildWorkout({ parts: [AMRAP_PART] }),
    buildWorkout({ title: 'Other' }),
  ])
    expect(repeatWorkout(storedWorkout)).toMatchObject({ title: 'Fran', parts: [buildPart()] });
});
