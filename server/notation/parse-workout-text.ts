import type { Language } from '@/lib/text/language';
import { WORKOUT_LIMITS, type WorkoutDraft } from '@/lib/workout/schema';
import { resolveTitle } from '@/lib/workout/title';

import { assembleParts } from './assembly/assemble-parts';
import { collectBlocks } from './assembly/collect-blocks';
import { isPlausibleWorkout } from './assembly/plausibility';
import { extractUntimedSections } from './assembly/sections';
import { findWrittenTitle } from './assembly/written-title';
import { expandBenchmark } from './benchmarks';
import { cleanText } from './clean-text';
import { demoteComments } from './statements/commentary';
import { parseLine } from './statements/parse-line';
import type { Statement } from './statements/statement';
import { hasTag, includesTag, isMeasure, type SourceLine } from './tokenizer/token';
import { tokenizeLine } from './tokenizer/tokenize';

/** `isComplete` is false when the draft has an unknown movement or an unparsed line. */
export type ParsedWorkout = { draft: WorkoutDraft; isComplete: boolean };

function isUnparsed({ isFlagged, tokens }: SourceLine): boolean {
  return isFlagged || tokens.some((token) => isMeasure(token) && !token.isConsumed);
}

/** A level or a condition that heads the first movements ("WOD principiantes: ...") starts no remark. */
function parseStatements(lines: readonly SourceLine[]): Statement[] {
  const firstLine = lines.find(({ tokens }) => includesTag(tokens, 'movement'));
  const heading =
    firstLine?.tokens.slice(0, firstLine.tokens.findIndex(({ tag }) => tag === 'colon') + 1) ?? [];
  if (!includesTag(heading, 'movement')) {
    for (const token of heading) if (hasTag(token, 'level', 'condition')) token.tag = 'filler';
  }
  return demoteComments(lines.map(parseLine));
}

/** Clean-up can lengthen a text, for example where it spells out an ellipsis. */
const limitLength = (text: string) => text.slice(0, WORKOUT_LIMITS.textLength);

/** Reads a coach's text into a valid draft; returns undefined when `text` holds no workout. */
export function parseWorkoutText(text: string, language: Language): ParsedWorkout | undefined {
  const { lines, title } = expandBenchmark(cleanText(text).map(tokenizeLine), language);
  const { training, coachWarmup } = extractUntimedSections(parseStatements(lines));
  const blocks = collectBlocks(training);
  const parts = assembleParts(blocks);
  if (!isPlausibleWorkout(parts, blocks, lines)) return undefined;

  const unparsedLines = lines.filter(isUnparsed).map((line) => limitLength(line.text));
  const hasUnknownMovement = parts.some((part) =>
    part.lines.some((line) => line.lineType !== 'rest' && !line.movementId),
  );
  const draft: WorkoutDraft = {
    title: resolveTitle(title ?? findWrittenTitle(training, blocks), parts, language),
    parts,
    ...(unparsedLines.length > 0 && { unparsedLines }),
    ...(coachWarmup && { coachWarmup: limitLength(coachWarmup) }),
  };
  return { draft, isComplete: unparsedLines.length === 0 && !hasUnknownMovement };
}
