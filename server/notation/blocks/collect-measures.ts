import { findMovement } from '@/lib/movements/catalog';

import { extendItem } from '../statements/items';
import { getSourceLine, hasQuantity, type Item, type Statement } from '../statements/statement';
import { createToken, flagTokens, hasTag, includesTag, type Token } from '../tokenizer/token';
import { findLastItem } from './block';
import type { BlockList } from './block-list';

/** Reads a distance without a movement, such as "8 x 400 m", as a run for the athlete to confirm. */
function collectUnattachedMeasures(list: BlockList, item: Item): void {
  const { tokens } = item;
  const distance = tokens[hasTag(tokens[0], 'sets') ? 1 : 0];
  if (distance?.tag !== 'distance') return list.addText(item);
  const name = createToken('movement', '', distance.line, distance.start, distance.end);
  name.movement = findMovement('run');
  flagTokens(tokens);
  list.addEntry({ kind: 'item', name, tokens: [...tokens, name] });
}

/** Returns the name of the previous block's only lift, when the current block opens with more sets of it. */
function findContinuedLift({ block, blocks }: BlockList): Token | undefined {
  const [item, ...otherItems] = blocks.at(-2)?.entries.filter((entry) => entry.kind === 'item') ?? [];
  return block.boundary === 'none' && block.hints.has('sets') && otherItems.length === 0
    ? item?.name
    : undefined;
}

/** Collects measures without a movement: a load footer, or sets such as "5x3 @ 80%" for the movement beside them. */
export function collectMeasures(list: BlockList, item: Item, next: Statement | undefined): void {
  const { block } = list;
  const hasEntries = block.entries.length > 0;
  const hasMovementAbove = hasEntries ? !block.isClosed : block.captions.some(({ name }) => name?.movement);
  if (!hasQuantity(item) || hasTag(getSourceLine(item)?.tokens[0], 'gender', 'rx')) {
    block.footers.push(item);
    block.isClosed ||= hasEntries;
  } else if (!hasMovementAbove && next?.kind === 'item' && next.name?.movement && !hasQuantity(next)) {
    next.tokens.unshift(...item.tokens);
  } else {
    const addsSets = includesTag(item.tokens, 'sets', 'percent', 'load');
    if (!hasEntries && (addsSets || hasMovementAbove)) list.promoteCaptions();
    const previousBlock = block.boundary === 'transition' ? list.blocks.at(-2) : undefined;
    const target = findLastItem(block) ?? (previousBlock && findLastItem(previousBlock));
    const liftName = findContinuedLift(list);
    if (target && (addsSets || !hasQuantity(target))) extendItem(target, item.tokens);
    else if (addsSets && liftName)
      list.addEntry({ kind: 'item', name: liftName, tokens: [...item.tokens, liftName] });
    else collectUnattachedMeasures(list, item);
  }
}
