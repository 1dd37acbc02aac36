import { randomUUID } from 'node:crypto';

import { buildLine, buildPart } from './workouts';

export const AMRAP_PART = buildPart({
  format: 'amrap',
  settings: { timeCapSec: 720 },
  lines: [buildLine('wall-ball', { reps: 10 }), buildLine('box-jump', { reps: 10 })],
});
export const STRENGTH_PART = buildPart({
  format: 'strength',
  settings: { rounds: 3 },
  lines: [buildLine('back-squat', { reps: 5 })],
});
export const EMOM_PART = buildPart({
  format: 'emom',
  settings: { rounds: 10, workSec: 60 },
  lines: [buildLine('burpee', { reps: 10 })],
});
export const HYROX_PART = buildPart({
  format: 'hyrox',
  settings: { rounds: 2 },
  lines: [buildLine('run', { distanceM: 1000 }), buildLine('ski-erg', { distanceM: 1000 })],
});
export const FREE_PART = buildPart({ format: 'free', settings: {}, lines: [] });

/** Returns an Rx result of Fran at noon in Mexico City on `day` of January 2027. */
export function buildResult({ day = 5, ...fields } = {}) {
  const localDate = `2027-01-${String(day).padStart(2, '0')}`;
  return {
    id: randomUUID(),
    workoutId: randomUUID(),
    workoutTitle: 'Fran',
    partSnapshot: buildPart(),
    date: `${localDate}T18:00:00.000Z`,
    localDate,
    rx: true,
    notes: '',
    ...fields,
  };
}

export function buildPendingResult(fields = {}) {
  const { date, localDate, rx, notes, ...attempt } = buildResult();
  return { ...attempt, partId: randomUUID(), finishedAt: date, remindedCount: 0, ...fields };
}

/** Keys `records` by `<name>:<id>`. */
export function keyRecords(name, records) {
  return Object.fromEntries(records.map((record) => [`${name}:${record.id}`, record]));
}
