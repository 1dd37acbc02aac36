import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import type { Statement } from '../statements/statement';
import { consumeTokens, flagTokens, getText, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest } from '../tokenizer/token-classes';

const isContentWord = createTagTest('name movement manner pace team zone implement rest cooldown level');
const isInformative = (token: Token) => isMeasure(token) || isContentWord(token);

/** Joins the remarks that fit in a note; adjacent clauses of one line keep their punctuation. */
export function buildPartNote(notes: readonly Statement[]): string | undefined {
  const spans: Token[][] = [];
  for (const { tokens, kind } of notes) {
    const previous = spans.at(-1)?.at(-1);
    const gap = previous?.line === tokens[0]?.line ? (tokens[0]?.start ?? 0) - (previous?.end ?? 0) : -1;
    if (previous && gap >= 0 && gap <= ' and '.length) spans.at(-1)?.push(...tokens);
    else spans.push([...tokens]);
    consumeTokens(kind === 'note' ? tokens : tokens.filter(({ tag }) => tag === 'height'));
  }
  let note = '';
  for (const tokens of spans.filter((span) => span.some(isInformative))) {
    const extendedNote = `${note}\n${getText(tokens)}`.trim();
    if (extendedNote.length <= WORKOUT_LIMITS.noteLength) note = extendedNote;
    else flagTokens(tokens);
  }
  return note || undefined;
}
