import {
  flagTokens,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
  type SourceLine,
  type Token,
} from '../tokenizer/token';
import { splitClauses, type Clause } from './clauses';
import { isPercentBasis, splitItems } from './items';
import { hasQuantity, isQuantity, type DirectiveValues, type Item, type Statement } from './statement';

/** `lastItem` is the item that a clause without a movement continues, as in "10 thrusters, 95 lb". */
type LineState = { statements: Statement[]; lastItem: Item | undefined; hasTimer: boolean };

const MIN_TOTAL_SEC = 240;
const MIN_SCORE_SEC = 120;
const WHOLE_PART_WORDS = /^(?:tod[oa]s?|ambos|all|both|whole|peso|weight|carga|load|rx)$/;

function getLadderIncrement({ values }: Token, tokens: readonly Token[]): number | undefined {
  const increment = (values.at(-1) ?? 0) - (values.at(-2) ?? 0);
  const isOpen =
    includesTag(tokens, 'ellipsis') ||
    hasTag(
      tokens[0]?.line.tokens.findLast((token) => token.tag !== 'stop'),
      'ellipsis',
      'etcetera',
    );
  return isOpen && increment > 0 ? increment : undefined;
}

/** Returns the settings that `token` gives to the whole part, or undefined when it measures the item. */
function readPartValues(
  token: Token,
  index: number,
  item: Item,
  { lastItem, hasTimer }: LineState,
): DirectiveValues | undefined {
  const { tokens, name } = item;
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const isAlone = !name && !lastItem;
  if (token.tag === 'scheme' && (isAlone || hasTag(next, 'ellipsis'))) {
    return { repScheme: [...token.values], repIncrement: getLadderIncrement(token, tokens) };
  }
  if (
    token.tag === 'sets' &&
    (hasTag(next, 'open') ? !tokens[index + 2] || (!lastItem && index === 0) : !next && !name)
  ) {
    return getValue(token) === 1 ? {} : { rounds: getValue(token) };
  }
  const headsList = !name?.movement && !lastItem && token.line.text[token.end] === ':';
  if (token.tag === 'times' && (isAlone || headsList) && (!previous || !isMeasure(previous)))
    return { rounds: getValue(token) };
  if (token.tag !== 'time' || hasTag(previous, 'sets')) return undefined;

  const hasOtherQuantity = tokens.some(
    (other) => other !== token && other.tag !== 'max' && isQuantity(other),
  );
  const isTotal = hasTag(previous, 'during', 'x')
    ? !name || hasOtherQuantity || hasTimer || (!name.movement && getValue(token) >= MIN_TOTAL_SEC)
    : [item, name ? undefined : lastItem].some(
        (owner) => owner && includesTag(owner.tokens, 'repMax', 'find'),
      ) ||
      (isAlone && !includesTag(tokens, 'name')) ||
      (hasTag(next, 'link') && isQuantity(tokens[index + 2]) && !hasTag(tokens[index + 2], 'max'));
  return isTotal ? { totalSec: Math.round(getValue(token)) } : undefined;
}

/** Moves the first measure of each kind that concerns the whole part from `item` into a directive. */
function extractDirectives(item: Item, state: LineState): void {
  for (const tag of ['scheme', 'sets', 'times', 'time']) {
    const index = item.tokens.findIndex((token) => token.tag === tag);
    const token = item.tokens[index];
    const values = token && readPartValues(token, index, item, state);
    if (values) state.statements.push({ kind: 'directive', tokens: item.tokens.splice(index, 1), values });
  }
}

/** Reads "4 sets of 6" like "4x6": the count belongs to the movement, not to a circuit. */
function adoptSetCount(item: Item, { statements }: LineState): void {
  const previous = statements.at(-1);
  const count = previous?.kind === 'directive' ? previous.tokens.at(-1) : undefined;
  if (
    count?.tag !== 'roundCount' ||
    !hasQuantity(item) ||
    includesTag(item.tokens, 'sets', 'scheme', 'during', 'open')
  )
    return;
  statements.pop();
  count.tag = 'sets';
  item.tokens.unshift(count);
}

/** Returns whether `item` is an alternative ("12 cal bike/ski") or a description ("@Rx: 1 disco de 45 lb"). */
function continuesItem(lastItem: Item, separator: Token, { name, tokens }: Item): boolean {
  if (separator.tag === 'colon') return !name?.movement && hasTag(lastItem.tokens.at(-1), 'gender', 'rx');
  return (
    separator.tag === 'slash' &&
    !tokens.some(isMeasure) &&
    !includesTag(tokens, 'max') &&
    includesTag(lastItem.tokens, 'calories', 'count', 'distance', 'max')
  );
}

