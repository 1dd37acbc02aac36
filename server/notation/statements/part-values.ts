import { getValue, hasTag, includesTag, isMeasure, type Tag, type Token } from '../tokenizer/token';
import { isPracticeWord, isQuantity } from '../tokenizer/token-classes';
import type { Directive, DirectiveValues, Item } from './statement';

/** `lastItem` is the line's previous movement; `hasTimer` is true after an AMRAP or EMOM keyword on the line. */
export type LineContext = { lastItem: Item | undefined; hasTimer: boolean };

/** Returns the settings that the measure `token` at `index` gives its part, or undefined when it measures `item`. */
type ValueReader = (
  token: Token,
  index: number,
  item: Item,
  context: LineContext,
) => DirectiveValues | undefined;

/** A shorter duration after unknown words is that of an unknown movement. */
const MIN_TOTAL_SEC = 240;

const readScheme: ValueReader = ({ values, line }, index, { tokens, name }, { lastItem }) => {
  if ((name ?? lastItem) && !hasTag(tokens[index + 1], 'ellipsis')) return undefined;
  const increment = (values.at(-1) ?? 0) - (values.at(-2) ?? 0);
  const isOpen =
    includesTag(tokens, 'ellipsis') || includesTag(line.tokens.slice(-2), 'ellipsis', 'etcetera');
  return { repScheme: [...values], repIncrement: isOpen && increment > 0 ? increment : undefined };
};

/** "3x" on its own or before a parenthesis. */
const readLeadingRounds: ValueReader = (token, index, { tokens, name }, { lastItem }) => {
  const next = tokens[index + 1];
  const isRounds = hasTag(next, 'open') ? !tokens[index + 2] || (!lastItem && index === 0) : !next && !name;
  if (!isRounds) return undefined;
  return getValue(token) === 1 ? {} : { rounds: getValue(token) };
};

/** "x3" on its own or before the colon of a heading. */
const readTrailingRounds: ValueReader = (token, index, { tokens, name }, { lastItem }) => {
  const isHeading = !name || (!name.movement && token.line.text[token.end] === ':');
  return isHeading && !lastItem && !isMeasure(tokens[index - 1]) ? { rounds: getValue(token) } : undefined;
};

function isTotalDuration(
  index: number,
  { tokens, name }: Item,
  { lastItem, hasTimer }: LineContext,
): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (hasTag(previous, 'sets') || hasTag(next, 'slash')) return false;
  if (!name && includesTag(tokens, 'name') && tokens.some(isPracticeWord)) return false;
  const otherQuantity = tokens.find((other) => other !== token && other.tag !== 'max' && isQuantity(other));
  // "for 12 min", "en 12 min"
  if (hasTag(previous, 'during', 'x')) {
    return (
      !name || hasTimer || otherQuantity !== undefined || (!name.movement && getValue(token) >= MIN_TOTAL_SEC)
    );
  }
  // "15 min para sacar tu 1RM"
  if (includesTag([...tokens, ...((!name && lastItem?.tokens) || [])], 'repMax', 'find')) return true;
  // "20 min de 5 pull-ups, ..."
  if (hasTag(next, 'link') && otherQuantity && otherQuantity === tokens[index + 2]) return true;
  return !name && !lastItem && !includesTag(tokens, 'name');
}

const readDuration: ValueReader = (token, index, item, context) =>
  isTotalDuration(index, item, context) ? { totalSec: Math.round(getValue(token)) } : undefined;

const VALUE_READERS: readonly (readonly [Tag, ValueReader])[] = [
  ['scheme', readScheme],
  ['sets', readLeadingRounds],
  ['times', readTrailingRounds],
  ['time', readDuration],
];

/** Removes from `item` the first measure of each kind that concerns the whole part, and returns them as directives. */
export function extractDirectives(item: Item, context: LineContext): Directive[] {
  const directives: Directive[] = [];
  for (const [tag, readValues] of VALUE_READERS) {
    const index = item.tokens.findIndex((token) => token.tag === tag);
    const token = index < 0 ? undefined : item.tokens[index];
    const values = token && readValues(token, index, item, context);
    if (values) directives.push({ kind: 'directive', tokens: item.tokens.splice(index, 1), values });
  }
  return directives;
}
