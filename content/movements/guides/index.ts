import type { GuidesByMovementId } from '@/lib/movements/guide-types';
import type { MovementCategory } from '@/lib/movements/types';

import { BARBELL_PRESSES_GUIDES } from './barbell-presses';
import { BARBELL_PULLS_GUIDES } from './barbell-pulls';
import { BARBELL_SQUATS_AND_LUNGES_GUIDES } from './barbell-squats-and-lunges';
import { BURPEES_GUIDES } from './burpees';
import { CLEANS_GUIDES } from './cleans';
import { CORE_FLEXION_GUIDES } from './core-flexion';
import { CORE_STABILITY_GUIDES } from './core-stability';
import { DUMBBELL_POWER_GUIDES } from './dumbbell-power';
import { DUMBBELL_STRENGTH_GUIDES } from './dumbbell-strength';
import { ENDURANCE_GUIDES } from './endurance';
import { HANDSTANDS_GUIDES } from './handstands';
import { HANGS_AND_CLIMBS_GUIDES } from './hangs-and-climbs';
import { JERKS_AND_COMPLEXES_GUIDES } from './jerks-and-complexes';
import { JUMPS_AND_PUSH_UPS_GUIDES } from './jumps-and-push-ups';
import { KETTLEBELL_GUIDES } from './kettlebell';
import { LOWER_BODY_MOBILITY_GUIDES } from './lower-body-mobility';
import { LUNGES_AND_STEPS_GUIDES } from './lunges-and-steps';
import { MUSCLE_UPS_AND_DIPS_GUIDES } from './muscle-ups-and-dips';
import { OBJECTS_GUIDES } from './objects';
import { PRESSING_AND_LEG_DRILLS_GUIDES } from './pressing-and-leg-drills';
import { PULL_UPS_GUIDES } from './pull-ups';
import { PULLING_DRILLS_GUIDES } from './pulling-drills';
import { SKIPPING_GUIDES } from './skipping';
import { SNATCHES_GUIDES } from './snatches';
import { SQUATS_GUIDES } from './squats';
import { UPPER_BODY_MOBILITY_GUIDES } from './upper-body-mobility';

/** Metro inlines each import at its use, so a category's files are evaluated on the first call of its loader. */
export const GUIDE_LOADERS: Record<MovementCategory, () => GuidesByMovementId> = {
  olympic: () => ({ ...SNATCHES_GUIDES, ...CLEANS_GUIDES, ...JERKS_AND_COMPLEXES_GUIDES }),
  barbell: () => ({
    ...BARBELL_SQUATS_AND_LUNGES_GUIDES,
    ...BARBELL_PULLS_GUIDES,
    ...BARBELL_PRESSES_GUIDES,
  }),
  dumbbell: () => ({ ...DUMBBELL_POWER_GUIDES, ...DUMBBELL_STRENGTH_GUIDES }),
  kettlebell: () => KETTLEBELL_GUIDES,
  gymnastics: () => ({
    ...PULL_UPS_GUIDES,
    ...HANGS_AND_CLIMBS_GUIDES,
    ...MUSCLE_UPS_AND_DIPS_GUIDES,
    ...HANDSTANDS_GUIDES,
  }),
  bodyweight: () => ({
    ...SQUATS_GUIDES,
    ...LUNGES_AND_STEPS_GUIDES,
    ...JUMPS_AND_PUSH_UPS_GUIDES,
    ...BURPEES_GUIDES,
  }),
  core: () => ({ ...CORE_FLEXION_GUIDES, ...CORE_STABILITY_GUIDES }),
  cardio: () => ({ ...ENDURANCE_GUIDES, ...SKIPPING_GUIDES }),
  objects: () => OBJECTS_GUIDES,
  drills: () => ({
    ...UPPER_BODY_MOBILITY_GUIDES,
    ...LOWER_BODY_MOBILITY_GUIDES,
    ...PULLING_DRILLS_GUIDES,
    ...PRESSING_AND_LEG_DRILLS_GUIDES,
  }),
};
