import { isQualifierPhrase, matchMovement } from '@/lib/movements/match-movement';

import { IMPLEMENTS } from '../vocabulary/implements';
import { getValue, hasTag, type Token } from './token';

/** From this count, "50 doubles" are rope jumps rather than sets of two reps. */
const MIN_ROPE_JUMP_COUNT = 15;

/** Returns the index of the last word in the run of words, link words and hyphens that starts at `startIndex`. */
function findRunEnd(tokens: readonly Token[], startIndex: number): number {
  let lastIndex = startIndex;
  for (let index = startIndex + 1, token; (token = tokens[index]); index++) {
    const isHyphen = token.tag === 'dash' && tokens[index - 1]?.end === (tokens[index + 1]?.start ?? 0) - 1;
    if (token.tag === 'word') lastIndex = index;
    else if (token.tag !== 'link' && !isHyphen) break;
  }
  return lastIndex;
}

function tagName(token: Token, name: string): void {
  const match = matchMovement(name);
  if (match) {
    token.tag = 'movement';
    token.movement = match.movement;
    token.isVariant = match.isVariant;
    return;
  }
  const isQualifier = isQualifierPhrase(name);
  const isImplement = IMPLEMENTS.some(({ pattern }) =>
    isQualifier ? pattern.test(name) : pattern.exec(name)?.[0] === name,
  );
  if (isImplement) token.tag = 'implement';
  else token.tag = isQualifier ? 'manner' : 'name';
}

/** Merges each run of words into one `movement`, `implement`, `manner` or `name` token. */
export function tagNames(tokens: readonly Token[]): Token[] {
  let nextIndex = 0;
  return tokens.filter((token, index) => {
    if (index < nextIndex) return false;
    if (token.tag === 'word') {
      nextIndex = findRunEnd(tokens, index) + 1;
      for (const { key, end } of tokens.slice(index + 1, nextIndex)) {
        token.key += ` ${key}`;
        token.end = end;
      }
      tagName(token, token.key);
    } else if (hasTag(tokens[index - 1], 'number') && getValue(tokens[index - 1]) >= MIN_ROPE_JUMP_COUNT) {
      if (token.tag === 'multiple') tagName(token, `${token.key} under`);
      if (token.key === 'su') tagName(token, token.key);
    }
    return true;
  });
}
