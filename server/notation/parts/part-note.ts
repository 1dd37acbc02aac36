import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import type { Statement } from '../statements/statement';
import {
  consumeTokens,
  flagTokens,
  getText,
  isMeasure,
  type SourceLine,
  type Token,
} from '../tokenizer/token';
import { createTagTest, createWordTest } from '../tokenizer/token-classes';

const isContentWord = createTagTest('name movement manner pace team zone implement rest cooldown level');
const isPunctuation = createTagTest('stop comma colon dash open close');
const isRemarkOpener = createTagTest('open at remark level condition or rest');
/** The score type of a heading such as "Metcon (Tiempo)". */
const isScoreType = createWordTest('time, tiempo');
const isInformative = (token: Token) => isMeasure(token) || (isContentWord(token) && !isScoreType(token));

const countTag = (tokens: readonly Token[], tag: Token['tag']) =>
  tokens.filter((token) => token.tag === tag).length;

/** Returns the tokens of a line from the first to the last of `noteTokens`; a fragment extends to its sentence. */
function findReadableSpan({ tokens }: SourceLine, noteTokens: ReadonlySet<Token>): Token[] {
  const startIndex = tokens.findIndex((token) => noteTokens.has(token));
  const endIndex = tokens.findLastIndex((token) => noteTokens.has(token)) + 1;
  const span = tokens.slice(startIndex, endIndex);
  const isClause =
    (startIndex === 0 || isPunctuation(tokens[startIndex - 1]) || isRemarkOpener(span[0])) &&
    (endIndex === tokens.length || isPunctuation(tokens[endIndex]) || isPunctuation(span.at(-1))) &&
    countTag(span, 'open') === countTag(span, 'close');
  const isLabel =
    tokens[endIndex]?.tag === 'colon' && !span.some(({ tag }) => tag === 'name' || tag === 'filler');
  if (isClause && !isLabel) return span;
  const stopIndex = tokens.findIndex(({ tag }, index) => index >= endIndex && tag === 'stop');
  return tokens.slice(
    tokens.findLastIndex(({ tag }, index) => index < startIndex && tag === 'stop') + 1,
    stopIndex < 0 ? undefined : stopIndex,
  );
}

/** Joins the remarks that fit in a note, one line of the note per line of the text. */
export function buildPartNote(notes: readonly Statement[]): string | undefined {
  if (notes.length === 0) return undefined;
  for (const { tokens, kind } of notes)
    consumeTokens(kind === 'note' ? tokens : tokens.filter(({ tag }) => tag === 'height'));
  const noteTokens = new Set(notes.flatMap(({ tokens }) => tokens));
  let note = '';
  for (const line of new Set([...noteTokens].filter(isInformative).map((token) => token.line))) {
    const span = findReadableSpan(line, noteTokens);
    const extendedNote = `${note}\n${getText(span)}`.trim();
    if (extendedNote.length <= WORKOUT_LIMITS.noteLength) note = extendedNote;
    else flagTokens(span);
  }
  return note || undefined;
}
