import type { DrawingTable } from '@/lib/drawings/types';
import type { MovementCategory } from '@/lib/movements/types';

import { aimArm, createPose, createRepetition, plantFoot } from './builders';

export const DRAWING_TABLES: Record<MovementCategory, () => DrawingTable> = {
  olympic: () => ({}),
  barbell: () => ({}),
  dumbbell: () => ({}),
  kettlebell: () => ({}),
  gymnastics: () => ({}),
  bodyweight: () => ({
    'air-squat': () =>
      createRepetition(
        createPose([1, 93], 0, aimArm(0, 8), plantFoot(0)),
        createPose([-20, 38], 32, aimArm(98), plantFoot(0)),
      ),
  }),
  core: () => ({}),
  cardio: () => ({}),
  objects: () => ({}),
  drills: () => ({}),
};
