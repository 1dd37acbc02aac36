import {
  getSourceLine,
  hasStructure,
  type Directive,
  type Heading,
  type Marker,
  type Rest,
  type Statement,
} from '../statements/statement';
import { consumeTokens, flagTokens, getText, hasTag } from '../tokenizer/token';
import { applyDirective, hasConflict, hasOwnSets, type Block } from './block';
import { BlockList } from './block-list';
import { placeItem } from './place-item';

function placeHeading(list: BlockList, { tokens, role, durationSec }: Heading): void {
  consumeTokens(tokens);
  const label = getText(tokens).replace(/[.:)-]+$/, (ending) => (durationSec ? ending : ''));
  const { section, entries, captions, values } = list.block;
  const hasContent =
    entries.length > 0 ||
    (list.block.directives.length > 0 &&
      list.block.boundary !== 'heading' &&
      list.block.boundary !== 'paragraph') ||
    (captions.some(({ name }) => name?.movement) && (list.block.isClosed || hasStructure(values)));
  if (hasContent) return list.openBlock('heading', { label, role, durationSec });
  // Consecutive headings, such as "A) Fuerza", describe one section.
  const isSameSection = list.block.boundary === 'heading';
  list.block.boundary = 'heading';
  list.block.isClosed = false;
  list.block.section = isSameSection
    ? {
        label: [...new Set([...section.label.split(' · '), label])].filter(Boolean).slice(0, 2).join(' · '),
        role:
          role === 'plain' || (section.role === 'strength' && list.headingLine === tokens[0]?.line)
            ? section.role
            : role,
        durationSec: durationSec ?? section.durationSec,
      }
    : { label, role, durationSec };
}

function placeMarker(list: BlockList, { tokens, style }: Marker, next: Statement | undefined): void {
  const { block } = list;
  const { entries, values } = block;
  consumeTokens(tokens);
  const isListItem = entries.length === 0 ? hasStructure(values) : block.slotCount > 0 && !block.isClosed;
  const precedesLine = next?.kind === 'item' || next?.kind === 'rest';
  if (style === 'minute' || style === 'station' || (isListItem && precedesLine)) {
    if (style === 'minute') values.format ??= 'emom';
    // "Zone 1" directly above "1A" is one slot.
    if (block.slotCount === 0 || entries.at(-1)?.slotIndex === block.slotCount - 1) block.slotCount++;
    else if (style === 'minute') flagTokens(tokens);
    block.isClosed = false;
  } else if (style === 'letter') {
    const supersetPosition = hasTag(tokens[1], 'count') ? tokens[1]?.values[0] : undefined;
    if ((supersetPosition ?? 1) === 1)
      placeHeading(list, { kind: 'heading', tokens: tokens.slice(0, 1), role: 'plain' });
    if (supersetPosition) list.block.hints.add('superset');
  }
}

function placeDirective(list: BlockList, directive: Directive, endsLine: boolean): void {
  const { entries, values, captions, isClosed } = list.block;
  const line = getSourceLine(directive);
  const isNewStructure = hasStructure(directive.values) || (isClosed && directive.hint !== undefined);
  if (entries.length === 0) {
    // "AMRAP 12" above "2 rounds of" nests the rounds, while "AMRAP 3 x 4 rounds" repeats the AMRAP.
    const isNested =
      values.format === 'amrap' &&
      directive.hint !== 'sets' &&
      hasTag(directive.tokens[0], 'roundCount') &&
      getSourceLine(list.block.directives.at(-1)) !== line;
    if (isNested) list.openBlock('none');
    else if (
      isNewStructure &&
      hasConflict(values, directive.values) &&
      getSourceLine(list.block.directives.at(-1)) !== line
    )
      list.openBlock('paragraph');
    else if (
      isNewStructure &&
      endsLine &&
      getSourceLine(captions.at(-1)) === line &&
      captions.at(-1)?.name?.movement
    )
      list.promoteCaptions();
  } else if (isNewStructure) {
    const firstIndex = endsLine ? list.findLineStart(line) : entries.length;
    const startsNewPart =
      hasConflict(values, directive.values) ||
      (firstIndex > 0 && (hasStructure(values) || hasOwnSets(entries[0])));
    const repeatsFormat =
      firstIndex === entries.length &&
      !isClosed &&
      !directive.tokens.some((token) => token.values.length) &&
      values.format === directive.values.format &&
      endsLine &&
      directive.tokens[0] !== line?.tokens[0];
    if (!repeatsFormat && (firstIndex === entries.length || (startsNewPart && firstIndex > 0))) {
      // A directive at the end of a line, as in "Row 750 m for time", governs that line's movements.
      const lineEntries = entries.splice(firstIndex);
      list.openBlock(isClosed ? 'paragraph' : 'none');
      list.block.entries.push(...lineEntries);
    }
  }
  applyDirective(list.block, directive);
}

