import type { PlanExercise } from '@/lib/plans/types';

import { EXERCISE_NOTES } from './exercise-notes';

function createPrescriber(measure: 'reps' | 'durationSec' | 'distanceM') {
  return (
    movementId: string,
    setCount: number,
    quantity: number,
    restSec: number,
    noteKey?: keyof typeof EXERCISE_NOTES,
  ): PlanExercise => ({
    movementId,
    setCount,
    [measure]: quantity,
    restSec,
    note: noteKey && EXERCISE_NOTES[noteKey],
  });
}

export const prescribeReps = createPrescriber('reps');
export const prescribeSeconds = createPrescriber('durationSec');
export const prescribeMeters = createPrescriber('distanceM');
