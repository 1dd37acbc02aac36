import { hasTag, includesTag, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest, createWordTest } from '../tokenizer/token-classes';
import { WHOLE_PART_WORDS } from '../vocabulary/cue-words';
import { extendItem, isPercentBasis } from './items';
import { extractDirectives, type LineContext } from './part-values';
import { hasQuantity, type Item, type Statement } from './statement';

export type LineState = LineContext & { statements: Statement[] };

const isWholePartWord = createWordTest(WHOLE_PART_WORDS);
const isItemDetail = createTagTest('gender manner pace alternate load');

const hasMeasure = ({ tokens }: Item) => tokens.some((token) => isMeasure(token) || token.tag === 'max');

/** Reads "4 sets of 6" like "4x6": the count belongs to the movement, not to a circuit. */
function attachSetCount(item: Item, statements: Statement[]): void {
  const previous = statements.at(-1);
  const count = previous?.kind === 'directive' ? previous.tokens.at(-1) : undefined;
  if (count?.tag !== 'roundCount' || !hasQuantity(item)) return;
  if (includesTag(item.tokens, 'sets', 'scheme', 'during', 'open')) return;
  statements.pop();
  count.tag = 'sets';
  item.tokens.unshift(count);
}

/** Returns whether `previous` is the label of a load ("barbell: 60 kg") or the quantity of a name ("10 - burpees"). */
function isPrefix(previous: Statement, item: Item): boolean {
  if (!item.name) return previous.kind === 'text' && includesTag(previous.tokens, 'implement');
  const isQuantityAlone = previous.kind === 'item' && !previous.name && !hasQuantity(item);
  return isQuantityAlone && (item.name.movement !== undefined || previous.tokens.length === 1);
}

function pushItem(item: Item, statements: Statement[]): void {
  const offset = statements.at(-1)?.kind === 'note' ? -2 : -1;
  const previous = statements.at(offset);
  if (previous && isPrefix(previous, item)) {
    statements.splice(offset, 1);
    item.tokens.unshift(...previous.tokens);
  }
  statements.push(item);
}

/** Returns whether `item` is an alternative ("12 cal bike/ski") or a description ("@Rx: 1 disco de 45 lb"). */
function continuesItem(lastItem: Item, separator: Token, item: Item): boolean {
  if (separator.tag === 'colon')
    return !item.name?.movement && hasTag(lastItem.tokens.at(-1), 'gender', 'rx');
  const isBareAlternative = separator.tag === 'slash' && !hasMeasure(item);
  const isTimedCardio =
    lastItem.name?.movement?.category === 'cardio' && includesTag(lastItem.tokens, 'time');
  return (
    isBareAlternative &&
    (isTimedCardio || includesTag(lastItem.tokens, 'calories', 'count', 'distance', 'max', 'unit'))
  );
}

/** Adds a clause without a movement to the line's last one, as in "10 thrusters, 95 lb", or else on its own. */
function linkUnnamedItem(item: Item, { lastItem, statements }: LineState): void {
  const { tokens } = item;
  const isText = !hasMeasure(item) || (includesTag(tokens, 'name') && !includesTag(tokens, 'percent'));
  if (lastItem && (!isText || tokens.some(isItemDetail))) extendItem(lastItem, tokens);
  else if (!isText) pushItem(item, statements);
  else if (tokens.some(({ tag }) => tag !== 'ellipsis')) statements.push({ kind: 'text', tokens });
}

/** Adds `item`, whose clause follows `separator`, to the statements of its line. */
export function linkItem(item: Item, separator: Token | undefined, state: LineState): void {
  const { tokens, name } = item;
  const startsSentence = hasTag(separator, 'stop') && state.lastItem && hasQuantity(state.lastItem);
  const completesGenderPair =
    hasTag(tokens[0], 'gender') && includesTag(state.lastItem?.tokens ?? [], 'gender');
  if ((startsSentence && !completesGenderPair) || (!name && tokens.some(isWholePartWord))) {
    state.lastItem = undefined;
  }
  if (!separator && (!name || isPercentBasis(name, tokens))) attachSetCount(item, state.statements);
  state.statements.push(...extractDirectives(item, state));

  if (!name) {
    linkUnnamedItem(item, state);
  } else if (state.lastItem && separator && continuesItem(state.lastItem, separator, item)) {
    extendItem(state.lastItem, [separator, ...tokens]);
  } else {
    pushItem(item, state.statements);
    state.lastItem = name.movement || hasMeasure(item) || !includesTag(tokens, 'filler') ? item : undefined;
  }
}
