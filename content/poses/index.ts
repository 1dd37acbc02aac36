import type { DrawingTable } from '@/lib/drawings/types';
import type { MovementCategory } from '@/lib/movements/types';

import { BARBELL_DRAWINGS } from './movements/barbell';
import { BODYWEIGHT_DRAWINGS } from './movements/bodyweight';
import { CARDIO_DRAWINGS } from './movements/cardio';
import { CORE_DRAWINGS } from './movements/core';
import { DUMBBELL_DRAWINGS } from './movements/dumbbell';
import { GYMNASTICS_DRAWINGS } from './movements/gymnastics';
import { KETTLEBELL_DRAWINGS } from './movements/kettlebell';
import { MOBILITY_DRAWINGS } from './movements/mobility-drills';
import { OBJECT_DRAWINGS } from './movements/objects';
import { OLYMPIC_DRAWINGS } from './movements/olympic';
import { SKILL_DRAWINGS } from './movements/skill-drills';

/** Each table is behind a function, so the bundler's inline requires load only the families in use. */
export const DRAWING_TABLES: Record<MovementCategory, () => DrawingTable> = {
  olympic: () => OLYMPIC_DRAWINGS,
  barbell: () => BARBELL_DRAWINGS,
  dumbbell: () => DUMBBELL_DRAWINGS,
  kettlebell: () => KETTLEBELL_DRAWINGS,
  gymnastics: () => GYMNASTICS_DRAWINGS,
  bodyweight: () => BODYWEIGHT_DRAWINGS,
  core: () => CORE_DRAWINGS,
  cardio: () => CARDIO_DRAWINGS,
  objects: () => OBJECT_DRAWINGS,
  drills: () => ({ ...MOBILITY_DRAWINGS, ...SKILL_DRAWINGS }),
};
