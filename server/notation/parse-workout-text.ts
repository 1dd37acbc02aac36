import type { Language } from '@/lib/text/language';
import { isWorkLine } from '@/lib/workout/line-type';
import { WORKOUT_LIMITS, type PartDraft, type WorkoutDraft } from '@/lib/workout/schema';
import { resolveTitle } from '@/lib/workout/title';

import { expandBenchmark } from './benchmarks';
import { collectBlocks } from './blocks/collect-blocks';
import { extractUntimedSections } from './blocks/sections';
import { cleanText } from './clean-text';
import { assembleParts } from './parts/assemble-parts';
import { isPlausibleWorkout } from './parts/plausibility';
import { findWrittenTitle } from './parts/written-title';
import { parseStatements } from './statements/parse-statements';
import { isMeasure, type SourceLine } from './tokenizer/token';
import { tokenizeLine } from './tokenizer/tokenize';

/** `isComplete` is false when the draft has an unknown movement or an unparsed line. */
type ParsedWorkout = { draft: WorkoutDraft; isComplete: boolean };

function isUnparsed({ isFlagged, tokens }: SourceLine): boolean {
  return isFlagged || tokens.some((token) => isMeasure(token) && !token.isConsumed);
}

/** Clean-up can lengthen a text, for example where it spells out an ellipsis. */
const limitLength = (text: string) => text.slice(0, WORKOUT_LIMITS.textLength);

/** Review asks what to do with an unparsed line, so the note does not also hold it. */
function omitUnparsedNotes({ note, ...part }: PartDraft, unparsedLines: readonly string[]): PartDraft {
  const remainingNote = note
    ?.split('\n')
    .filter((line) => !unparsedLines.includes(line))
    .join('\n');
  return remainingNote ? { ...part, note: remainingNote } : part;
}

/** Reads a coach's text into a valid draft; returns undefined when `text` holds no workout. */
export function parseWorkoutText(text: string, language: Language): ParsedWorkout | undefined {
  const { lines, title } = expandBenchmark(cleanText(text).map(tokenizeLine), language);
  const { training, coachWarmup } = extractUntimedSections(parseStatements(lines));
  const blocks = collectBlocks(training);
  const parts = assembleParts(blocks);
  if (!isPlausibleWorkout(parts, blocks, lines)) return undefined;

  const unparsedLines = lines.filter(isUnparsed).map((line) => limitLength(line.text));
  const hasUnknownMovement = parts.some((part) =>
    part.lines.some((line) => isWorkLine(line) && !line.movementId),
  );
  const draft: WorkoutDraft = {
    title: resolveTitle(title ?? findWrittenTitle(training, blocks), parts, language),
    parts: unparsedLines.length > 0 ? parts.map((part) => omitUnparsedNotes(part, unparsedLines)) : parts,
    ...(unparsedLines.length > 0 && { unparsedLines }),
    ...(coachWarmup && { coachWarmup: limitLength(coachWarmup) }),
  };
  return { draft, isComplete: unparsedLines.length === 0 && !hasUnknownMovement };
}
