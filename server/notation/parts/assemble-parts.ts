import { WORKOUT_LIMITS, type PartDraft } from '@/lib/workout/schema';

import type { Block } from '../blocks/block';
import { buildBlockLines } from '../lines/block-lines';
import { applyFooters, type SourcedLine } from '../lines/footers';
import { findNamedImplement } from '../lines/loads';
import { hasLineQuantity } from '../lines/quantities';
import { flagTokens } from '../tokenizer/token';
import { buildPart, isRepeated, type BuiltBlock } from './build-part';
import { inferFormat } from './infer-format';

/** Blocks that run on one clock; `primary` is the member that sets the format. */
type BlockGroup = { primary: BuiltBlock; members: BuiltBlock[] };

/** A footer after "then", or one that names its implement, also covers the section's earlier blocks. */
function hasSectionFooter({ boundary, values, footers }: Block): boolean {
  if (boundary === 'transition' && !values.format) return true;
  return (
    (boundary === 'none' || boundary === 'transition') &&
    footers.some(({ tokens }) => findNamedImplement(tokens))
  );
}

function buildBlocks(blocks: readonly Block[]): BuiltBlock[] {
  let sectionLines: SourcedLine[] = [];
  let isHyrox = false;
  return blocks.map((block, index) => {
    const lines = buildBlockLines(block, blocks[index + 1]?.section === block.section);
    sectionLines =
      block.boundary === 'heading' ? lines : [...sectionLines, ...lines].slice(-WORKOUT_LIMITS.lineCount);
    applyFooters(block, hasSectionFooter(block) ? sectionLines : lines);
    isHyrox ||= block.hints.has('hyrox');
    const format = inferFormat(block, lines, isHyrox);
    if (format === 'strength') sectionLines = [];
    return { block, lines, format };
  });
}

const isRoundsFormat = ({ format }: BuiltBlock) => format === 'forTime' || format === 'hyrox';

function hasOnlyLineType({ lines }: BuiltBlock, lineType: 'buyIn' | 'cashOut'): boolean {
  return lines.length > 0 && lines.every(({ line }) => line.lineType === lineType);
}

/** Returns whether `next` runs on the same clock as the blocks from `primary` to `previous`. */
function continuesPart(primary: BuiltBlock, previous: BuiltBlock, next: BuiltBlock): boolean {
  const { boundary, values } = next.block;
  if (boundary === 'heading') return false;
  if (previous.lines.length === 0 || hasOnlyLineType(previous, 'buyIn') || hasOnlyLineType(next, 'cashOut'))
    return true;
  if (!isRoundsFormat(next)) return false;
  if (primary.format === 'amrap') {
    // One line with a fixed quantity makes no circuit, so rounds directly below it are inside the AMRAP.
    const [first, second] = primary.lines.map(({ line }) => line);
    const isIncomplete =
      !first || (!second && boundary === 'none' && hasLineQuantity(first) && !first.isMaxEffort);
    return isIncomplete && !values.format && boundary !== 'paragraph';
  }
  if (!isRoundsFormat(primary) || (values.timeCapSec && previous.block.values.timeCapSec)) return false;
  if (values.format)
    return boundary !== 'paragraph' && !primary.block.values.format && !isRepeated(previous.block);
  return boundary !== 'paragraph' || !isRepeated(previous.block);
}

/** Flags rounds that may enclose the next block: those above a series of AMRAPs, or above one line and more rounds. */
function flagOuterRounds(previous: BuiltBlock, next: BuiltBlock): void {
  const isAmrapSeries = previous.format === 'amrap' && next.format === 'amrap';
  const mayBeNested =
    isRoundsFormat(previous) &&
    previous.block.entries.length === 1 &&
    isRoundsFormat(next) &&
    !(previous.block.values.format ?? next.block.values.format);
  if (next.block.boundary !== 'none' || !(isAmrapSeries || mayBeNested)) return;
  for (const { tokens, values } of previous.block.directives) if (values.rounds) flagTokens(tokens);
}

function groupBlocks(builtBlocks: readonly BuiltBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const built of builtBlocks) {
    const group = groups.at(-1);
    const previous = group?.members.at(-1);
    if (previous) flagOuterRounds(previous, built);
    if (group && previous && continuesPart(group.primary, previous, built)) {
      group.members.push(built);
      if (group.primary.lines.length > 0 && (built.block.values.format || !isRoundsFormat(built)))
        group.primary = built;
    } else {
      groups.push({ primary: built, members: [built] });
    }
  }
  return groups;
}

export function assembleParts(blocks: readonly Block[]): PartDraft[] {
  const groups = groupBlocks(buildBlocks(blocks));
  for (const { members } of groups.splice(WORKOUT_LIMITS.partCount)) {
    for (const { tokens } of members.flatMap(({ block }) => block.entries)) flagTokens(tokens);
  }
  return groups.map(({ members, primary }) => buildPart(members, primary));
}
