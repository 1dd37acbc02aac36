import dayjs from 'dayjs';

import { serializeBackup } from '@/lib/backup/backup-file';
import { getLocalDate } from '@/lib/dates/local-date';
import type { Result } from '@/lib/results/schema';
import { createWorkout } from '@/lib/workout/create-workout';
import type { Workout } from '@/lib/workout/schema';
import { resultDefinition } from '@/storage/definitions/result';
import { workoutDefinition } from '@/storage/definitions/workout';
import { createEnvelope } from '@/storage/record-format';

import { createSampleAttempt } from './sample-prescriptions';

const TRAINING_DAYS_PER_WEEK = 5;
const NOTES = [
  'Salí muy rápido y lo pagué al final.',
  '',
  'Buen ritmo de principio a fin.',
  '',
  'Dormí poco.',
];

/** Returns a deterministic history of `resultCount` results, each with its workout, that ends the day before `nowMs`. */
export function generateSampleHistory(resultCount: number, nowMs: number) {
  const workouts: Workout[] = [];
  const results: Result[] = [];
  let idCount = 0;
  const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

  for (let index = 0; index < resultCount; index++) {
    const ageDays = 1 + Math.floor((index * 7) / TRAINING_DAYS_PER_WEEK);
    const date = dayjs(nowMs).subtract(ageDays, 'day').hour(19).startOf('hour').toISOString();
    const fitness = 0.8 * (1 - index / resultCount) + 0.1 * (1 + Math.cos(index * 2.4));
    const { title, part, values } = createSampleAttempt(index, fitness);
    const workout = createWorkout({ title, parts: [part] }, { source: 'text', createdAt: date }, createId);
    workouts.push(workout);
    results.push({
      ...values,
      id: createId(),
      workoutId: workout.id,
      workoutTitle: title,
      partSnapshot: part,
      date,
      localDate: getLocalDate(date),
      rx: index % 9 !== 2,
      notes: NOTES[index % 7] ?? '',
    });
  }
  return { workouts, results };
}

/** Returns the sample history as the text of a backup file. */
export function generateSampleBackup(resultCount: number, nowMs: number): string {
  const { workouts, results } = generateSampleHistory(resultCount, nowMs);
  return serializeBackup(
    {
      [workoutDefinition.name]: workouts.map((workout) => createEnvelope(workoutDefinition, workout)),
      [resultDefinition.name]: results.map((result) => createEnvelope(resultDefinition, result)),
    },
    new Date(nowMs).toISOString(),
  );
}
