import type { Movement } from '@/lib/movements/types';

import type { CleanLine } from '../clean-text';
import type { KeywordTag } from '../vocabulary/keywords';
import type { Dimension, Unit } from '../vocabulary/units';

/** `sets` is the 5 of "5x3", `times` the 5 of "x5", and `sum` is "3+1". */
type MeasureTag = Dimension | 'count' | 'pair' | 'timePair' | 'scheme' | 'sum' | 'sets' | 'times';
/** `name` is a run of words that spells no known movement. */
type NameTag = 'movement' | 'name' | 'implement' | 'quoted';

export type Tag =
  | KeywordTag
  | MeasureTag
  | NameTag
  | 'number'
  | 'numberWord'
  | 'clock'
  | 'unit'
  | 'ellipsis'
  | 'selectedLevel'
  | 'partnerLabel';

/** `isFlagged` sends the line to `unparsedLines`. */
export type SourceLine = CleanLine & { tokens: Token[]; isFlagged: boolean };

export type Token = {
  tag: Tag;
  /** The token's text in lower case, without accents. */
  key: string;
  line: SourceLine;
  /** Offsets into `line.text`. */
  start: number;
  end: number;
  /** The numbers as written (seconds for a clock); empty for any token that is not a measure. */
  values: readonly number[];
  unit: Unit | undefined;
  /** The symbol between the values. */
  separator: string | undefined;
  movement: Movement | undefined;
  /** For a movement, true when the name has qualifiers that the catalog's name lacks. */
  isVariant: boolean;
  /** Set once the token's content is in the draft. An unconsumed measure flags its line. */
  isConsumed: boolean;
};

export function createToken(tag: Tag, key: string, line: SourceLine, start: number, end: number): Token {
  return {
    tag,
    key,
    line,
    start,
    end,
    values: [],
    unit: undefined,
    separator: undefined,
    movement: undefined,
    isVariant: false,
    isConsumed: false,
  };
}

export const isMeasure = (token: Token | undefined) => token !== undefined && token.values.length > 0;

export function hasTag(token: Token | undefined, ...tags: Tag[]): boolean {
  return token !== undefined && tags.includes(token.tag);
}

export function includesTag(tokens: readonly Token[], ...tags: Tag[]): boolean {
  return tokens.some((token) => tags.includes(token.tag));
}

/** Returns the value at `index` in seconds, metres or the load unit; NaN when there is none. */
export function getValue(token: Token | undefined, index = 0): number {
  return (token?.values[index] ?? NaN) * (token?.unit?.factor ?? 1);
}

/** Returns the source text from the first to the last of `tokens`, which must be on one line. */
export function getText(tokens: readonly Token[]): string {
  const [firstToken] = tokens;
  return firstToken?.line.text.slice(firstToken.start, tokens.at(-1)?.end) ?? '';
}

export function consumeTokens(tokens: readonly Token[]): void {
  for (const token of tokens) token.isConsumed = true;
}

export function flagTokens(tokens: readonly Token[]): void {
  for (const token of tokens) token.line.isFlagged = true;
}
