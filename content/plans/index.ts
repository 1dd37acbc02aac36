import type { PlanDefinition } from '@/lib/plans/types';

import { BAR_MUSCLE_UP_PLAN } from './bar-muscle-up';
import { DOUBLE_UNDERS_PLAN } from './double-unders';
import { FIRST_PULL_UP_PLAN } from './first-pull-up';
import { HANDSTAND_PUSH_UP_PLAN } from './handstand-push-up';
import { HANDSTAND_WALK_PLAN } from './handstand-walk';
import { HUNDRED_WALL_BALLS_PLAN } from './hundred-wall-balls';
import { PISTOL_PLAN } from './pistol';
import { RING_MUSCLE_UP_PLAN } from './ring-muscle-up';
import { ROPE_CLIMB_PLAN } from './rope-climb';
import { TOES_TO_BAR_PLAN } from './toes-to-bar';

export const PLAN_DEFINITIONS: readonly PlanDefinition[] = [
  FIRST_PULL_UP_PLAN,
  DOUBLE_UNDERS_PLAN,
  TOES_TO_BAR_PLAN,
  PISTOL_PLAN,
  HANDSTAND_PUSH_UP_PLAN,
  HANDSTAND_WALK_PLAN,
  BAR_MUSCLE_UP_PLAN,
  RING_MUSCLE_UP_PLAN,
  ROPE_CLIMB_PLAN,
  HUNDRED_WALL_BALLS_PLAN,
];
