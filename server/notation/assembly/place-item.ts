import { findMovement } from '@/lib/movements/catalog';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import { isFormatObject, isPercentBasis, isProse } from '../statements/items';
import { getSourceLine, hasQuantity, hasStructure, type Item, type Statement } from '../statements/statement';
import {
  consumeTokens,
  createToken,
  flagTokens,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
} from '../tokenizer/token';
import { hasOwnSets, type Block } from './block';
import type { BlockList } from './block-list';
import { findImplement } from './loads';

const MAX_UNKNOWN_NAME_WORD_COUNT = 5;

const findLastItem = ({ entries }: Block) => entries.findLast((entry) => entry.kind === 'item');

function hasMovement({ entries }: Block, { name }: Item): boolean {
  return entries.some(
    (entry) => entry.kind === 'item' && name?.movement && entry.name?.movement === name.movement,
  );
}

/** Returns whether the item shares its line with a directive or with another line of the block. */
function isOnPrescriptionLine({ directives, entries }: Block, item: Item): boolean {
  return [directives.at(-1), entries.at(-1)].some(
    (statement) => getSourceLine(statement) === getSourceLine(item),
  );
}

function isSentence(item: Item): boolean {
  const wordCount = item.name?.key.split(' ').length ?? 0;
  const ending = item.name?.line.tokens.at(-1)?.key;
  return isProse(item) || ending === '!' || wordCount > (ending === '.' ? 2 : MAX_UNKNOWN_NAME_WORD_COUNT);
}

const addText = (block: Block, { tokens }: Item) => void block.notes.push({ kind: 'text', tokens });

/** Reads a distance without a movement, such as "8 x 400 m", as a run for the athlete to confirm. */
function placeImpliedRun(list: BlockList, { tokens }: Item): boolean {
  const distance = tokens[hasTag(tokens[0], 'sets') ? 1 : 0];
  if (distance?.tag !== 'distance') return false;
  const name = {
    ...createToken('movement', '', distance.line, distance.start, distance.end),
    movement: findMovement('run'),
  };
  flagTokens(tokens);
  list.addEntry({ kind: 'item', name, tokens: [...tokens, name] });
  return true;
}

/** Adds measures without a movement, such as "5x3 @ 80%", to the movement above them. */
function placeMeasures(list: BlockList, item: Item, next: Statement | undefined): void {
  if (!hasQuantity(item) || hasTag(getSourceLine(item)?.tokens[0], 'gender', 'rx')) {
    list.block.footers.push(item);
    list.block.isClosed ||= list.block.entries.length > 0;
    return;
  }
  const addsSets = includesTag(item.tokens, 'sets', 'percent', 'load');
  const { entries, captions, isClosed } = list.block;
  const hasMovementAbove = entries.length > 0 ? !isClosed : captions.some(({ name }) => name?.movement);
  // "5x5 @ 80%" above "Back squat".
  if (!hasMovementAbove && next?.kind === 'item' && next.name?.movement && !hasQuantity(next)) {
    return void next.tokens.unshift(...item.tokens);
  }
  if (entries.length === 0 && (addsSets || hasMovementAbove)) list.promoteCaptions();
  const previousBlock = list.block.boundary === 'transition' ? list.blocks.at(-2) : undefined;
  const target = findLastItem(list.block) ?? (previousBlock && findLastItem(previousBlock));
  if (target && (addsSets || !hasQuantity(target))) target.tokens.push(...item.tokens);
  else if (!placeImpliedRun(list, item)) addText(list.block, item);
}

/** Places a name without a quantity: a caption, a line under a rep scheme or a timer, or a remark. */
function placeName(list: BlockList, item: Item, next: Statement | undefined): void {
  const { block } = list;
  const { entries, values, slotCount } = block;
  const { name, tokens } = item;
  const hasMeasure = tokens.some(isMeasure);
  const followsCaption =
    entries.length === 0 && slotCount === 0 && block.captions.some((caption) => caption.name?.movement);
  if (!name?.movement && (isSentence(item) || followsCaption)) return addText(block, item);
  if (hasMovement(block, item) && hasMeasure) return void block.footers.push(item);

  const lastItem = findLastItem(block);
  if (!lastItem) {
    const isLine =
      slotCount > 0 ||
      (hasStructure(values) &&
        (name?.movement || hasMeasure || isFormatObject(item) || !isOnPrescriptionLine(block, item)));
    return isLine ? list.addEntry(item) : void block.captions.push(item);
  }
  const isFirstInSlot = slotCount > 0 && entries.at(-1)?.slotIndex !== slotCount - 1;
  const precedesSets = next?.kind === 'item' && !next.name && hasQuantity(next);
  const precedesStructure = next?.kind === 'directive' && hasStructure(next.values);
  const followsPart = block.isClosed || hasOwnSets(lastItem);
  if (
    !isFirstInSlot &&
    !isOnPrescriptionLine(block, item) &&
    (precedesSets || (followsPart && precedesStructure))
  ) {
    list.openBlock('paragraph');
    return void list.block.captions.push(item);
  }
  const takesNames =
    Boolean(values.repScheme ?? values.workSec) ||
    !hasQuantity(lastItem) ||
    includesTag(lastItem.tokens, 'scheme');
  const isRemark =
    block.isClosed ||
    (isProse(item) && !isOnPrescriptionLine(block, item)) ||
    (hasMovement(block, item) && !takesNames);
  const isUnknownAside =
    !name?.movement &&
    isOnPrescriptionLine(block, item) &&
    hasQuantity(lastItem) &&
    !includesTag(lastItem.tokens, 'scheme');
  if (isFirstInSlot || (!isRemark && !isUnknownAside && (name?.movement || takesNames)))
    return list.addEntry(item);
  // Unknown words on a line of their own between two movements may be a third one.
  if (!isRemark && !isUnknownAside && next?.kind === 'item' && next.name && hasQuantity(next))
    flagTokens(tokens);
  addText(block, item);
}

