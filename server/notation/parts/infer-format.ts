import { findMovement } from '@/lib/movements/catalog';
import type { WorkoutFormat } from '@/lib/workout/schema';

import type { Block } from '../blocks/block';
import type { SourcedLine } from '../lines/footers';
import { hasLineQuantity } from '../lines/quantities';
import { includesTag } from '../tokenizer/token';
import { findImplement } from '../vocabulary/implements';

const MAX_STRENGTH_REPS = 12;
const MAX_HEAVY_REPS = 5;

/** Returns the block's format as written, or else the one that its lines and its section imply. */
export function inferFormat(
  { values, hints, section, boundary }: Block,
  lines: readonly SourcedLine[],
  isHyrox: boolean,
): WorkoutFormat {
  const { format, rounds, repScheme, workSec, restSec, totalSec } = values;
  if (format && format !== 'forTime' && !(format === 'amrap' && workSec && !totalSec)) return format;
  if (workSec) return 'intervals';
  if (format) return format;

  const workLines = lines.filter(({ entry }) => entry.kind === 'item').map(({ line }) => line);
  const movements = workLines.map((line) => findMovement(line.movementId));
  const isOneMovement = new Set(movements).size === 1;
  const isLifting = movements.every(findImplement);
  const isCardio =
    isOneMovement && (movements[0]?.category === 'cardio' || workLines.every((line) => line.distanceM));
  // A strength heading does not extend to a circuit that follows its lift without a heading of its own.
  const isUnderHeading = boundary === 'heading' || hints.has('sets') || (isLifting && isOneMovement);
  const isStrengthSection =
    (section.role === 'strength' && isUnderHeading) || hints.has('quality') || hints.has('superset');
  const isMaxLift = lines.some(({ entry }) => includesTag(entry.tokens, 'repMax', 'find'));

  if (rounds && isCardio && !isStrengthSection && (restSec || hints.has('ownSets'))) return 'intervals';
  if (rounds && hints.has('intervals')) return 'intervals';
  if (isStrengthSection || isMaxLift || hints.has('ownSets')) return 'strength';
  if (isLifting && workLines.every((line) => line.loadPercent ?? line.setPrescriptions)) return 'strength';
  const isHeavy = isLifting && workLines.every(({ reps }) => reps && reps <= MAX_HEAVY_REPS);
  if (isHeavy && !totalSec && (isOneMovement || !rounds)) return 'strength';
  if (repScheme && workLines.length === 1) {
    const isEqualSets = new Set(repScheme).size === 1;
    if (isEqualSets || ((isLifting || !movements[0]) && Math.max(...repScheme) <= MAX_STRENGTH_REPS))
      return 'strength';
  }
  if (rounds && workLines.every((line) => line.durationSec) && (restSec || lines.length > workLines.length))
    return 'intervals';
  if (hints.has('sets') && !isHyrox && (section.role !== 'conditioning' || (isLifting && isOneMovement)))
    return 'strength';
  const [firstLine] = workLines;
  const isTimedMaxEffort = workLines.length === 1 && firstLine?.isMaxEffort && firstLine.durationSec;
  if (
    !rounds &&
    (isTimedMaxEffort ||
      (totalSec &&
        (values.repIncrement || (!repScheme && (workLines.length > 1 || !workLines.some(hasLineQuantity))))))
  )
    return 'amrap';
  return isHyrox ? 'hyrox' : 'forTime';
}
