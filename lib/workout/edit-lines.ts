import { editLines, moveItem, type DraftEdit, type MoveOffset } from './edit-draft';
import { WORKOUT_LIMITS, type LineDraft, type PartDraft } from './schema';

function isSameGroup(line: LineDraft, other: LineDraft | undefined): boolean {
  return line.groupIndex !== undefined && line.groupIndex === other?.groupIndex;
}

export function getSlotCount(lines: readonly LineDraft[]): number {
  return Math.max(0, ...lines.map(({ intervalIndex = -1 }) => intervalIndex + 1));
}

export function canAddLine(part: PartDraft): boolean {
  return part.lines.length < WORKOUT_LIMITS.lineCount;
}

/** Returns a line to append to `lines`. It takes the next interval slot when the lines alternate. */
export function createLine(lines: readonly LineDraft[], fields: LineDraft = { rawName: '' }): LineDraft {
  return { ...fields, intervalIndex: getSlotCount(lines) || undefined };
}

/** Returns the group of an adjacent line with `roundCount` inner rounds, or else the lowest unused index. */
function selectGroupIndex(lines: readonly LineDraft[], lineIndex: number, roundCount: number): number {
  const neighbor = [lines[lineIndex - 1], lines[lineIndex + 1]].find(
    (line) => line?.groupRoundCount === roundCount,
  );
  const usedIndexes = new Set(lines.map((line) => line.groupIndex));
  let unusedIndex = 0;
  while (usedIndexes.has(unusedIndex)) unusedIndex += 1;
  return neighbor?.groupIndex ?? unusedIndex;
}

/**
 * Replaces the line at `lineIndex`, or appends `line` when `lineIndex` is `lines.length`. Its
 * `groupRoundCount` applies to its whole group.
 */
function setLine(lines: readonly LineDraft[], lineIndex: number, line: LineDraft): LineDraft[] {
  const { groupRoundCount } = line;
  const groupIndex =
    groupRoundCount && (line.groupIndex ?? selectGroupIndex(lines, lineIndex, groupRoundCount));
  const groupedLine = { ...line, groupIndex };
  return lines
    .toSpliced(lineIndex, 1, groupedLine)
    .map((other) => (isSameGroup(groupedLine, other) ? { ...other, groupRoundCount } : other));
}

/** Removes a line, and also its interval slot when no other line uses it. */
export function removeLine(lines: readonly LineDraft[], lineIndex: number): LineDraft[] {
  const slotIndex = lines[lineIndex]?.intervalIndex;
  const otherLines = lines.toSpliced(lineIndex, 1);
  if (slotIndex === undefined || otherLines.some((line) => line.intervalIndex === slotIndex))
    return otherLines;
  return otherLines.map((line) =>
    line.intervalIndex && line.intervalIndex > slotIndex
      ? { ...line, intervalIndex: line.intervalIndex - 1 }
      : line,
  );
}

type LinePosition = { partIndex: number; lineIndex: number; targetPartIndex: number };

/** Writes `line` at its position, or moves it from there to the end of the part at `targetPartIndex`. */
export function writeLine(
  line: LineDraft,
  { partIndex, lineIndex, targetPartIndex }: LinePosition,
): DraftEdit {
  if (targetPartIndex === partIndex) return editLines(partIndex, (lines) => setLine(lines, lineIndex, line));
  const removeFromSource = editLines(partIndex, (lines) => removeLine(lines, lineIndex));
  const appendToTarget = editLines(targetPartIndex, (lines) =>
    setLine(lines, lines.length, { ...line, groupIndex: undefined }),
  );
  return (draft) => appendToTarget(removeFromSource(draft));
}

function splitIntoGroups(lines: readonly LineDraft[]): LineDraft[][] {
  const groups: LineDraft[][] = [];
  lines.forEach((line, index) => {
    if (!isSameGroup(line, lines[index - 1])) groups.push([]);
    groups.at(-1)?.push(line);
  });
  return groups;
}

/**
 * Moves a line past its neighbor. Two lines with interval slots exchange them. A group of inner rounds stays
 * contiguous: it is passed, or moves, as a whole.
 */
export function moveLine(lines: readonly LineDraft[], lineIndex: number, offset: MoveOffset): LineDraft[] {
  const line = lines[lineIndex];
  const neighbor = lines[lineIndex + offset];
  if (!line || !neighbor) return [...lines];
  if (isSameGroup(line, neighbor)) return moveItem(lines, lineIndex, offset);
  const groups = splitIntoGroups(lines);
  const index = groups.findIndex((group) => group.includes(line));
  const hasSlots = line.intervalIndex !== undefined && neighbor.intervalIndex !== undefined;
  return moveItem(groups, index, offset).flatMap((group) => {
    const counterpart = group.includes(line) ? neighbor : group.includes(neighbor) && line;
    return hasSlots && counterpart
      ? group.map((member) => ({ ...member, intervalIndex: counterpart.intervalIndex }))
      : group;
  });
}
