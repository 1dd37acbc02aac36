import { createRuleMatcher } from '../tokenizer/patterns';
import { consumeTokens, hasTag, includesTag, isMeasure, type Tag, type Token } from '../tokenizer/token';
import { LAYOUT_RULES } from './layout-rules';
import { DIRECTIVE_RULES, type Rule } from './rules';
import type { Statement } from './statement';

/** The tokens between two separators that no rule matched. */
export type Clause = { kind: 'clause'; tokens: Token[]; separator: Token | undefined };

const SEPARATOR_TAGS: Tag[] = ['comma', 'colon', 'dash', 'slash', 'stop', 'and'];
const FORMAT_TAGS: Tag[] = ['amrap', 'emom', 'tabata', 'deathBy'];
const INTRODUCTION_TAGS: Tag[] = ['filler', 'link', 'open', 'calendar', 'weekday'];

const findRules = createRuleMatcher([...LAYOUT_RULES, ...DIRECTIVE_RULES]);

/** Returns the index after the remark that starts at `startIndex`: the end of its sentence or parenthesis. */
function findRemarkEnd(tokens: readonly Token[], startIndex: number): number {
  const isCondition = hasTag(tokens[startIndex], 'condition', 'boilerplate');
  let depth = 0;
  for (let index = startIndex + 1, token; (token = tokens[index]); index++) {
    depth += Number(token.tag === 'open') - Number(token.tag === 'close');
    const startsWorkout =
      hasTag(token, ...FORMAT_TAGS) ||
      (token.tag === 'time' && hasTag(tokens[index + 1], ...FORMAT_TAGS)) ||
      (token.tag === 'roundCount' && hasTag(tokens[index + 1], 'link', 'colon', 'forTime'));
    const startsSetting =
      hasTag(token, 'cap', 'rx') &&
      hasTag(tokens[index - 1], ...SEPARATOR_TAGS) &&
      tokens.slice(index + 1, index + 3).some(isMeasure);
    const endsRemark = token.tag === 'stop' || startsSetting || (isCondition && startsWorkout);
    if (depth < 0 || (depth === 0 && endsRemark && !hasTag(tokens[startIndex], 'open'))) return index;
  }
  return tokens.length;
}

/**
 * Returns the index after the parenthesis at `startIndex` when it comments on a line, as in "(5 each leg)", and
 * `startIndex` when it holds a load or a setting.
 */
function findCommentEnd(tokens: readonly Token[], startIndex: number, followsMeasure: boolean): number {
  let endIndex = startIndex + 1;
  while (endIndex < tokens.length && !hasTag(tokens[endIndex], 'open', 'close')) endIndex++;
  const content = tokens.slice(startIndex + 1, endIndex);
  const isComment =
    !hasTag(content[0], 'load', 'pair') &&
    (includesTag(content, 'movement')
      ? followsMeasure
      : includesTag(content, 'name', 'manner', 'pace', 'filler', 'bodyweight') &&
        !includesTag(content, 'load', 'pair', 'percent', 'cap', 'rest', 'sets', ...FORMAT_TAGS));
  if (!isComment) return startIndex;
  const closeIndex = findRemarkEnd(tokens, startIndex);
  return closeIndex + Number(hasTag(tokens[closeIndex], 'close'));
}

/** The slashes of "70%/3" and of the pace "2:00/500 m" separate nothing. */
function isSeparator(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isRatio = hasTag(previous, 'percent')
    ? hasTag(next, 'count', 'sum')
    : hasTag(previous, 'time') && hasTag(next, 'distance', 'unit');
  const isTight = (previous?.end ?? 0) + 1 === next?.start;
  return hasTag(token, ...SEPARATOR_TAGS) && !(hasTag(token, 'slash') && isRatio && isTight);
}

/** Splits a line into remarks, the statements that a rule matches, and the clauses between them. */
export function splitClauses(tokens: readonly Token[]): (Statement | Clause)[] {
  const results: (Statement | Clause)[] = [];
  let clause: Clause = { kind: 'clause', tokens: [], separator: undefined };
  let index = 0;
  const positions = { lineStart: true, clauseStart: true, beforeMovement: true, beforeName: true };
  let hasMeasure = false;
  let hasName = false;

  const endClause = (separator?: Token) => {
    if (clause.tokens.length > 0) results.push(clause);
    clause = { kind: 'clause', tokens: [], separator };
    positions.clauseStart = true;
  };
  const isApplicable = ({ rule }: { rule: Rule }) => !rule.position || positions[rule.position];

  for (let token; (token = tokens[index]); positions.lineStart = false) {
    let noteEnd = index;
    if (hasTag(token, 'remark', 'level', 'condition', 'boilerplate')) noteEnd = findRemarkEnd(tokens, index);
    else if (token.tag === 'open' && (hasName || hasTag(clause.tokens.at(-1), 'count')))
      noteEnd = findCommentEnd(tokens, index, hasMeasure);
    const match = findRules(tokens, index).find(isApplicable);

    if (match) {
      endClause();
      results.push(match.rule.build(match.tokens, match.tokens.filter(isMeasure)));
      index += match.tokens.length;
      if (hasTag(token, 'then', ...FORMAT_TAGS)) hasMeasure = hasName = false;
      if (token.tag === 'then') positions.beforeMovement = positions.beforeName = true;
    } else if (noteEnd > index) {
      endClause();
      const noteTokens = tokens.slice(index, noteEnd);
      if (token.tag === 'boilerplate') consumeTokens(noteTokens);
      else results.push({ kind: 'note', tokens: noteTokens });
      index = noteEnd;
    } else if (isSeparator(tokens, index)) {
      endClause(token);
      positions.beforeMovement ||= token.tag === 'stop';
      positions.beforeName ||= positions.beforeMovement && token.tag !== 'and';
      index++;
    } else {
      clause.tokens.push(token);
      positions.clauseStart &&= hasTag(token, ...INTRODUCTION_TAGS);
      positions.beforeMovement &&= token.tag !== 'movement';
      positions.beforeName &&= !hasTag(token, 'movement', 'name');
      hasMeasure ||= isMeasure(token);
      hasName ||= hasTag(token, 'movement', 'name');
      index++;
    }
  }
  endClause();
  return results;
}
