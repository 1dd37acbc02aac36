import { TABATA_DEFAULTS } from '@/lib/workout/timing-defaults';

import { isProse } from '../statements/items';
import { getSourceLine, hasQuantity, hasStructure, type Directive } from '../statements/statement';
import { flagTokens, hasTag, includesTag } from '../tokenizer/token';
import { createWordTest } from '../tokenizer/token-classes';
import { DISTRIBUTIVE_WORDS, REPETITION_WORDS } from '../vocabulary/cue-words';
import { applyDirective, hasOwnSets, listValueNames, type Block } from './block';

const MIN_REST_BETWEEN_TABATAS_SEC = 30;

const isRepetitionWord = createWordTest(REPETITION_WORDS);
const isDistributiveWord = createWordTest(DISTRIBUTIVE_WORDS);

/** Turns the movements that are named above their format, as in "Burpees / Sit-ups / 21-15-9", into entries. */
function promoteCaptions(block: Block): void {
  const { entries, values, captions } = block;
  if (
    entries.length > 0 ||
    !(hasStructure(values) || captions.some(({ tokens }) => includesTag(tokens, 'find')))
  )
    return;
  block.entries = captions.splice(captions.findIndex(({ name }) => name?.movement));
}

function hasPrescription({ entries, values, section }: Block): boolean {
  const isIntroduced = hasStructure(values) || section.label !== '';
  return entries.some(
    (entry) => entry.kind === 'item' && (isIntroduced || entry.name?.movement || hasOwnSets(entry)),
  );
}

/** Returns whether a format or rounds that stand apart from the lines of `target` can describe them. */
function isApplicableDirective(directive: Directive, { values: { format } }: Block): boolean {
  const { values, tokens, hint } = directive;
  if (values.format) return !format || format === 'forTime' || format === values.format;
  // Rounds that are mentioned below an AMRAP are a target or a score, unless they are written as "x3" or as sets.
  const mayBeTarget = format === 'amrap' && hasTag(tokens[0], 'roundCount') && hint !== 'sets';
  return !mayBeTarget || Boolean(getSourceLine(directive)?.tokens.some(isRepetitionWord));
}

/** Gives the directives, footers and notes of a block to the adjacent block `target`. */
function mergeBlockSettings(target: Block, { boundary, directives, footers, notes }: Block): void {
  const lacksStructure = !hasStructure(target.values) && !hasOwnSets(target.entries[0]);
  const isContinuation = boundary === 'none' || (boundary === 'paragraph' && lacksStructure);
  for (const directive of directives) {
    if (!hasStructure(directive.values) || (isContinuation && isApplicableDirective(directive, target)))
      applyDirective(target, directive);
  }
  target.footers.push(...footers);
  target.notes.push(...notes);
}

/** Gives each movement its own Tabata when the text speaks of several, or rests between them. */
function splitTabatas(block: Block): Block[] {
  const { values, entries, directives } = block;
  if (values.format !== 'tabata' || (values.rounds && values.rounds !== TABATA_DEFAULTS.rounds))
    return [block];
  const rests = entries.filter(
    (entry) => entry.kind === 'rest' && (entry.durationSec ?? 0) >= MIN_REST_BETWEEN_TABATAS_SEC,
  );
  if (rests.length === 0 && !getSourceLine(directives.at(-1))?.tokens.some(isDistributiveWord))
    return [block];
  const notes = [...block.notes, ...rests.map(({ tokens }) => ({ kind: 'note' as const, tokens }))];
  return entries
    .filter((entry) => entry.kind === 'item')
    .map((item, index) => ({
      ...block,
      values: { ...values },
      entries: [item],
      slotCount: 0,
      notes: index === 0 ? notes : [],
    }));
}

/** Returns whether `block` is an AMRAP without a duration, which takes the time that `previousBlock` leaves. */
function isRemainingTimeAmrap({ values, boundary, entries }: Block, previousBlock: Block): boolean {
  const { format, totalSec, rounds, repScheme } = previousBlock.values;
  const isUntimedAmrap =
    values.format === 'amrap' && listValueNames(values).length === 1 && entries.length > 0;
  const hasClock =
    totalSec !== undefined &&
    !repScheme &&
    (format ? format === 'amrap' && previousBlock.entries.length === 1 : !rounds);
  return isUntimedAmrap && hasClock && (boundary === 'none' || boundary === 'transition');
}

const listMovementKeys = ({ entries }: Block) =>
  entries.flatMap((entry) => (entry.kind === 'item' ? (entry.name?.movement?.id ?? entry.name?.key) : []));

/** Returns whether `block` only names the movements that `nextBlock` prescribes, as in "Clean + jerk 8x3". */
function isSummary(block: Block, nextBlock: Block): boolean {
  const { format, repScheme, workSec } = block.values;
  if (nextBlock.boundary !== 'none' || repScheme || workSec || (format && nextBlock.values.format))
    return false;
  return (
    block.boundary !== 'none' &&
    new Set(block.entries.map(getSourceLine)).size === 1 &&
    block.entries.some((entry) => entry.kind === 'item' && !hasQuantity(entry)) &&
    String(listMovementKeys(block)) === String(listMovementKeys(nextBlock))
  );
}

/** Returns the blocks that have lines, and each AMRAP whose lines are in the blocks below it. */
export function resolveBlocks(blocks: readonly Block[]): Block[] {
  const resolvedBlocks: Block[] = [];
  blocks.forEach((block, index) => {
    promoteCaptions(block);

    const nextBlock = blocks[index + 1];
    const previousBlock = resolvedBlocks.at(-1);
    if (previousBlock && isRemainingTimeAmrap(block, previousBlock)) {
      for (const entry of previousBlock.entries) entry.lineType = 'buyIn';
      previousBlock.entries.push(...block.entries);
      return mergeBlockSettings(previousBlock, { ...block, boundary: 'none' });
    }
    if (nextBlock && isSummary(block, nextBlock)) {
      nextBlock.boundary = block.boundary;
      nextBlock.notes.push(...block.entries.map(({ tokens }) => ({ kind: 'note' as const, tokens })));
      return mergeBlockSettings(nextBlock, { ...block, boundary: 'none' });
    }
    const isParent =
      block.values.format === 'amrap' && nextBlock?.boundary === 'none' && hasPrescription(nextBlock);
    if (isParent || hasPrescription(block)) {
      resolvedBlocks.push(...splitTabatas(block));
      return;
    }
    // A movement or a level without a prescription may be a part that the text leaves open.
    for (const caption of block.captions) {
      if (caption.name?.movement && !isProse(caption)) flagTokens(caption.tokens);
    }
    flagTokens(block.section.line?.tokens.filter(({ tag }) => tag === 'selectedLevel') ?? []);
    const target = resolvedBlocks.at(-1) ?? nextBlock;
    if (target) mergeBlockSettings(target, block);
  });
  return resolvedBlocks;
}
