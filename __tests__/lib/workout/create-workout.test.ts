import { randomUUID } from 'node:crypto';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { createWorkout } from '@/lib/workout/create-workout';
import { createEmptyDraft } from '@/lib/workout/empty-draft';
import { getMainPart } from '@/lib/workout/main-part';
import { workoutSchema } from '@/lib/workout/schema';

test('a workout links its parts and lines, and takes its timing from the main part', () => {
  const workout = workoutSchema.parse(buildWorkout(CLASS_DRAFT));
  expect(workout).toMatchObject({ format: 'forTime', rounds: 2, timeCapSec: 1200 });
  expect(workout.parts).toMatchObject([0, 1, 2].map((order) => ({ order, workoutId: workout.id })));
  expect(workout.parts[1].lines).toMatchObject(
    [0, 1, 2].map((order) => ({ order, partId: workout.parts[1].id })),
  );
});

test('a replaced workout keeps its id and origin, and none of its former timing', () => {
  const original = { ...buildWorkout(CLASS_DRAFT), rawText: 'text', sharedId: 'link:1' };
  const workout = workoutSchema.parse(createWorkout(createEmptyDraft('en'), original, randomUUID));
  expect(workout).toMatchObject({ id: original.id, title: 'For Time', rawText: 'text', sharedId: 'link:1' });
  expect(workout.timeCapSec).toBeUndefined();
});

test('the main part is the longest conditioning part, or else the first', () => {
  const strength = buildPart({ format: 'strength', settings: { timeCapSec: 3600 } });
  const repeatedAmrap = buildPart({ format: 'amrap', settings: { timeCapSec: 240, repeatCount: 3 } });
  const intervals = buildPart({ format: 'intervals', settings: { rounds: 13, workSec: 40, restSec: 20 } });
  expect(getMainPart([strength, buildPart(), repeatedAmrap])).toBe(repeatedAmrap);
  expect(getMainPart([repeatedAmrap, intervals])).toBe(intervals);
  expect(getMainPart([strength, buildPart({ format: 'free' })])).toBe(strength);
});