function addItem(item: Item, { separator }: Clause, state: LineState): void {
  const { statements } = state;
  const { tokens, name } = item;
  const startsSentence = separator?.tag === 'stop' && state.lastItem && hasQuantity(state.lastItem);
  if (startsSentence || (!name && tokens.some(({ key }) => WHOLE_PART_WORDS.test(key))))
    state.lastItem = undefined;
  if (!separator && (!name || isPercentBasis(name, tokens))) adoptSetCount(item, state);
  extractDirectives(item, state);

  const { lastItem } = state;
  const previousIndex = statements.length - (statements.at(-1)?.kind === 'note' ? 2 : 1);
  const previous = statements[previousIndex];
  const hasMeasure = tokens.some((token) => isMeasure(token) || token.tag === 'max');
  if (!name) {
    const isText = !hasMeasure || includesTag(tokens, 'name');
    if (lastItem && (!isText || includesTag(tokens, 'gender', 'manner', 'pace', 'alternate', 'load')))
      return void lastItem.tokens.push(...tokens);
    // "barbell: 60/40 kg"
    if (!isText && previous?.kind === 'text' && includesTag(previous.tokens, 'implement'))
      tokens.unshift(...(statements.splice(previousIndex, 1)[0]?.tokens ?? []));
    if (tokens.length > 0) statements.push(isText ? { kind: 'text', tokens } : item);
  } else if (lastItem && separator && continuesItem(lastItem, separator, item)) {
    lastItem.tokens.push(separator, ...tokens);
  } else {
    // "10 - burpees"
    if (
      previous?.kind === 'item' &&
      !previous.name &&
      !hasQuantity(item) &&
      (name.movement || previous.tokens.length === 1)
    ) {
      statements.splice(previousIndex, 1);
      tokens.unshift(...previous.tokens);
    }
    statements.push(item);
    state.lastItem = name.movement || hasMeasure || !includesTag(tokens, 'filler') ? item : undefined;
  }
}

/** A line such as "16:42", "5 + 27" or "Ana 7+12 Rx" is an athlete's score. */
function isScoreLine(tokens: readonly Token[]): boolean {
  const isPersonName = hasTag(tokens[0], 'name') && !tokens[0]?.key.includes(' ');
  const isScore = (token: Token) =>
    token.tag === 'sum' ||
    (token.tag === 'time' &&
      getValue(token) > MIN_SCORE_SEC &&
      (isPersonName ? /:/ : /:(?!00|30)/).test(token.key));
  const isScoreContext = (token: Token) =>
    hasTag(
      token,
      'name',
      'unit',
      'calendar',
      'rx',
      'level',
      'colon',
      'dash',
      'comma',
      'slash',
      'open',
      'close',
    );
  return tokens.some(isScore) && tokens.every((token) => isScore(token) || isScoreContext(token));
}

/** A footnote is a remark, unless it opens with a setting, a load or a line, or names a timer. */
function isRemarkFootnote(tokens: readonly Token[]): boolean {
  const startsWithProse = hasTag(
    tokens[0],
    'name',
    'filler',
    'link',
    'then',
    'manner',
    'remark',
    'condition',
  );
  return (
    startsWithProse &&
    !hasTag(tokens.at(-1), 'colon') &&
    tokens.length > 3 &&
    !includesTag(tokens, 'sets') &&
    !includesTag(
      tokens.slice(0, 4),
      'amrap',
      'emom',
      'tabata',
      'roundCount',
      'load',
      'pair',
      'during',
      'section',
    )
  );
}

export function parseLine({ tokens, style }: SourceLine): Statement[] {
  if (tokens.length === 0) return [{ kind: 'blank', tokens }];
  if (isScoreLine(tokens) || (style === 'footnote' && isRemarkFootnote(tokens)))
    return [{ kind: 'note', tokens }];

  const state: LineState = { statements: [], lastItem: undefined, hasTimer: false };
  if (style === 'heading') state.statements.push({ kind: 'heading', tokens: [], role: 'plain' });
  for (const clause of splitClauses(tokens)) {
    if (clause.kind !== 'clause') {
      const format = clause.kind === 'directive' ? clause.values.format : undefined;
      if (format || !['directive', 'note'].includes(clause.kind)) state.lastItem = undefined;
      state.hasTimer ||= format === 'amrap' || format === 'emom';
      state.statements.push(clause);
    } else if (
      includesTag(clause.tokens, 'logistics') &&
      !includesTag(clause.tokens, 'sets', 'distance', 'load')
    ) {
      state.statements.push({ kind: 'note', tokens: clause.tokens });
    } else {
      // The text leaves the rest of a ladder to the reader.
      if (hasTag(tokens[0], 'etcetera', 'ellipsis')) flagTokens(clause.tokens);
      for (const item of splitItems(clause.tokens)) addItem(item, clause, state);
    }
  }
  return state.statements;
}
