import { createRuleMatcher } from '../tokenizer/patterns';
import { consumeTokens, hasTag, isMeasure, type Tag, type Token } from '../tokenizer/token';
import { LAYOUT_RULES } from './layout-rules';
import { findCommentEnd, findRemarkEnd, FORMAT_TAGS, SEPARATOR_TAGS } from './remarks';
import { DIRECTIVE_RULES, type Rule } from './rules';
import type { Statement } from './statement';

/** The tokens between two separators that no rule matched. */
export type Clause = { kind: 'clause'; tokens: Token[]; separator: Token | undefined };

const INTRODUCTION_TAGS: Tag[] = ['filler', 'link', 'open', 'calendar', 'weekday'];

const findRules = createRuleMatcher([...LAYOUT_RULES, ...DIRECTIVE_RULES]);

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
    if (hasTag(token, 'remark', 'level', 'condition', 'or', 'boilerplate'))
      noteEnd = findRemarkEnd(tokens, index);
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
