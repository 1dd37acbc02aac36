import type { PartDraft } from '@/lib/workout/schema';

import { isProse } from '../statements/items';
import { includesTag, type SourceLine } from '../tokenizer/token';
import type { Block } from './block';
import { hasLineQuantity } from './block-lines';

/** Tells a workout from a text that only mentions movements and numbers, such as an order or a leaderboard. */
export function isPlausibleWorkout(
  parts: readonly PartDraft[],
  blocks: readonly Block[],
  sourceLines: readonly SourceLine[],
): boolean {
  const lines = parts.flatMap((part) => part.lines).filter((line) => line.lineType !== 'rest');
  const knownLines = lines.filter((line) => line.movementId);
  const hasFormat = blocks.some(
    ({ values, entries }) => entries.length > 0 && (values.format ?? values.workSec),
  );
  const hasSettings = parts.some(
    ({ format, settings }) => format === 'strength' || Object.keys(settings).length > 0,
  );
  const isOffTopic = sourceLines.some(({ tokens }) => includesTag(tokens, 'offTopic'));

  if (knownLines.length === 0) {
    const isCircuit = lines.length > 1 && parts.some(({ settings }) => settings.rounds);
    const isLift = lines.some((line) => line.loadKg ?? line.loadPercent);
    return (
      !isOffTopic &&
      hasSettings &&
      lines.length > 0 &&
      (hasFormat || isLift || (isCircuit && lines.every((line) => line.reps)))
    );
  }
  if (hasSettings || (hasFormat && knownLines.some(hasLineQuantity))) return true;
  const isSingleSentence =
    lines.length === 1 &&
    !lines[0]?.distanceM &&
    blocks.some(({ entries }) => entries.some((entry) => entry.kind === 'item' && isProse(entry))) &&
    blocks.some(({ notes }) => notes.length > 0);
  return !isOffTopic && !isSingleSentence && knownLines.filter(hasLineQuantity).length * 2 > lines.length;
}