/** Returns whether the item is a heading with a time budget, such as "back squat 15 min". */
function isTimedCaption({ tokens, name }: Item, block: Block, next: Statement | undefined): boolean {
  const [first, second, ...others] = tokens.filter((token) => !hasTag(token, 'open', 'close'));
  const startsParagraph = block.isClosed || (block.entries.length === 0 && !hasStructure(block.values));
  const precedesPrescription =
    next?.kind === 'directive'
      ? next.hint === 'sets' || next.hint === 'superset' || next.values.format !== undefined
      : includesTag(next?.tokens ?? [], 'find', 'sets', 'repMax');
  return (
    startsParagraph &&
    precedesPrescription &&
    first === name &&
    others.length === 0 &&
    hasTag(second, 'time') &&
    name?.movement?.category !== 'cardio' &&
    getSourceLine(next) !== name?.line
  );
}

const isJoinedByPlus = ({ tokens: [first] }: Item) =>
  first?.line.text.slice(Math.max(0, first.start - 2), first.start).includes('+');

function startsNewBlock(block: Block, item: Item): boolean {
  const lastItem = findLastItem(block);
  if (!lastItem || (block.hints.has('superset') && !block.isClosed)) return false;
  if (!hasOwnSets(item))
    return (
      hasOwnSets(lastItem) &&
      !hasStructure(block.values) &&
      (!isJoinedByPlus(item) || includesTag(item.tokens, 'scheme'))
    );
  return (
    block.isClosed ||
    !hasStructure(block.values) ||
    hasOwnSets(lastItem) ||
    (item.name?.movement?.category !== 'cardio' && block.slotCount === 0)
  );
}

/** Inner rounds that list their movements on their own line ("2 rounds: 10 dips, 10 rows") end with that line. */
function endsInlineRounds({ boundary, values, directives, entries }: Block, item: Item): boolean {
  const line = getSourceLine(directives[0]);
  const isInline = entries.length > 1 && entries.every((entry) => getSourceLine(entry) === line);
  return (
    isInline &&
    line !== getSourceLine(item) &&
    boundary !== 'heading' &&
    !values.format &&
    values.rounds !== undefined
  );
}

export function placeItem(list: BlockList, item: Item, next: Statement | undefined): void {
  const { block } = list;
  const { name, tokens } = item;
  if (block.entries.length >= WORKOUT_LIMITS.lineCount) return flagTokens(tokens);
  const lastItem = findLastItem(block);
  const isReference = name && isPercentBasis(name, tokens) && (lastItem ?? block.captions.at(-1));
  if (!name || isReference) return placeMeasures(list, item, next);
  if (!hasQuantity(item)) return placeName(list, item, next);

  if (isTimedCaption(item, block, next)) {
    const section = {
      label: name.line.text,
      role: 'strength',
      durationSec: getValue(tokens.find(isMeasure)),
    } as const;
    list.openBlock('heading', section);
    consumeTokens(tokens);
    return void list.block.captions.push({ ...item, tokens: [name] });
  }
  const isRemark =
    isProse(item) && !hasOwnSets(item) && !isOnPrescriptionLine(block, item) && !isMeasure(tokens[0] ?? name);
  if (isRemark && (!name.movement || hasMovement(block, item))) return addText(block, item);
  if (block.hints.has('deathBy') && hasMovement(block, item))
    return void block.notes.push({ kind: 'note', tokens });

  const continuesSets =
    name.movement &&
    lastItem?.name?.movement === name.movement &&
    findImplement(name.movement) &&
    block.entries.length === 1 &&
    !hasStructure(block.values) &&
    includesTag(tokens, 'percent', 'sets');
  if (continuesSets) return void lastItem.tokens.push(...tokens.filter((token) => token !== name));
  if (startsNewBlock(block, item)) list.openBlock('paragraph');
  else if (endsInlineRounds(block, item)) list.openBlock('transition');
  else if (!lastItem && isJoinedByPlus(item) && getSourceLine(block.captions.at(-1)) === name.line)
    list.promoteCaptions();
  list.addEntry(item);
}
