import { isWorkLine } from '@/lib/workout/line-type';
import type { PartDraft } from '@/lib/workout/schema';

import type { Block } from '../blocks/block';
import { findNamedImplement } from '../lines/loads';
import { hasLineQuantity } from '../lines/quantities';
import { isProse } from '../statements/items';
import { includesTag, type SourceLine } from '../tokenizer/token';

function hasTiming({ format, settings }: PartDraft): boolean {
  const { rounds, repScheme, workSec, timeCapSec } = settings;
  return (
    format === 'strength' || Boolean(rounds ?? repScheme ?? workSec ?? (format === 'amrap' && timeCapSec))
  );
}

/** Tells a workout from a text that only mentions movements and numbers, such as an order or a leaderboard. */
export function isPlausibleWorkout(
  parts: readonly PartDraft[],
  blocks: readonly Block[],
  sourceLines: readonly SourceLine[],
): boolean {
  const hasTimedMovement = parts.some(
    (part) => hasTiming(part) && part.lines.some((line) => line.movementId),
  );
  if (hasTimedMovement && !sourceLines.some(({ isFlagged }) => isFlagged)) return true;

  const lines = parts.flatMap((part) => part.lines).filter(isWorkLine);
  const knownLines = lines.filter((line) => line.movementId);

  const items = blocks.flatMap(({ entries }) => entries).filter((entry) => entry.kind === 'item');
  const hasFormat = blocks.some(
    ({ values, entries }) => entries.length > 0 && (values.format ?? values.workSec),
  );
  const isOffTopic = sourceLines.some(({ tokens }) => includesTag(tokens, 'offTopic'));
  const isAllFlagged = items.every(({ tokens }) => tokens[0]?.line.isFlagged);
  if (lines.length === 0 || (isOffTopic && (isAllFlagged || knownLines.length === 0))) return false;

  if (knownLines.length === 0) {
    const isCircuit = lines.filter((line) => line.reps).length > 1 && lines.every(hasLineQuantity);
    const hasTrainingUnit =
      lines.some((line) => line.loadKg ?? line.loadPercent ?? line.distanceM) ||
      items.some(
        ({ tokens }) => findNamedImplement(tokens) ?? tokens.some(({ unit }) => unit?.dimension === 'reps'),
      );
    return parts.some(hasTiming) ? hasFormat || hasTrainingUnit || isCircuit : hasFormat && isCircuit;
  }
  const measuredCount = knownLines.filter(hasLineQuantity).length;
  const isUnderHeading = blocks.some(({ section }) => section.role === 'conditioning') && !isOffTopic;
  if (parts.some(hasTiming) || (measuredCount > 0 && (hasFormat || isUnderHeading))) return true;

  const isConversation =
    lines.length === 1 &&
    !lines[0]?.distanceM &&
    items.some(isProse) &&
    blocks.some(({ notes }) => notes.length > 0);
  return !isOffTopic && !isConversation && !isAllFlagged && measuredCount * 2 > lines.length;
}
