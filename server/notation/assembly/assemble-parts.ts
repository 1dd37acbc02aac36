import { WORKOUT_LIMITS, type PartDraft } from '@/lib/workout/schema';

import { isProse } from '../statements/items';
import { getSourceLine, hasStructure } from '../statements/statement';
import { flagTokens, includesTag } from '../tokenizer/token';
import { applyDirective, hasOwnSets, type Block } from './block';
import { buildBlockLines } from './block-lines';
import { buildPart, isRepeated, type BuiltBlock } from './build-part';
import { applyFooters } from './footers';
import { inferFormat } from './infer-format';
import { findNamedImplement } from './loads';

const MIN_REST_BETWEEN_TABATAS_SEC = 30;

/** Turns the movements that are named above their format, as in "Burpees / Sit-ups / 21-15-9", into entries. */
function promoteCaptions(block: Block): void {
  const hasPrescription =
    hasStructure(block.values) || block.captions.some(({ tokens }) => includesTag(tokens, 'find'));
  if (block.entries.length > 0 || !hasPrescription) return;
  const firstIndex = block.captions.findIndex(({ name }) => name?.movement);
  block.entries = block.captions.splice(firstIndex, WORKOUT_LIMITS.lineCount);
}

/** Gives the directives, footers and notes of `source`, which has no lines, to a neighbouring block. */
function absorbBlock(target: Block, source: Block): void {
  const isContinuation =
    source.boundary === 'none' ||
    (source.boundary === 'paragraph' && !hasStructure(target.values) && !hasOwnSets(target.entries[0]));
  for (const directive of source.directives) {
    const { values, tokens, hint } = directive;
    // Rounds that are mentioned below an AMRAP are a target or a score, unless they are written as "x3" or as sets.
    const isTarget =
      target.values.format === 'amrap' &&
      tokens[0]?.tag === 'roundCount' &&
      hint !== 'sets' &&
      !/repe|repi/i.test(tokens[0].line.text);
    const changesFormat =
      target.values.format &&
      target.values.format !== 'forTime' &&
      values.format &&
      values.format !== target.values.format;
    if (!hasStructure(values) || (isContinuation && !isTarget && !changesFormat))
      applyDirective(target, directive);
  }
  target.footers.push(...source.footers);
  target.notes.push(...source.notes);
}

/** Returns the blocks that have lines, and the empty ones that give their format to the blocks below them. */
function removeEmptyBlocks(blocks: readonly Block[]): Block[] {
  const keptBlocks: Block[] = [];
  blocks.forEach((block, index) => {
    promoteCaptions(block);
    const nextBlock = blocks[index + 1];
    const items = block.entries.filter((entry) => entry.kind === 'item');
    const isPrescription =
      hasStructure(block.values) ||
      block.section.label !== '' ||
      items.some((item) => item.name?.movement ?? hasOwnSets(item));
    const isParent =
      block.values.format === 'amrap' && nextBlock?.boundary === 'none' && nextBlock.entries.length > 0;
    if ((items.length > 0 && isPrescription) || isParent) return void keptBlocks.push(block);

    // A movement without a prescription may be a part that the text leaves open.
    for (const caption of block.captions)
      if (caption.name?.movement && !isProse(caption)) flagTokens(caption.tokens);
    const target = keptBlocks.at(-1) ?? nextBlock;
    if (target) absorbBlock(target, block);
  });
  return keptBlocks;
}

/** Gives each movement its own Tabata when the text speaks of several, or rests between them. */
function splitTabatas(block: Block): Block[] {
  const { values, entries, directives } = block;
  if (values.format !== 'tabata' || (values.rounds ?? 8) !== 8) return [block];
  const isPlural = directives.some((directive) =>
    /tabatas|each|cada uno|c\/u/i.test(getSourceLine(directive)?.text ?? ''),
  );
  const rests = entries.filter(
    (entry) => entry.kind === 'rest' && (entry.durationSec ?? 0) >= MIN_REST_BETWEEN_TABATAS_SEC,
  );
  if (!isPlural && rests.length === 0) return [block];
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

const isRoundsFormat = ({ format }: BuiltBlock) => format === 'forTime' || format === 'hyrox';
const hasOnlyLineType = ({ lines }: BuiltBlock, lineType: string) =>
  lines.every(({ line }) => line.lineType === lineType);

/** Returns whether `next` runs on the same clock as the blocks from `lead` to `previous`. */
function continuesPart(lead: BuiltBlock, previous: BuiltBlock, next: BuiltBlock): boolean {
  const { boundary, values } = next.block;
  if (boundary === 'heading') return false;
  if (hasOnlyLineType(previous, 'buyIn') || (next.lines.length > 0 && hasOnlyLineType(next, 'cashOut')))
    return true;
  if (!isRoundsFormat(next)) return false;
  if (lead.format === 'amrap') return lead.lines.length === 0 && !values.format && boundary !== 'paragraph';
  if (!isRoundsFormat(lead) || (values.format && (lead.block.values.format || isRepeated(previous.block))))
    return false;
  if (values.timeCapSec && previous.block.values.timeCapSec) return false;
  return boundary !== 'paragraph' || (!isRepeated(previous.block) && !values.format);
}

/** Builds the parts of a workout from its blocks. `isHyrox` is true when the text's heading names Hyrox. */
export function assembleParts(allBlocks: readonly Block[]): PartDraft[] {
  const blocks = removeEmptyBlocks(allBlocks).flatMap(splitTabatas);
  const groups: { lead: BuiltBlock; members: BuiltBlock[] }[] = [];
  let sectionLines: BuiltBlock['lines'] = [];
  let isHyrox = false;
  blocks.forEach((block, index) => {
    const lines = buildBlockLines(block, blocks[index + 1]?.section === block.section);
    // A footer that names its implement, or that its own block cannot take, covers the whole section.
    sectionLines =
      block.boundary === 'heading' ? lines : [...sectionLines, ...lines].slice(-WORKOUT_LIMITS.lineCount);
    const coversSection =
      (block.boundary === 'transition' && !block.values.format) ||
      (block.footers.some(({ tokens }) => findNamedImplement(tokens)) && block.boundary === 'none');
    applyFooters(block.footers, coversSection ? sectionLines : lines, block.notes);

    isHyrox ||= block.hints.has('hyrox');
    const built = { block, lines, format: inferFormat(block, lines, isHyrox) };
    if (built.format === 'strength') sectionLines = [];
    const group = groups.at(-1);
    const previous = group?.members.at(-1);
    // Rounds above a series of AMRAPs repeat the whole series, which parts cannot express.
    if (
      previous?.format === 'amrap' &&
      previous.block.values.rounds &&
      built.format === 'amrap' &&
      block.boundary === 'none'
    ) {
      for (const { tokens, values } of previous.block.directives) if (values.rounds) flagTokens(tokens);
    }
    if (!group || !previous || !continuesPart(group.lead, previous, built))
      return void groups.push({ lead: built, members: [built] });
    group.members.push(built);
    if (block.values.format || (!isRoundsFormat(built) && group.lead.lines.length > 0)) group.lead = built;
  });

  for (const { block } of groups.slice(WORKOUT_LIMITS.partCount).flatMap(({ members }) => members)) {
    for (const { tokens } of block.entries) flagTokens(tokens);
  }
  return groups.slice(0, WORKOUT_LIMITS.partCount).map(({ members, lead }) => buildPart(members, lead));
}
