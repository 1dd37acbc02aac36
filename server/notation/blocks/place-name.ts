import { isFormatObject, isProse } from '../statements/items';
import { hasQuantity, hasStructure, type Item, type Statement } from '../statements/statement';
import { flagTokens, includesTag, isMeasure } from '../tokenizer/token';
import {
  findLastItem,
  hasMovement,
  hasOwnSets,
  isOnPrescriptionLine,
  isSlotEmpty,
  type Block,
} from './block';
import type { BlockList } from './block-list';

type Placement = 'entry' | 'caption' | 'nextCaption' | 'footer' | 'text' | 'doubtfulText';

const MAX_NAME_WORD_COUNT = 5;
const MAX_PUNCTUATED_NAME_WORD_COUNT = 2;

/** Returns whether unknown words cannot be a movement: they read as a sentence, or follow the part's movement. */
function isChatter(item: Item, { entries, slotCount, captions }: Block): boolean {
  const wordCount = item.name?.key.split(' ').length ?? 0;
  const ending = item.name?.line.tokens.at(-1)?.key;
  const isLong = wordCount > (ending === '.' ? MAX_PUNCTUATED_NAME_WORD_COUNT : MAX_NAME_WORD_COUNT);
  const followsCaption =
    entries.length === 0 && slotCount === 0 && captions.at(-1)?.name?.movement !== undefined;
  return isProse(item) || ending === '!' || ending === '?' || isLong || followsCaption;
}

function getFirstPlacement(item: Item, block: Block): Placement {
  const isMovement = item.name?.movement !== undefined || item.tokens.some(isMeasure) || isFormatObject(item);
  const isUnderFormat = hasStructure(block.values) && (isMovement || !isOnPrescriptionLine(block, item));
  return block.slotCount > 0 || isUnderFormat ? 'entry' : 'caption';
}

/** Returns whether the name heads a new part, whose sets or format come next. */
function headsNextPart(lastItem: Item, block: Block, next: Statement | undefined): boolean {
  if (next?.kind === 'item') return !next.name && hasQuantity(next);
  return next?.kind === 'directive' && hasStructure(next.values) && (block.isClosed || hasOwnSets(lastItem));
}

function getPlacement(item: Item, block: Block, next: Statement | undefined): Placement {
  const isKnown = item.name?.movement !== undefined;
  if (!isKnown && isChatter(item, block)) return 'text';
  if (hasMovement(block, item) && item.tokens.some(isMeasure)) return 'footer';
  const lastItem = findLastItem(block);
  if (!lastItem) return getFirstPlacement(item, block);
  if (isSlotEmpty(block)) return 'entry';

  const isInline = isOnPrescriptionLine(block, item);
  if (!isInline && headsNextPart(lastItem, block, next)) return 'nextCaption';
  if (block.isClosed || (!isInline && isProse(item))) return 'text';

  const continuesNameList = !hasQuantity(lastItem) || includesTag(lastItem.tokens, 'scheme');
  if (!isKnown && isInline && !continuesNameList) return 'text';
  if (continuesNameList || block.values.repScheme || block.values.workSec) return 'entry';
  if (isKnown) return hasMovement(block, item) ? 'text' : 'entry';
  // Unknown words on a line of their own between two movements may be a third one.
  return next?.kind === 'item' && next.name && hasQuantity(next) ? 'doubtfulText' : 'text';
}

/** Places a name without a quantity: a caption, a line under a rep scheme or a timer, or a remark. */
export function placeName(list: BlockList, item: Item, next: Statement | undefined): void {
  const placement = getPlacement(item, list.block, next);
  if (placement === 'nextCaption') list.openBlock('paragraph');
  if (placement === 'doubtfulText') flagTokens(item.tokens);

  if (placement === 'entry') list.addEntry(item);
  else if (placement === 'footer') list.block.footers.push(item);
  else if (placement === 'caption' || placement === 'nextCaption') list.block.captions.push(item);
  else list.addText(item);
}
