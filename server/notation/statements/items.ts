import { hasTag, includesTag, isMeasure, type Tag, type Token } from '../tokenizer/token';
import { hasQuantity, isQuantity, type Item } from './statement';

/** Words that can stand between a quantity and its movement, as in "10 reps de" and "20 alternating". */
const BRIDGE_TAGS: Tag[] = [
  'link',
  'unit',
  'x',
  'alternate',
  'implement',
  'manner',
  'tempo',
  'pause',
  'bodyweight',
];
const MAX_BRIDGE_LENGTH = 4;

/** Returns the index of the last token that is no bridge word; -1 when `tokens` holds nothing else. */
function skipBridge(tokens: readonly Token[]): number {
  const minIndex = tokens.length - 1 - MAX_BRIDGE_LENGTH;
  return tokens.findLastIndex((token, index) => index <= minIndex || !hasTag(token, ...BRIDGE_TAGS));
}

/** Returns whether `name` is the lift that a percentage refers to, as in "80% de tu clean". */
export function isPercentBasis(name: Token, tokens: readonly Token[]): boolean {
  const nameIndex = tokens.lastIndexOf(name);
  const linkIndex = hasTag(tokens[nameIndex - 1], 'filler') ? nameIndex - 2 : nameIndex - 1;
  return hasTag(tokens[linkIndex], 'link') && hasTag(tokens[linkIndex - 1], 'percent');
}

/** Returns whether the item is part of a sentence rather than a line of a board. */
export const isProse = ({ tokens }: Item) =>
  includesTag(tokens, 'filler', 'increase', 'team', 'offTopic', 'logistics');

/** Returns whether the item is what a format is "of", as in "3 rounds of Cindy". */
export const isFormatObject = ({ tokens }: Item) =>
  tokens.length === 2 && ['of', 'de'].includes(tokens[0]?.key ?? '');

/** Returns whether `name` only introduces `movement`, as "sprint" does in "sprint on the bike". */
function isProvisionalName(name: Token, { movement }: Token): boolean {
  return name.tag === 'implement' || (name.key.startsWith('sprint') && movement?.category === 'cardio');
}

/** Splits a clause into one item per movement. Each token goes to exactly one item. */
export function splitItems(tokens: readonly Token[]): Item[] {
  let item: Item = { kind: 'item', tokens: [], name: undefined };
  const items = [item];
  let isQuantityFirst = false;

  for (const token of tokens) {
    const previousIndex = skipBridge(item.tokens);
    const previous = item.tokens[previousIndex];
    item.tokens.push(token);
    // "20 m de trineo" names a movement by its implement.
    const isImplementName = token.tag === 'implement' && !item.name && hasTag(previous, 'distance', 'time');
    if (
      (!hasTag(token, 'movement', 'name') && !isImplementName) ||
      previous?.key.match(/ (?:each|every|cada)$/)
    )
      continue;

    const followsQuantity =
      isQuantity(previous) || hasTag(previous, 'sets') || (hasTag(previous, 'pair') && !item.name);
    if (
      !item.name ||
      (token.movement && !(followsQuantity && item.name.movement) && isProvisionalName(item.name, token)) ||
      (token.movement && !item.name.movement && !isQuantityFirst)
    ) {
      // Unknown words in the middle of a sentence name no movement.
      if (token.movement || !previous || followsQuantity || (isMeasure(previous) && hasQuantity(item)))
        item.name = token;
      isQuantityFirst = followsQuantity;
    } else if (
      token.movement
        ? !isPercentBasis(token, item.tokens)
        : followsQuantity && isQuantityFirst && hasTag(previous, 'count')
    ) {
      isQuantityFirst &&= followsQuantity;
      item = { kind: 'item', tokens: item.tokens.splice(isQuantityFirst ? previousIndex : -1), name: token };
      items.push(item);
    }
  }
  return items;
}
