import { hasStructure, type Heading, type Marker, type Statement } from '../statements/statement';
import { consumeTokens, flagTokens, getText, getValue, hasTag, includesTag } from '../tokenizer/token';
import { includesMovement, isSlotEmpty, type Block, type Section } from './block';
import type { BlockList } from './block-list';

const LABEL_SEPARATOR = ' · ';

function hasContent({ entries, directives, captions, boundary, isClosed, values }: Block): boolean {
  const continuesPart = directives.length > 0 && (boundary === 'none' || boundary === 'transition');
  const hasMovementCaption =
    captions.some(({ name }) => name?.movement) && (isClosed || hasStructure(values));
  return entries.length > 0 || continuesPart || hasMovementCaption;
}

/** Consecutive headings, such as "A) Fuerza", describe one section. */
function mergeSections(first: Section, second: Section): Section {
  // "WOD" on a line above "A)" heads the whole day, not its first part.
  const isDayHeading =
    first.role === 'conditioning' && first.line !== second.line && second.label.length === 1;
  const firstLabels = isDayHeading ? [] : first.label.split(LABEL_SEPARATOR);
  const labels = new Set([...firstLabels, second.label].filter(Boolean));
  const keepsRole = second.role === 'plain' || (first.role === 'strength' && first.line === second.line);
  return {
    label: [...labels].slice(0, 2).join(LABEL_SEPARATOR),
    role: keepsRole ? first.role : second.role,
    durationSec: second.durationSec ?? first.durationSec,
    line: second.line,
  };
}

export function collectHeading(list: BlockList, { tokens, role, durationSec }: Heading): void {
  const { block } = list;
  const section = { label: getText(tokens), role, durationSec, line: tokens[0]?.line };
  consumeTokens(tokens);
  // The format above the levels of a part applies to the selected one.
  const continuesBlock = hasTag(tokens[0], 'selectedLevel') && block.entries.length === 0;
  if (hasContent(block) && !continuesBlock) return list.openBlock('heading', section);
  block.section = block.boundary === 'heading' ? mergeSections(block.section, section) : section;
  block.boundary = 'heading';
  block.isClosed = false;
}

/** Returns whether `statement` is another set of the block's lift, as in "B. 3 reps at 80%". */
function isSetOfLift(statement: Statement | undefined, block: Block): boolean {
  return (
    statement?.kind === 'item' &&
    includesTag(statement.tokens, 'percent') &&
    (!statement.name || includesMovement(block, statement))
  );
}

/** A marker opens the next slot under a format. Elsewhere a letter opens a part, and a number means nothing. */
export function collectMarker(list: BlockList, { tokens, style }: Marker, next: Statement | undefined): void {
  const { block } = list;
  consumeTokens(tokens);
  if (style === 'minute' && block.hints.has('deathBy')) return list.addText({ tokens });
  const isInList =
    block.entries.length === 0 ? hasStructure(block.values) : block.slotCount > 0 && !block.isClosed;
  if (
    style === 'minute' ||
    style === 'station' ||
    (isInList && (next?.kind === 'item' || next?.kind === 'rest'))
  ) {
    if (style === 'minute') block.values.format ??= 'emom';
    // "Zone 1" directly above "1A" is one slot. A skipped number would shift the later slots.
    if (!isSlotEmpty(block)) block.slotCount++;
    const slotNumber = getValue(tokens.find(({ tag }) => tag === 'count'));
    if (slotNumber > block.slotCount && style !== 'letter' && !block.values.intervalSec) flagTokens(tokens);
    block.isClosed = false;
  } else if (style === 'letter' && !isSetOfLift(next, block)) {
    // "A1" opens a superset and "A2" continues it.
    const supersetPosition = getValue(tokens[1]);
    if (!(supersetPosition > 1))
      collectHeading(list, { kind: 'heading', tokens: tokens.slice(0, 1), role: 'plain' });
    if (supersetPosition) list.block.hints.add('superset');
  }
}
