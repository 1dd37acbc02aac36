export const MOVEMENT_CATEGORIES = [
  'olympic',
  'barbell',
  'dumbbell',
  'kettlebell',
  'gymnastics',
  'bodyweight',
  'core',
  'cardio',
  'objects',
  'drills',
] as const;

/** The equipment that an athlete can select for a built session. */
export const SELECTABLE_EQUIPMENT = [
  'barbell',
  'dumbbells',
  'kettlebell',
  'pullUpBar',
  'rower',
  'bike',
  'skiErg',
  'sled',
  'wallBall',
  'jumpRope',
  'box',
] as const;

export type MovementCategory = (typeof MOVEMENT_CATEGORIES)[number];

export type Equipment =
  | (typeof SELECTABLE_EQUIPMENT)[number]
  | 'rings'
  | 'climbingRope'
  | 'ghd'
  | 'bench'
  | 'dipBars'
  | 'sandbag'
  | 'slamBall'
  | 'band'
  | 'pvc'
  | 'tire'
  | 'pool'
  | 'rucksack';

export type MovementPattern =
  'squat' | 'hinge' | 'lunge' | 'push' | 'pull' | 'core' | 'jump' | 'carry' | 'cardio' | 'mobility';

export type CatalogEntry = {
  id: string;
  /** The name that Mexican boxes use, which is often the English one. */
  nameEs: string;
  nameEn: string;
  /** Other spellings and abbreviations in either language; the two names are not repeated here. */
  aliases: readonly string[];
  /** Every item is required; empty for a movement without equipment. */
  equipment: readonly Equipment[];
  /** The dominant pattern comes first. */
  patterns: readonly [MovementPattern, ...MovementPattern[]];
};

export type Movement = CatalogEntry & { category: MovementCategory };
