import { matchMovementId } from '@/lib/movements/match-movement';
import { searchMovements } from '@/lib/movements/search';

import type { DraftEdit } from './edit-draft';
import { WORKOUT_LIMITS, type LineDraft, type PartDraft } from './schema';

/** Matches a text whose only number is a leading quantity, such as `400 m farmer walk`. */
const SIMPLE_LINE_PATTERN =
  /^[\s*•-]*([1-9]\d{0,2})\s*(?:(m|mts?|metros|meters)|(cals?|calor[ií][ae]s))?\.?\s+(\D+)$/i;

/** Matches a number, a unit or punctuation, which the search would take for the start of a name. */
const MEASURE_WORD_PATTERN = /\d|^(kgs?|lbs?|k?m|ft|se[cg]|min|[sx]|\W*)$/i;

/** A text with more words is a sentence, in which a fuzzy match is accidental. */
const MAX_SEARCH_WORD_COUNT = 3;

function readSimpleLine(text: string): LineDraft | undefined {
  const [, quantity, distanceUnit, calorieUnit, rawName = ''] = SIMPLE_LINE_PATTERN.exec(text) ?? [];
  const movementId = matchMovementId(rawName);
  const quantityField = distanceUnit ? 'distanceM' : calorieUnit ? 'calories' : 'reps';
  return movementId ? { movementId, rawName, [quantityField]: Number(quantity) } : undefined;
}

function searchLine(text: string): LineDraft | undefined {
  const words = text.split(/\s+/).filter((word) => !MEASURE_WORD_PATTERN.test(word));
  const isSearchable = words.length > 0 && words.length <= MAX_SEARCH_WORD_COUNT;
  const movement = isSearchable ? searchMovements(words.join(' '))[0] : undefined;
  return movement && { movementId: movement.id, rawName: text, note: text };
}

/**
 * Returns the line that `text` most likely prescribes. Unless `text` is exactly a quantity and a movement, it
 * becomes the note of the line, so that no number is guessed or lost.
 */
export function suggestLine(text: string): LineDraft | undefined {
  return text.length > WORKOUT_LIMITS.nameLength ? undefined : (readSimpleLine(text) ?? searchLine(text));
}

/** Returns the note of `part` with `text` appended, or undefined when it would exceed the limit. */
export function appendNote(part: PartDraft, text: string): string | undefined {
  const note = [part.note, text].filter(Boolean).join('\n');
  return note.length <= WORKOUT_LIMITS.noteLength ? note : undefined;
}

/** Removes the unparsed line at `unparsedIndex`, if any, after the `edit` that takes over its content. */
export function resolveUnparsedLine(unparsedIndex: number, edit: DraftEdit = (draft) => draft): DraftEdit {
  return (draft) => ({
    ...edit(draft),
    unparsedLines: draft.unparsedLines?.filter((_, index) => index !== unparsedIndex),
  });
}
