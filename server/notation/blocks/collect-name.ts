import { isFormatObject, isProse } from '../statements/items';
import { hasQuantity, hasStructure, type Item, type Statement } from '../statements/statement';
import { flagTokens, includesTag, isMeasure } from '../tokenizer/token';
import {
  findLastItem,
  includesMovement,
  hasOwnSets,
  isOnPrescriptionLine,
  isSlotEmpty,
  type Block,
} from './block';
import type { BlockList } from './block-list';

type NameRole = 'entry' | 'caption' | 'nextCaption' | 'footer' | 'text' | 'ambiguousText';

const MAX_NAME_WORD_COUNT = 5;
const MAX_PUNCTUATED_NAME_WORD_COUNT = 2;

/** Returns whether unknown words cannot be a movement: they read as a sentence, or follow the part's movement. */
function isProseName(item: Item, { entries, slotCount, captions }: Block): boolean {
  const wordCount = item.name?.key.split(' ').length ?? 0;
  const ending = item.name?.line.tokens.at(-1)?.key;
  const isLong = wordCount > (ending === '.' ? MAX_PUNCTUATED_NAME_WORD_COUNT : MAX_NAME_WORD_COUNT);
  const followsCaption =
    entries.length === 0 && slotCount === 0 && captions.at(-1)?.name?.movement !== undefined;
  return isProse(item) || ending === '!' || ending === '?' || isLong || followsCaption;
}

function getFirstNameRole(item: Item, block: Block): NameRole {
  const followsColon = item.name?.tag === 'name' && item.name.line.text.endsWith(': ', item.name.start);
  const isMovement =
    item.name?.movement !== undefined ||
    followsColon ||
    (block.values.format === 'tabata' && item.name?.tag === 'name') ||
    item.tokens.some(isMeasure) ||
    isFormatObject(item);
  const isUnderFormat = hasStructure(block.values) && (isMovement || !isOnPrescriptionLine(block, item));
  return block.slotCount > 0 || isUnderFormat ? 'entry' : 'caption';
}

/** Returns whether the name heads a new part, whose sets or format come next. */
function isNextPartCaption(lastItem: Item, block: Block, next: Statement | undefined): boolean {
  if (next?.kind === 'item') return !next.name && hasQuantity(next);
  return next?.kind === 'directive' && hasStructure(next.values) && (block.isClosed || hasOwnSets(lastItem));
}

function getNameRole(item: Item, block: Block, next: Statement | undefined): NameRole {
  const isKnown = item.name?.movement !== undefined;
  if (!isKnown && isProseName(item, block)) return 'text';
  if (includesMovement(block, item) && item.tokens.some(isMeasure)) return 'footer';
  const lastItem = findLastItem(block);
  if (!lastItem) return getFirstNameRole(item, block);
  if (isSlotEmpty(block)) return 'entry';

  const isInline = isOnPrescriptionLine(block, item);
  if (!isInline && isNextPartCaption(lastItem, block, next)) return 'nextCaption';
  if (block.isClosed || (!isInline && isProse(item))) return 'text';

  const continuesNameList = !hasQuantity(lastItem) || includesTag(lastItem.tokens, 'scheme');
  if (!isKnown && isInline && !continuesNameList) return 'text';
  if (continuesNameList || block.values.repScheme || block.values.workSec) return 'entry';
  if (isKnown) return includesMovement(block, item) ? 'text' : 'entry';
  // Unknown words on a line of their own between two movements may be a third one.
  return next?.kind === 'item' && next.name && hasQuantity(next) ? 'ambiguousText' : 'text';
}

/** Collects a name without a quantity: a caption, a line under a rep scheme or a timer, or a remark. */
export function collectName(list: BlockList, item: Item, next: Statement | undefined): void {
  const role = getNameRole(item, list.block, next);
  if (role === 'nextCaption') list.openBlock('paragraph');
  if (role === 'ambiguousText') flagTokens(item.tokens);

  if (role === 'entry') list.addEntry(item);
  else if (role === 'footer') list.block.footers.push(item);
  else if (role === 'caption' || role === 'nextCaption') list.block.captions.push(item);
  else list.addText(item);
}
