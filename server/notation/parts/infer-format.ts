import { findMovement } from '@/lib/movements/catalog';
import { isWorkLine } from '@/lib/workout/line-type';
import type { LineDraft, WorkoutFormat } from '@/lib/workout/schema';

import type { Block } from '../blocks/block';
import type { SourcedLine } from '../lines/footers';
import { hasLineQuantity } from '../lines/quantities';
import { includesTag } from '../tokenizer/token';
import { findImplement } from '../vocabulary/implements';

const MAX_STRENGTH_REPS = 12;
const MAX_HEAVY_REPS = 5;

/** `lines` excludes rest lines. */
type BlockFacts = {
  block: Block;
  lines: LineDraft[];

  isLifting: boolean;
  isOneMovement: boolean;
};

/** A strength heading does not extend to a circuit that follows its lift without a heading of its own. */
function isLabeledStrength({
  block: { section, boundary, hints },
  isLifting,
  isOneMovement,
}: BlockFacts): boolean {
  const isUnderHeading = boundary === 'heading' || hints.has('sets') || (isLifting && isOneMovement);
  return (section.role === 'strength' && isUnderHeading) || hints.has('quality') || hints.has('superset');
}

function isDistanceRepeat({ block: { values, hints }, lines, isOneMovement }: BlockFacts): boolean {
  const isCardio = lines.every(
    (line) => line.distanceM ?? findMovement(line.movementId)?.category === 'cardio',
  );
  return isOneMovement && isCardio && (values.restSec !== undefined || hints.has('ownSets'));
}

/** Sets x reps, a rep max, percentages, a few heavy reps, or a low rep scheme on one lift. */
function hasStrengthNotation({
  block: { values, hints, entries },
  lines,
  isLifting,
  isOneMovement,
}: BlockFacts): boolean {
  const { rounds, repScheme, totalSec } = values;
  if (hints.has('ownSets') || entries.some(({ tokens }) => includesTag(tokens, 'repMax', 'find')))
    return true;
  if (isLifting && lines.every((line) => line.loadPercent ?? line.setPrescriptions)) return true;
  if (repScheme && lines.length === 1) {
    const mayBeLift = isLifting || !lines[0]?.movementId;
    return new Set(repScheme).size === 1 || (mayBeLift && Math.max(...repScheme) <= MAX_STRENGTH_REPS);
  }
  const isHeavy = isLifting && lines.every(({ reps }) => reps && reps <= MAX_HEAVY_REPS);
  return isHeavy && !totalSec && (isOneMovement || !rounds);
}

/** A duration with open-ended work: "7 min max burpees", or "12 min de ..." above a circuit. */
function isImpliedAmrap({ block: { values }, lines }: BlockFacts): boolean {
  const { rounds, repScheme, repIncrement, totalSec } = values;
  if (rounds || (repScheme && !repIncrement)) return false;
  if (lines.length > 1) return totalSec !== undefined;
  return lines.every((line) =>
    line.isMaxEffort ? (line.durationSec ?? totalSec) : totalSec && !hasLineQuantity(line),
  );
}

function inferUnstatedFormat(facts: BlockFacts, isHyrox: boolean): WorkoutFormat {
  const { block, lines, isLifting, isOneMovement } = facts;
  const { values, hints, section } = block;
  const isStrength = isLabeledStrength(facts);
  if (values.rounds && (hints.has('intervals') || (!isStrength && isDistanceRepeat(facts))))
    return 'intervals';
  if (isStrength || hasStrengthNotation(facts)) return 'strength';
  if (values.rounds && lines.every((line) => line.durationSec)) return 'intervals';
  const setsMeanRounds = isHyrox || (section.role === 'conditioning' && !(isLifting && isOneMovement));
  if (hints.has('sets') && !setsMeanRounds) return 'strength';
  if (isImpliedAmrap(facts)) return 'amrap';
  return isHyrox ? 'hyrox' : 'forTime';
}

/** Returns the block's format as written, or else the one that its lines and its section imply. */
export function inferFormat(
  block: Block,
  sourcedLines: readonly SourcedLine[],
  isHyrox: boolean,
): WorkoutFormat {
  const { format, workSec, totalSec } = block.values;
  const hasOwnClock = format === 'emom' || format === 'tabata' || (format === 'amrap' && totalSec);
  if (workSec && !hasOwnClock) return 'intervals';
  if (format) return format;

  const lines = sourcedLines.map(({ line }) => line).filter(isWorkLine);
  const movements = lines.map((line) => findMovement(line.movementId));

  const isOneMovement = new Set(movements).size === 1;
  return inferUnstatedFormat(
    { block, lines, isLifting: movements.every(findImplement), isOneMovement },
    isHyrox,
  );
}
