import { flagTokens, getText, hasTag, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest, createWordTest, isGenitive, isName, isQuantity } from '../tokenizer/token-classes';
import { RECURRENCE_WORDS } from '../vocabulary/cue-words';
import { hasQuantity, type Item } from './statement';

const MAX_MODIFIER_COUNT = 4;
/** Bounds the work per item, which keeps parse time linear. */
const MAX_ITEM_TOKEN_COUNT = 80;

/** Words that can stand between a quantity and its movement, as in "10 reps de" and "20 alternating". */
const isModifier = createTagTest('link unit x alternate implement manner tempo pause bodyweight instruction');
const isProseWord = createTagTest('filler increase team offTopic logistics');
const isRecurrenceWord = createWordTest(RECURRENCE_WORDS);

/** Returns whether `name` is the lift that a percentage refers to, as in "80% de tu clean". */
export function isPercentBasis(name: Token, tokens: readonly Token[]): boolean {
  const nameIndex = tokens.lastIndexOf(name);
  // In "80% of 1RM clean", the percent token holds the link word.
  const previous = tokens.slice(Math.max(0, nameIndex - 1), nameIndex);
  if (hasTag(previous[0], 'percent')) return /rm$/i.test(getText(previous)) && !tokens.some(isQuantity);
  const linkIndex = hasTag(tokens[nameIndex - 1], 'filler') ? nameIndex - 2 : nameIndex - 1;
  return linkIndex > 0 && hasTag(tokens[linkIndex], 'link') && hasTag(tokens[linkIndex - 1], 'percent');
}

/** Returns whether the item is part of a sentence rather than a line of a board. */
export const isProse = ({ tokens }: Item) => tokens.some(isProseWord);

/** Returns whether the item is what a format is "of", as in "3 rounds of Cindy". */
export const isFormatObject = ({ tokens }: Item) => tokens.length === 2 && isGenitive(tokens[0]);

export function followsSymbol({ tokens: [first] }: Pick<Item, 'tokens'>, symbol: '+' | '/'): boolean {
  return first?.line.text.slice(Math.max(0, first.start - 2), first.start).includes(symbol) ?? false;
}

/** Adds `tokens` to `item`, or flags them when the item is full. */
export function extendItem(item: Item, tokens: readonly Token[]): void {
  if (item.tokens.length + tokens.length > MAX_ITEM_TOKEN_COUNT) flagTokens(tokens);
  else item.tokens.push(...tokens);
}

/** Returns whether `token` becomes the name of `item`; `previous` is the token before it and its modifiers. */
function namesItem(token: Token, previous: Token | undefined, item: Item, isQuantityFirst: boolean): boolean {
  const { name } = item;
  // Unknown words in the middle of a sentence name no movement.
  if (!name)
    return (
      !previous ||
      token.tag === 'movement' ||
      hasTag(previous, 'sets', 'pair', 'timePair', 'max') ||
      (isMeasure(previous) && hasQuantity(item)) ||
      (previous.tag === 'load' && previous.start === 0)
    );
  if (!token.movement) return false;
  if (!name.movement) return name.tag === 'implement' || !isQuantityFirst;
  // "sprint on the bike"
  return name.key.startsWith('sprint') && token.movement.category === 'cardio' && !isQuantity(previous);
}

/** Splits a clause into one item per movement. */
export function splitItems(tokens: readonly Token[]): Item[] {
  let item: Item = { kind: 'item', tokens: [], name: undefined };
  const items = [item];
  let isQuantityFirst = false;

  for (const token of tokens) {
    extendItem(item, [token]);
    if (item.tokens.at(-1) !== token) break;
    if (!isName(token) && token.tag !== 'implement') continue;
    const minIndex = item.tokens.length - 2 - MAX_MODIFIER_COUNT;
    const previousIndex = item.tokens.findLastIndex(
      (other, index) => index <= minIndex || (other !== token && !isModifier(other)),
    );
    const previous = item.tokens[previousIndex];
    // "20 m de trineo" names a movement by its implement.
    const canName = isName(token) || (!item.name && hasTag(previous, 'distance', 'time'));
    if (!canName || isRecurrenceWord(previous)) continue;

    const followsQuantity =
      isQuantity(previous) || hasTag(previous, 'sets') || (hasTag(previous, 'pair') && !item.name);
    if (namesItem(token, previous, item, isQuantityFirst)) {
      item.name = token;
      isQuantityFirst = followsQuantity;
    } else if (
      token.movement ? !isPercentBasis(token, item.tokens) : isQuantityFirst && hasTag(previous, 'count')
    ) {
      isQuantityFirst &&= followsQuantity;
      item = { kind: 'item', tokens: item.tokens.splice(isQuantityFirst ? previousIndex : -1), name: token };
      items.push(item);
    }
  }
  return items;
}
