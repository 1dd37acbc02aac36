import type { CatalogEntry, MovementCategory } from '@/lib/movements/types';

import { BARBELL_CATALOG } from './barbell';
import { BODYWEIGHT_CATALOG } from './bodyweight';
import { CARDIO_CATALOG } from './cardio';
import { CORE_CATALOG } from './core';
import { DRILLS_CATALOG } from './drills';
import { DUMBBELL_CATALOG } from './dumbbell';
import { GYMNASTICS_CATALOG } from './gymnastics';
import { KETTLEBELL_CATALOG } from './kettlebell';
import { OBJECTS_CATALOG } from './objects';
import { OLYMPIC_CATALOG } from './olympic';

export const CATALOG_BY_CATEGORY: Record<MovementCategory, readonly CatalogEntry[]> = {
  olympic: OLYMPIC_CATALOG,
  barbell: BARBELL_CATALOG,
  dumbbell: DUMBBELL_CATALOG,
  kettlebell: KETTLEBELL_CATALOG,
  gymnastics: GYMNASTICS_CATALOG,
  bodyweight: BODYWEIGHT_CATALOG,
  core: CORE_CATALOG,
  cardio: CARDIO_CATALOG,
  objects: OBJECTS_CATALOG,
  drills: DRILLS_CATALOG,
};
