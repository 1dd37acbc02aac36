import { WARMUP_DOSES, type WarmupDose } from '@/content/movements/warmup-doses';
import { WARMUP_DRILLS_BY_MOVEMENT } from '@/content/movements/warmup-drills';
import { hasEquipmentFor } from '@/lib/movements/equipment';
import type { Movement } from '@/lib/movements/types';
import type { Level } from '@/lib/profile/schema';

export type DrillStage = keyof typeof WARMUP_DOSES;

/** Equipment-free drills that complete a stage when the day's movements ask for too few. */
const GENERAL_DRILL_IDS: Record<DrillStage, readonly string[]> = {
  pulse: ['jumping-jack', 'high-knee', 'butt-kick'],
  mobility: ['lunge-with-rotation', 'arm-circle', 'inchworm', 'leg-swing', 'cat-cow', 'ankle-rock'],
  technique: [
    'air-squat',
    'glute-bridge',
    'shoulder-tap',
    'reverse-lunge',
    'dead-bug',
    'up-down',
    'bird-dog',
  ],
};

type Criteria = { movements: readonly Movement[]; level: Level; excludedIds: readonly string[] };

/**
 * Returns the `count` drills of `stage` that serve `movements` best, in the order of execution. Each movement
 * adds 1 / rank to the score of its drills, so that a drill shared by several movements ranks higher.
 */
export function selectDrills(
  stage: DrillStage,
  count: number,
  { movements, level, excludedIds }: Criteria,
): WarmupDose[] {
  const doses = WARMUP_DOSES[stage];
  const equipment = movements.flatMap((movement) => movement.equipment);
  const resolveDrillIds = (ids: readonly string[] = []) =>
    ids
      .flatMap((id) => doses.find((dose) => dose.id === id) ?? [])
      .map(({ id, beginnerId = id }) => (level === 'beginner' ? beginnerId : id))
      .filter((id) => hasEquipmentFor(id, equipment) && !excludedIds.includes(id));

  const scores = new Map<string, number>();
  for (const movement of movements) {
    [...new Set(resolveDrillIds(WARMUP_DRILLS_BY_MOVEMENT[movement.id]))].forEach((id, index) =>
      scores.set(id, (scores.get(id) ?? 0) + 1 / (index + 1)),
    );
  }
  const rankedIds = [...scores].sort(([, left], [, right]) => right - left).map(([id]) => id);
  const selectedIds = [...new Set([...rankedIds, ...resolveDrillIds(GENERAL_DRILL_IDS[stage])])].slice(
    0,
    count,
  );
  return doses.filter(({ id }) => selectedIds.includes(id));
}
