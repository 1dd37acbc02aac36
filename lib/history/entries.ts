import { compareByDate } from '@/lib/dates/compare-by-date';
import { getLocalDate } from '@/lib/dates/local-date';
import type { Result } from '@/lib/results/schema';
import { getTextKey } from '@/lib/text/normalize-text';
import { memoizeByIdentity } from '@/lib/utils/memoize-by-identity';
import type { Workout } from '@/lib/workout/schema';

import type { HistoryIndex } from './history-index';

/** A result, or a stored workout that has no result yet. */
export type HistoryEntry = { id: string; date: string; localDate: string; titleKey: string } & (
  { type: 'result'; result: Result } | { type: 'workout'; workout: Workout }
);

export type HistoryRow = HistoryEntry | { type: 'date'; id: string; localDate: string };

const getResultEntry = memoizeByIdentity((result: Result): HistoryEntry => {
  const { id, date, localDate } = result;
  return { type: 'result', id, date, localDate, titleKey: getTextKey(result.workoutTitle), result };
});

const getWorkoutEntry = memoizeByIdentity((workout: Workout): HistoryEntry => {
  const { id, createdAt: date, title } = workout;
  return { type: 'workout', id, date, localDate: getLocalDate(date), titleKey: getTextKey(title), workout };
});

const getEntryLister = memoizeByIdentity((index: HistoryIndex) =>
  memoizeByIdentity((workouts: ReadonlyMap<string, Workout>) => {
    const unloggedWorkouts = [...workouts.values()].filter((workout) => !index.workoutIds.has(workout.id));
    return [...index.results.map(getResultEntry), ...unloggedWorkouts.map(getWorkoutEntry)].sort(
      (first, second) => compareByDate(second, first),
    );
  }),
);

/** Returns every result and every workout without a result, newest first. Screens share the same array. */
export function listHistoryEntries(
  index: HistoryIndex,
  workouts: ReadonlyMap<string, Workout>,
): readonly HistoryEntry[] {
  return getEntryLister(index)(workouts);
}

/** Keeps the entries of `type` whose title contains every word of `query`, ignoring case, accents and spacing. */
export function filterEntries(
  entries: readonly HistoryEntry[],
  query: string,
  type?: HistoryEntry['type'],
): HistoryEntry[] {
  const words = query.split(/\s+/).map(getTextKey);
  return entries.filter(
    (entry) => (!type || entry.type === type) && words.every((word) => entry.titleKey.includes(word)),
  );
}

/** Inserts a date row before the first entry of each local date. */
export function insertDateRows(entries: readonly HistoryEntry[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  for (const entry of entries) {
    const { localDate } = entry;
    if (rows.at(-1)?.localDate !== localDate) rows.push({ type: 'date', id: localDate, localDate });
    rows.push(entry);
  }
  return rows;
}
