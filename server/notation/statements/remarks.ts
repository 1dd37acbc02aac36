import { hasTag, includesTag, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest, isSeparator, isTimerKeyword } from '../tokenizer/token-classes';

const isCommentWord = createTagTest('name manner pace filler bodyweight');
const isSetting = createTagTest('load pair percent cap rest sets amrap emom tabata deathBy');

const precedesMeasure = (tokens: readonly Token[], index: number) =>
  tokens.slice(index + 1, index + 3).some(isMeasure);

function startsWorkout(tokens: readonly Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (hasTag(token, 'amrap', 'emom')) return precedesMeasure(tokens, index);
  if (hasTag(token, 'time')) return isTimerKeyword(next);
  return hasTag(token, 'roundCount') ? hasTag(next, 'link', 'colon', 'forTime') : isTimerKeyword(token);
}

function endsRemark(opener: Token | undefined, tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (hasTag(opener, 'open')) return false;
  if (hasTag(token, 'cap', 'rx')) return isSeparator(tokens[index - 1]) && precedesMeasure(tokens, index);
  if (hasTag(token, 'time') && hasTag(tokens[index + 1], 'cap')) return isSeparator(tokens[index - 1]);
  if (hasTag(opener, 'or') && hasTag(token, 'comma', 'and', 'slash', 'then'))
    return precedesMeasure(tokens, index);
  return hasTag(token, 'stop') || (!hasTag(opener, 'remark', 'level') && startsWorkout(tokens, index));
}

/** Returns the index after the remark that starts at `startIndex`: the end of its sentence or parenthesis. */
export function findRemarkEnd(tokens: readonly Token[], startIndex: number): number {
  let depth = 0;
  const isInParentheses = hasTag(tokens[startIndex - 1], 'open');
  for (let index = startIndex + 1; index < tokens.length; index++) {
    if (isInParentheses && hasTag(tokens[index], 'stop')) continue;
    depth += Number(hasTag(tokens[index], 'open')) - Number(hasTag(tokens[index], 'close'));
    if (depth < 0 || (depth === 0 && endsRemark(tokens[startIndex], tokens, index))) return index;
  }
  return tokens.length;
}

/**
 * Returns the index after the parenthesis at `startIndex` when it comments on a line, as in "(5 each leg)", and
 * `startIndex` when it holds a load, a setting or the line's own movements.
 */
export function findCommentEnd(
  tokens: readonly Token[],
  startIndex: number,
  followsMeasure: boolean,
): number {
  let endIndex = startIndex + 1;
  while (endIndex < tokens.length && !hasTag(tokens[endIndex], 'open', 'close')) endIndex++;
  const content = tokens.slice(startIndex + 1, endIndex);
  const isComment = includesTag(content, 'movement')
    ? followsMeasure
    : content.some(isCommentWord) && !content.some(isSetting);
  if (!isComment || hasTag(content[0], 'load', 'pair')) return startIndex;
  const closeIndex = findRemarkEnd(tokens, startIndex);
  return closeIndex + Number(hasTag(tokens[closeIndex], 'close'));
}
