import { isQualifierPhrase, matchMovement } from '@/lib/movements/match-movement';

import { IMPLEMENTS } from '../vocabulary/implements';
import { getValue, hasTag, type Token } from './token';

type NameClass = Pick<Token, 'tag'> & Partial<Pick<Token, 'movement' | 'isVariant'>>;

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

function classifyName(name: string): NameClass {
  const match = matchMovement(name);
  if (match) return { tag: 'movement', ...match };
  const isQualifier = isQualifierPhrase(name);
  const isImplement = IMPLEMENTS.some(({ pattern }) =>
    isQualifier ? pattern.test(name) : pattern.exec(name)?.[0] === name,
  );
  if (isImplement) return { tag: 'implement' };
  // The "box" of `box jumps, 24" box` describes a movement.
  return { tag: isQualifier || name === 'box' || name === 'rope' ? 'manner' : 'name' };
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
      Object.assign(token, classifyName(token.key));
    } else if (hasTag(tokens[index - 1], 'number') && getValue(tokens[index - 1]) >= MIN_ROPE_JUMP_COUNT) {
      if (token.tag === 'multiple') Object.assign(token, classifyName(`${token.key} under`));
      if (token.key === 'su') Object.assign(token, classifyName(token.key));
    }
    return true;
  });
}
