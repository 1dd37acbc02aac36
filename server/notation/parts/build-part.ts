import {
  lineDraftSchema,
  partDraftSchema,
  WORKOUT_LIMITS,
  type PartDraft,
  type WorkoutFormat,
} from '@/lib/workout/schema';

import { applyDirective, createBlock, type Block } from '../blocks/block';
import type { SourcedLine } from '../lines/footers';
import { hasLineQuantity } from '../lines/quantities';
import { flagTokens } from '../tokenizer/token';
import { buildPartNote } from './part-note';
import { resolveSettings } from './settings';
import { pickValidFields } from './valid-fields';

export type BuiltBlock = { block: Block; lines: SourcedLine[]; format: WorkoutFormat };

export const isRepeated = ({ values }: Block) => (values.rounds ?? 1) > 1 || values.repScheme !== undefined;

/** Expresses a block's rounds as an inner group, and its rep scheme as one line per round and movement. */
function nestLines({ block, lines }: BuiltBlock, groupIndex: number): SourcedLine[] {
  const { rounds, repScheme } = block.values;
  if (repScheme) {
    return repScheme
      .slice(0, WORKOUT_LIMITS.lineCount + 1)
      .flatMap((reps) =>
        lines.map(({ line, entry }) => ({ entry, line: hasLineQuantity(line) ? line : { ...line, reps } })),
      );
  }
  if (!isRepeated(block)) return lines;
  // A closing max line takes the time that remains after the rounds.
  return lines.map(({ line, entry }, index) => ({
    entry,
    line:
      line.isMaxEffort && index === lines.length - 1
        ? line
        : { ...line, groupIndex, groupRoundCount: rounds },
  }));
}

/** Returns the rest between an inner block and the next one, as a line. */
function listTrailingRest({ block: { entries, values } }: BuiltBlock): SourcedLine[] {
  const entry = entries.at(-1);
  if (entry?.kind !== 'rest' || entry.scope || !entry.durationSec || entry.durationSec === values.restSec)
    return [];
  return [{ entry, line: { rawName: '', lineType: 'rest', durationSec: entry.durationSec } }];
}

/** Joins blocks that run on one clock. Plain lines around a single repeated block are its buy-in and cash-out. */
function joinBlocks(builtBlocks: readonly BuiltBlock[], primary: BuiltBlock): BuiltBlock {
  const block = createBlock(primary.block.section, primary.block.boundary);
  const repeatedBlocks = builtBlocks.filter((built) => isRepeated(built.block));
  const isNested = repeatedBlocks.length > 1 || (primary.format === 'amrap' && repeatedBlocks[0] !== primary);
  const mainIndex = isNested ? -1 : builtBlocks.findIndex((built) => isRepeated(built.block));

  const lines = builtBlocks.flatMap((built, index) => {
    const isInner = isNested && !(built === primary && primary.format === 'amrap');
    for (const directive of built.block.directives) {
      const values = isInner
        ? { ...directive.values, rounds: undefined, repScheme: undefined }
        : directive.values;
      applyDirective(block, { ...directive, values });
    }
    block.entries.push(...built.block.entries);
    block.notes.push(...built.block.notes);
    block.slotCount += built.block.slotCount;
    if (isInner)
      return [...nestLines(built, index), ...(index < builtBlocks.length - 1 ? listTrailingRest(built) : [])];
    if (index === mainIndex)
      Object.assign(block.values, {
        rounds: built.block.values.rounds,
        repScheme: built.block.values.repScheme,
      });
    else if (mainIndex >= 0)
      for (const { line } of built.lines) line.lineType ??= index < mainIndex ? 'buyIn' : 'cashOut';
    return built.lines;
  });
  return { block, lines, format: primary.format };
}

/** Builds one valid part; `primary` is the one of `builtBlocks` that sets the format. */
export function buildPart(builtBlocks: readonly BuiltBlock[], primary: BuiltBlock): PartDraft {
  const {
    block,
    lines: sourcedLines,
    format,
  } = builtBlocks.length > 1 ? joinBlocks(builtBlocks, primary) : primary;

  const settings = pickValidFields(
    resolveSettings(block, format, sourcedLines),
    partDraftSchema.shape.settings.shape,
    block.directives.length > 0 ? block.directives : block.entries,
  );
  for (const { entry } of sourcedLines.slice(WORKOUT_LIMITS.lineCount)) flagTokens(entry.tokens);

  const lines = sourcedLines.slice(0, WORKOUT_LIMITS.lineCount).map(({ line, entry }, index) => {
    // A line with sets of its own inside a circuit is an inner group.
    if (line.groupRoundCount) line.groupIndex ??= builtBlocks.length + index;
    return { rawName: '', ...pickValidFields(line, lineDraftSchema.shape, [entry]) };
  });
  const note = buildPartNote(block.notes);
  return {
    label: block.section.label.slice(0, WORKOUT_LIMITS.titleLength),
    format,
    settings,
    ...(note && { note }),
    lines,
  };
}
