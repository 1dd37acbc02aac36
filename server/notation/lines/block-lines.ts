import { applyDirective, findLastItem, hasOwnSets, type Block, type Entry } from '../blocks/block';
import { isFormatObject, isProse } from '../statements/items';
import { getSourceLine, hasQuantity, type Rest } from '../statements/statement';
import { consumeTokens, flagTokens, includesTag } from '../tokenizer/token';
import { buildLine } from './build-line';
import { completeComplexes } from './complexes';
import type { SourcedLine } from './footers';
import { hasLineQuantity } from './quantities';

type RestRole = 'line' | 'setting' | 'note' | 'unassigned';

/** Moves a name between the format and the first real line, such as a title, back to the captions. */
function demoteLeadingNames(block: Block): void {
  const { entries, values, slotCount } = block;
  if (values.repScheme || values.workSec || values.format === 'tabata') return;
  const firstIndex = entries.findIndex(
    (entry) => entry.kind === 'rest' || hasQuantity(entry) || entry.slotIndex !== undefined,
  );
  if (
    firstIndex <= 0 ||
    (slotCount === 0 && includesTag(entries[firstIndex]?.tokens ?? [], 'scheme', 'sets', 'repMax', 'rest'))
  )
    return;
  const laterMovements = new Set(
    entries.slice(firstIndex).map((entry) => entry.kind === 'item' && entry.name?.movement),
  );
  block.entries = entries.filter((entry, index) => {
    const isCaption =
      index < firstIndex &&
      entry.kind === 'item' &&
      !isFormatObject(entry) &&
      (!entry.name?.movement || laterMovements.has(entry.name.movement));
    if (isCaption) block.captions.push(entry);
    return !isCaption;
  });
}

/** A movement above the lines is a heading only when it shares a word with one of them. */
function flagUnusedCaptions({ captions }: Block, lines: readonly SourcedLine[]): void {
  for (const caption of captions) {
    const words = caption.name?.movement?.id.split('-');
    if (!words) continue;
    const isHeading = lines.some(({ line }) =>
      words.some((word) => (line.movementId ?? line.rawName.toLowerCase()).includes(word)),
    );
    if (!isHeading && !isProse(caption)) flagTokens(caption.tokens);
  }
}

/** Returns whether a rest is a line of its own, the rest between rounds, or a remark. */
function getRestRole(rest: Rest & Entry, index: number, block: Block, precedesPart: boolean): RestRole {
  const { entries, values, hints, section } = block;
  if (rest.slotIndex !== undefined && rest.slotIndex !== entries[index - 1]?.slotIndex) return 'line';
  const isLast = entries.findLastIndex((entry) => entry.kind !== 'rest' || entry.scope) <= index;
  if (values.format === 'emom') {
    const isSlot = hints.has('alternate') && !(isLast && precedesPart && rest.durationSec);
    return isSlot || (!isLast && rest.durationSec) ? 'line' : 'note';
  }
  if (rest.durationSec === undefined) return 'note';

  const hasSets = hasOwnSets(entries[0]) || includesTag(findLastItem(block)?.tokens ?? [], 'times');
  const isRepeated = hasSets || Boolean(values.rounds ?? values.repScheme ?? values.workSec);
  if (rest.scope === 'other')
    return values.workSec || (values.format === 'amrap' && isRepeated) ? 'setting' : 'note';
  if (!rest.scope && !isLast) return 'line';
  if (!isRepeated || values.restSec !== undefined)
    return rest.scope && !values.format ? 'unassigned' : 'note';
  const isPerSet =
    hasSets || hints.has('sets') || section.role === 'strength' || (rest.scope ?? values.workSec);
  const precedesRest = entries[index + 1]?.kind === 'rest';
  return isPerSet || precedesRest || !precedesPart ? 'setting' : 'note';
}

/** Moves a set count or a rep scheme that is written on a line, but holds for all lines, to the block's values. */
function hoistRepetition({ values, hints }: Block, lines: readonly SourcedLine[]): void {
  const workLines = lines.filter(({ entry }) => entry.kind === 'item');
  const isOneSourceLine = new Set(workLines.map(({ entry }) => getSourceLine(entry))).size === 1;
  const setCounts = new Set(workLines.map(({ line }) => line.groupRoundCount));
  if (isOneSourceLine) setCounts.delete(undefined);
  const [setCount] = setCounts;
  if (
    setCounts.size === 1 &&
    setCount !== undefined &&
    (values.rounds ?? setCount) === setCount &&
    values.format !== 'amrap'
  ) {
    values.rounds = setCount;
    if (workLines.length === 1 || workLines.some(({ entry }) => hasOwnSets(entry))) hints.add('ownSets');
    for (const { line } of workLines) line.groupRoundCount = undefined;
  }

  const schemeLines = workLines.filter(({ line }) => line.repScheme);
  const scheme = schemeLines[0]?.line.repScheme;
  const isShared = workLines.every(({ line }) =>
    line.repScheme
      ? String(line.repScheme) === String(scheme)
      : !hasLineQuantity(line) || schemeLines[0] === workLines[0],
  );
  if (scheme && isShared && !values.repScheme) {
    values.repScheme = scheme;
    for (const { line } of schemeLines) line.repScheme = undefined;
  }
}

/** Builds the lines of `block`. `precedesPart` is true when another block follows it in its section. */
export function buildBlockLines(block: Block, precedesPart: boolean): SourcedLine[] {
  demoteLeadingNames(block);
  const { values, notes } = block;
  const hasSharedQuantity = Boolean(values.repScheme ?? values.workSec) || values.format === 'tabata';
  const lines = block.entries.flatMap((entry, index): SourcedLine[] => {
    const { tokens, lineType } = entry;
    if (entry.kind === 'item')
      return [{ entry, line: Object.assign(buildLine(entry, hasSharedQuantity), { lineType }) }];
    const { durationSec } = entry;
    const role = getRestRole(entry, index, block, precedesPart);
    if (role === 'setting')
      applyDirective(block, { kind: 'directive', tokens, values: { restSec: durationSec } });
    if (role === 'note') notes.push({ kind: 'note', tokens });
    if (role !== 'line') return [];
    consumeTokens(tokens);
    return [{ entry, line: { rawName: '', lineType: 'rest', durationSec } }];
  });
  flagUnusedCaptions(block, lines);
  hoistRepetition(block, lines);
  completeComplexes(lines, hasSharedQuantity || values.repScheme !== undefined);

  const isTimed =
    hasSharedQuantity || values.repScheme || values.format === 'emom' || block.hints.has('ownSets');
  for (const { line, entry } of lines) {
    const setCount = line.groupRoundCount ?? values.rounds ?? (line.repScheme ?? values.repScheme)?.length;
    if (line.setPrescriptions && line.setPrescriptions.length !== setCount) flagTokens(entry.tokens);
    if (!isTimed && lines.length > 1 && entry.kind === 'item' && !hasLineQuantity(line))
      flagTokens(entry.tokens);
  }
  return lines;
}
