import { createRuleMatcher } from '../tokenizer/patterns';
import { hasTag, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest, isName, isSeparator, isTimerKeyword } from '../tokenizer/token-classes';
import { LAYOUT_RULES } from './layout-rules';
import { findCommentEnd, findRemarkEnd } from './remarks';
import { DIRECTIVE_RULES, type Rule } from './rules';
import type { Statement } from './statement';

/** The tokens between two separators that no rule matched. */
type Clause = { kind: 'clause'; tokens: Token[]; separator: Token | undefined };

const MAX_SLOT_TOKEN_COUNT = 16;

const isIntroduction = createTagTest('filler instruction link open calendar weekday');
const isRemarkOpener = createTagTest('remark level condition or boilerplate');

const findRule = createRuleMatcher([...LAYOUT_RULES, ...DIRECTIVE_RULES]);

/** The slashes of "70%/3" and of the pace "2:00/500 m" separate nothing. */
function isRatioSlash(tokens: readonly Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!hasTag(tokens[index], 'slash') || !previous || previous.end + 1 !== next?.start) return false;
  return previous.tag === 'percent'
    ? hasTag(next, 'count', 'sum')
    : previous.tag === 'time' && hasTag(next, 'distance', 'unit');
}

/** Inside a minute of an EMOM, "AMRAP pull-ups" means max reps, and a cap limits only that minute. */
function retagSlotKeywords(tokens: readonly Token[]): void {
  for (const [index, token] of tokens.entries()) {
    if (hasTag(token, 'then', 'forTime', 'section')) return;
    if (token.tag === 'cap') token.tag = 'manner';
    if (token.tag === 'amrap' && isName(tokens[index + (hasTag(tokens[index + 1], 'link') ? 2 : 1)]))
      token.tag = 'max';
  }
}

/** Reads a line from left to right. Each `read` method returns the index after the tokens that it took. */
class ClauseScanner {
  readonly results: (Statement | Clause)[] = [];
  private clause: Clause = { kind: 'clause', tokens: [], separator: undefined };
  private readonly positions = { clauseStart: true, beforeMovement: true, beforeName: true };
  private hasMeasure = false;
  private hasName = false;

  endClause(separator?: Token): void {
    if (this.clause.tokens.length > 0) this.results.push(this.clause);
    this.clause = { kind: 'clause', tokens: [], separator };
    this.positions.clauseStart = true;
  }

  private isAtPosition({ position }: Rule, index: number): boolean {
    return !position || (position === 'lineStart' ? index === 0 : this.positions[position]);
  }

  readRule(tokens: readonly Token[], index: number): number | undefined {
    const match = findRule(tokens, index, (rule) => this.isAtPosition(rule, index));
    if (!match) return undefined;
    this.endClause();
    const statement = match.rule.build(match.tokens, match.tokens.filter(isMeasure));
    this.results.push(statement);
    if (statement.kind === 'marker' && statement.style === 'minute')
      retagSlotKeywords(tokens.slice(index, index + MAX_SLOT_TOKEN_COUNT));
    const isTransition = hasTag(tokens[index], 'then');
    if (isTransition || isTimerKeyword(tokens[index])) this.hasMeasure = this.hasName = false;
    if (isTransition) this.positions.beforeMovement = this.positions.beforeName = true;
    return index + match.tokens.length;
  }

  readRemark(tokens: readonly Token[], index: number): number | undefined {
    const opener = tokens[index];
    let endIndex = index;
    if (isRemarkOpener(opener)) endIndex = findRemarkEnd(tokens, index);
    else if (opener?.tag === 'open' && (this.hasName || hasTag(this.clause.tokens.at(-1), 'count'))) {
      endIndex = findCommentEnd(tokens, index, this.hasMeasure);
    }
    if (endIndex === index) return undefined;
    this.endClause();
    const remarkTokens = tokens.slice(index, endIndex);
    if (hasTag(opener, 'boilerplate') && !remarkTokens.some(isMeasure)) return endIndex;
    this.results.push({ kind: 'note', tokens: remarkTokens });
    return endIndex;
  }

  readToken(token: Token, tokens: readonly Token[], index: number): number {
    const { positions } = this;
    if (isSeparator(token) && !isRatioSlash(tokens, index)) {
      this.endClause(token);
      positions.beforeMovement ||= token.tag === 'stop';
      positions.beforeName ||= positions.beforeMovement && token.tag !== 'and';
    } else {
      this.clause.tokens.push(token);
      positions.clauseStart &&= isIntroduction(token);
      positions.beforeMovement &&= token.tag !== 'movement';
      positions.beforeName &&= !isName(token);
      this.hasMeasure ||= isMeasure(token);
      this.hasName ||= isName(token);
    }
    return index + 1;
  }
}

/** Splits a line into remarks, the statements that a rule matches, and the clauses between them. */
export function splitClauses(tokens: readonly Token[]): (Statement | Clause)[] {
  const scanner = new ClauseScanner();
  for (let index = 0, token; (token = tokens[index]);) {
    index =
      scanner.readRule(tokens, index) ??
      scanner.readRemark(tokens, index) ??
      scanner.readToken(token, tokens, index);
  }
  scanner.endClause();
  return scanner.results;
}
