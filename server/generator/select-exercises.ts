import { hasEquipmentFor } from '@/lib/movements/equipment';
import type { Equipment, Movement } from '@/lib/movements/types';
import type { Sport } from '@/lib/profile/schema';
import type { BuildRequest } from '@/lib/reading/parse-request';
import { listMovements } from '@/lib/workout/list-movements';
import type { PartTemplate } from '@/lib/workout/template';

import type { Exercise } from './pools/exercise';
import { shuffleItems, type Random } from './random';

export type BlockContext = Pick<BuildRequest, 'equipment' | 'profile'> & {
  minutes: number;
  /** The minutes by which the block may be shorter, so that its intervals complete whole cycles. */
  toleranceMinutes: number;
  earlierParts: readonly PartTemplate[];
  random: Random;
};

/** Two movements on one of these in the same part would need a change of plates or exhaust the grip. */
const SINGLE_USE_EQUIPMENT: readonly Equipment[] = ['barbell', 'pullUpBar', 'box'];

/** Each factor multiplies the probability of an exercise once per occurrence. */
const WEIGHT_FACTORS = {
  equipment: 4,
  patternInPart: 0.2,
  patternInSession: 0.25,
  repeatedMovement: 0.0001,
};
/** Shared among the selected items, so that an athlete who selects one item almost always uses it. */
const UNUSED_EQUIPMENT_BONUS = 16;
const RACE_STATION_FACTORS: Record<Sport, number> = { crossfit: 0.6, both: 1.5, hyrox: 6 };

function isEligible({ movement, levels, sport }: Exercise, { equipment, profile }: BlockContext): boolean {
  return (
    hasEquipmentFor(movement.id, equipment) &&
    levels.includes(profile.level) &&
    !(sport === 'crossfit' && profile.sport === 'hyrox')
  );
}

function isCompatible(exercise: Exercise, other: Exercise): boolean {
  if (exercise.movement === other.movement) return false;
  const sharedItem = exercise.movement.equipment.find((item) => other.movement.equipment.includes(item));
  if (!sharedItem || sharedItem === 'sled') return true;
  return !SINGLE_USE_EQUIPMENT.includes(sharedItem) && exercise.fields.loadKg === other.fields.loadKg;
}

function getMovementWeight(
  movement: Movement,
  partMovements: Movement[],
  earlierMovements: Movement[],
  equipmentCount: number,
): number {
  const unusedEquipmentFactor = 1 + UNUSED_EQUIPMENT_BONUS / Math.max(1, equipmentCount);
  const usedEquipment = [...partMovements, ...earlierMovements].flatMap(({ equipment }) => equipment);
  const partPatterns = partMovements.flatMap(({ patterns }) => patterns);
  return (
    WEIGHT_FACTORS.equipment ** movement.equipment.length *
    unusedEquipmentFactor ** movement.equipment.filter((item) => !usedEquipment.includes(item)).length *
    WEIGHT_FACTORS.patternInPart **
      partPatterns.filter((pattern) => movement.patterns.includes(pattern)).length *
    WEIGHT_FACTORS.patternInSession **
      earlierMovements.filter(({ patterns }) => patterns[0] === movement.patterns[0]).length *
    WEIGHT_FACTORS.repeatedMovement ** Number(earlierMovements.includes(movement))
  );
}

/**
 * Draws one exercise for each slot, and none for a slot without an eligible candidate. The draw favours the
 * athlete's equipment and sport, and the patterns that the session has not trained yet.
 */
export function selectExercises(slots: readonly (readonly Exercise[])[], context: BlockContext): Exercise[] {
  const earlierMovements = listMovements(context.earlierParts);
  return slots.reduce<Exercise[]>((selected, slot) => {
    const partMovements = selected.map(({ movement }) => movement);
    const candidates = slot.filter(
      (exercise) => isEligible(exercise, context) && selected.every((other) => isCompatible(exercise, other)),
    );
    const getWeight = ({ movement, sport, frequency }: Exercise) =>
      frequency *
      getMovementWeight(movement, partMovements, earlierMovements, context.equipment.length) *
      (sport === 'hyrox' ? RACE_STATION_FACTORS[context.profile.sport] : 1);
    return [...selected, ...shuffleItems(candidates, context.random, getWeight).slice(0, 1)];
  }, []);
}