function placeRest(list: BlockList, rest: Rest): void {
  const { block } = list;
  const { tokens, durationSec } = rest;
  const previousBlock = list.blocks.at(-2);
  block.isClosed ||= block.entries.length > 0 && rest.scope !== undefined;
  if (block.entries.length > 0 || block.slotCount > 0) list.addEntry(rest);
  else if (durationSec === undefined) block.notes.push({ kind: 'note', tokens });
  else if (previousBlock && block.boundary === 'transition' && block.directives.length === 0)
    previousBlock.entries.push(rest);
  else applyDirective(block, { kind: 'directive', tokens, values: { restSec: durationSec } });
}

function placeNote(list: BlockList, note: Statement): void {
  const lastEntry = list.block.entries.at(-1);
  const [opener] = note.tokens;
  const isOnItemLine = lastEntry?.kind === 'item' && lastEntry.tokens.at(-1)?.line === opener?.line;
  if (isOnItemLine && note.kind === 'note' && (opener?.key === '*' || hasTag(opener, 'open', 'condition'))) {
    (lastEntry.comments ??= []).push(note);
  } else {
    list.block.notes.push(note);
    list.block.isClosed ||= lastEntry !== undefined && !isOnItemLine && hasTag(opener, 'remark', 'level');
  }
}

/** Returns the statements that no item follows on their line, up to a transition or a heading. */
function findLineEndings(statements: readonly Statement[]): Set<Statement> {
  const endings = new Set<Statement>();
  let itemLine;
  for (const statement of statements.toReversed()) {
    if (
      statement.kind === 'item' &&
      statement.name &&
      (statement.name.movement || statement.tokens.some((token) => token.values.length))
    )
      itemLine = getSourceLine(statement);
    else if (statement.kind === 'transition' || statement.kind === 'heading') itemLine = undefined;
    else if (getSourceLine(statement) !== itemLine) endings.add(statement);
  }
  return endings;
}

/** Distributes `statements` over blocks in reading order. */
export function collectBlocks(statements: readonly Statement[]): Block[] {
  const list = new BlockList();
  const lineEndings = findLineEndings(statements);
  statements.forEach((statement, index) => {
    const { block } = list;
    switch (statement.kind) {
      case 'heading':
        placeHeading(list, statement);
        list.headingLine = getSourceLine(statement);
        return;
      case 'marker':
        return placeMarker(list, statement, statements[index + 1]);
      case 'directive':
        return placeDirective(list, statement, lineEndings.has(statement));
      case 'item':
        return placeItem(list, statement, statements[index + 1]);
      case 'rest':
        return placeRest(list, statement);
      case 'lineType':
        return list.setLineType(
          statement.lineType,
          lineEndings.has(statement) ? undefined : getSourceLine(statement),
        );
      case 'transition':
        if (block.entries.some(({ lineType }) => lineType !== 'buyIn')) list.openBlock('transition');
        else if (block.entries.length > 0) list.setLineType(undefined, undefined);
        return;
      case 'blank':
        block.isClosed =
          block.entries.length > 0 || (block.captions.length > 0 && !hasStructure(block.values));
        return;
      default:
        return placeNote(list, statement);
    }
  });
  return list.blocks;
}
