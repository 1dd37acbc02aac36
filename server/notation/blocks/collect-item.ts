import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import { extendItem, followsSymbol, isPercentBasis, isProse } from '../statements/items';
import { getSourceLine, hasQuantity, hasStructure, type Item, type Statement } from '../statements/statement';
import { flagTokens, includesTag, isMeasure } from '../tokenizer/token';
import { isPracticeWord } from '../tokenizer/token-classes';
import { findImplement } from '../vocabulary/implements';
import {
  findLastItem,
  includesMovement,
  hasOwnSets,
  isOnPrescriptionLine,
  type Block,
  type Entry,
} from './block';
import type { BlockList } from './block-list';
import { collectMeasures } from './collect-measures';
import { collectName } from './collect-name';

/** Returns whether the item is prose about an unknown thing, or about a line that the block already has. */
function isMention(item: Item, block: Block): boolean {
  const isInSentence = isProse(item) && !isMeasure(item.tokens[0]) && !isOnPrescriptionLine(block, item);
  const isParenthetical =
    /^\([^()]*\)$/.test(getSourceLine(item)?.text ?? '') && !isOnPrescriptionLine(block, item);
  // A death by is followed by its explanation: "1 burpee, then 2 burpees".
  if (includesMovement(block, item))
    return block.hints.has('deathBy') || isParenthetical || (isInSentence && !hasOwnSets(item));
  const followsPart = block.isClosed && item.tokens[0] === item.name;
  return (isInSentence || followsPart) && !item.name?.movement && !hasOwnSets(item);
}

/** Returns whether the item gives more sets of the block's only lift. */
function continuesSets(item: Item, block: Block): boolean {
  const isOnlyLift =
    block.entries.length === 1 && includesMovement(block, item) && findImplement(item.name?.movement);
  return Boolean(isOnlyLift) && !hasStructure(block.values) && includesTag(item.tokens, 'percent', 'sets');
}

/** In a list with one movement per line, "3 rope climbs / 12 pull-ups" probably offers a substitute. */
function isSlashAlternative(item: Item, { entries, slotCount }: Block, next: Statement | undefined): boolean {
  if (slotCount > 0 || !followsSymbol(item, '/')) return false;
  const precedesPlainLine =
    next?.kind === 'item' && next.name?.movement && !includesTag(next.name.line.tokens, 'slash');
  if (entries.length < 2 && !precedesPlainLine) return false;
  const lines = entries.map(getSourceLine);
  return (
    lines.at(-1) === getSourceLine(item) && new Set(lines).size === lines.length && !entries[0]?.lineType
  );
}

/** Inside one minute, "40 double unders / 80 singles" can mean both movements or either one. */
function sharesSlotAfterSlash(item: Item & Entry, lastItem: Entry): boolean {
  return item.slotIndex !== undefined && item.slotIndex === lastItem.slotIndex && followsSymbol(item, '/');
}

/** A movement with sets of its own is a part, unless it is in a superset, in a slot, or cardio in a circuit. */
function startsNewBlock(item: Item, lastItem: Item, { hints, values, isClosed, slotCount }: Block): boolean {
  if (hints.has('superset') && !isClosed) return false;
  if (isClosed && (slotCount > 0 || item.tokens.some(isPracticeWord))) return true;
  if (hasOwnSets(item)) {
    const fitsInCircuit = slotCount > 0 || item.name?.movement?.category === 'cardio';
    return isClosed || !hasStructure(values) || hasOwnSets(lastItem) || !fitsInCircuit;
  }
  const extendsSet = followsSymbol(item, '+') && !includesTag(item.tokens, 'scheme');
  return hasOwnSets(lastItem) && !hasStructure(values) && !extendsSet;
}

/** Inner rounds that list their movements on their own line ("2 rounds: 10 dips, 10 rows") end with that line. */
function endsInlineRounds(item: Item, { boundary, values, directives, entries }: Block): boolean {
  if (boundary === 'heading' || values.format || !values.rounds || entries.length < 2) return false;
  const line = getSourceLine(directives[0]);
  return line !== getSourceLine(item) && entries.every((entry) => getSourceLine(entry) === line);
}

export function collectItem(list: BlockList, item: Item, next: Statement | undefined): void {
  const { block } = list;
  const { name, tokens } = item;
  if (block.entries.length + block.captions.length >= WORKOUT_LIMITS.lineCount) return flagTokens(tokens);
  const lastItem = findLastItem(block);
  const lastCaption = block.captions.at(-1);
  if (!name || ((lastItem ?? lastCaption) && isPercentBasis(name, tokens)))
    return collectMeasures(list, item, next);
  if (!hasQuantity(item)) return collectName(list, item, next);

  if (isMention(item, block)) {
    list.addText(item);
  } else if (lastItem && isSlashAlternative(item, block, next)) {
    (lastItem.comments ??= []).push(tokens);
    flagTokens(tokens);
  } else if (lastItem && continuesSets(item, block)) {
    extendItem(
      lastItem,
      tokens.filter((token) => token !== name),
    );
  } else {
    if (lastItem && startsNewBlock(item, lastItem, block)) list.openBlock('paragraph');
    else if (endsInlineRounds(item, block)) list.openBlock('transition');
    // "Power clean + jerk 5x1"
    else if (!lastItem && followsSymbol(item, '+') && getSourceLine(lastCaption) === name.line)
      list.promoteCaptions();
    list.addEntry(item);
    if (lastItem && sharesSlotAfterSlash(item, lastItem)) flagTokens(tokens);
  }
}
