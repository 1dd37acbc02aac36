import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import { getSourceLine, hasStructure, type Rest, type Statement } from '../statements/statement';
import { flagTokens, getText, hasTag, isMeasure, type Token } from '../tokenizer/token';
import { isStimulusWord } from '../tokenizer/token-classes';
import { applyDirective, type Block } from './block';
import { BlockList } from './block-list';
import { attachLineScheme, collectDirective } from './collect-directive';
import { collectHeading, collectMarker } from './collect-heading';
import { collectItem } from './collect-item';
import { resolveBlocks } from './resolve-blocks';

function collectRest(list: BlockList, rest: Rest): void {
  const { block } = list;
  const { tokens, durationSec } = rest;
  if (block.entries.length >= WORKOUT_LIMITS.lineCount) return flagTokens(tokens);
  const previousBlock = list.blocks.at(-2);
  block.isClosed ||= block.entries.length > 0 && rest.scope !== undefined;
  if (block.entries.length > 0 || block.slotCount > 0) list.addEntry(rest);
  else if (durationSec === undefined) block.notes.push({ kind: 'note', tokens });
  else if (previousBlock && block.boundary === 'transition' && block.directives.length === 0)
    previousBlock.entries.push(rest);
  else applyDirective(block, { kind: 'directive', tokens, values: { restSec: durationSec } });
}

/** "Equipo" and "team" on their own address the class; "equipos de 3" and "en parejas" are rules. */
const isPartnerRule = (token: Token) =>
  token.tag === 'team' && !/^(?:equipo|team|grupo)$/i.test(getText([token]));

/** Returns whether `note` is conversation before the first heading, format or movement. */
function isGreeting({ tokens }: Statement, { block, blocks }: BlockList): boolean {
  const hasStarted =
    blocks.length > 1 ||
    block.section.label !== '' ||
    block.directives.length + block.entries.length > 0 ||
    block.captions.some(({ name }) => name?.movement);
  return (
    !hasStarted && !tokens.some((token) => isMeasure(token) || isPartnerRule(token) || token.tag === 'remark')
  );
}

function collectNote(list: BlockList, note: Statement): void {
  if (isGreeting(note, list)) return;
  const lastEntry = list.block.entries.at(-1);
  const [opener] = note.tokens;
  const isOnItemLine = lastEntry?.kind === 'item' && lastEntry.tokens.at(-1)?.line === opener?.line;
  if (
    isOnItemLine &&
    note.kind === 'note' &&
    (opener?.key === '*' || hasTag(opener, 'open', 'condition', 'or'))
  ) {
    (lastEntry.comments ??= []).push(note.tokens);
  } else {
    list.block.notes.push(note);
    list.block.isClosed ||=
      lastEntry !== undefined &&
      !isOnItemLine &&
      (hasTag(opener, 'remark', 'level') || note.tokens.slice(0, 2).some(isStimulusWord));
  }
}

function collectTransition(list: BlockList, transition: Statement, next: Statement | undefined): void {
  const { entries, directives, slotCount } = list.block;
  const line = getSourceLine(transition);
  // "10 cal ski into max lunges" stays in its slot or part.
  const isInsideLine =
    getSourceLine(entries.at(-1)) === line &&
    getSourceLine(next) === line &&
    getSourceLine(directives[0]) !== line;
  if (
    isInsideLine &&
    next?.kind === 'item' &&
    (slotCount > 0 || (directives.length > 0 && hasTag(next.tokens[0], 'max')))
  )
    return;
  if (entries.some(({ lineType }) => lineType !== 'buyIn')) list.openBlock('transition');
  else if (entries.length > 0) list.setLineType(undefined, undefined);
}

/** Returns the statements that no item follows on their line, up to a transition or a heading. */
function findLineEndings(statements: readonly Statement[]): Set<Statement> {
  const endings = new Set<Statement>();
  let itemLine;
  for (const statement of statements.toReversed()) {
    if (
      statement.kind === 'item' &&
      statement.name &&
      (statement.name.movement || statement.tokens.some(isMeasure))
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
        return collectHeading(list, statement);
      case 'marker':
        return collectMarker(list, statement, statements[index + 1]);
      case 'directive':
        if (attachLineScheme(block, statement, statements.slice(index + 1, index + 3))) return;
        return collectDirective(list, statement, lineEndings.has(statement));
      case 'item':
        return collectItem(list, statement, statements[index + 1]);
      case 'rest':
        return collectRest(list, statement);
      case 'lineType':
        return list.setLineType(
          statement.lineType,
          lineEndings.has(statement) ? undefined : getSourceLine(statement),
        );
      case 'transition':
        return collectTransition(list, statement, statements[index + 1]);
      case 'blank':
        block.isClosed =
          block.entries.length > 0 || (block.captions.length > 0 && !hasStructure(block.values));
        return;
      default:
        return collectNote(list, statement);
    }
  });
  return resolveBlocks(list.blocks);
}
