import {
  getSourceLine,
  hasQuantity,
  hasStructure,
  type Directive,
  type Item,
  type Statement,
} from '../statements/statement';
import { flagTokens, hasTag, isMeasure } from '../tokenizer/token';
import { applyDirective, hasConflict, hasOwnSets, type Block } from './block';
import type { BlockList } from './block-list';

function prepareEmptyBlock(list: BlockList, directive: Directive, endsLine: boolean): void {
  const { values, captions, directives } = list.block;
  const line = getSourceLine(directive);
  const isOnNewLine = getSourceLine(directives.at(-1)) !== line;
  const isRounds = hasTag(directive.tokens[0], 'roundCount') && directive.hint !== 'sets';
  const caption = captions.at(-1);
  // "AMRAP 12" above "2 rounds of" nests the rounds, while "AMRAP 3 x 4 rounds" repeats the AMRAP.
  if (isOnNewLine && isRounds && values.format === 'amrap') list.openBlock('none');
  else if (isOnNewLine && hasConflict(values, directive.values)) list.openBlock('paragraph');
  else if (endsLine && caption?.name?.movement && getSourceLine(caption) === line) list.promoteCaptions();
}

/** Returns whether the directive only mentions the block's own format, as in "disfruten el AMRAP". */
function isFormatMention({ tokens, values }: Directive, block: Block): boolean {
  const isInSentence = tokens[0] !== tokens[0]?.line.tokens[0];
  return isInSentence && !block.isClosed && values.format === block.values.format && !tokens.some(isMeasure);
}

function prepareFilledBlock(list: BlockList, directive: Directive, endsLine: boolean): void {
  const { block } = list;
  const { entries, values } = block;
  // A directive at the end of a line, as in "Row 750 m for time", governs that line's movements.
  const line = endsLine ? getSourceLine(directive) : undefined;
  const startIndex = entries.findLastIndex((entry) => getSourceLine(entry) !== line) + 1;
  const startsBlock =
    startIndex === entries.length
      ? !(endsLine && isFormatMention(directive, block))
      : startIndex > 0 && (hasStructure(values) || hasOwnSets(entries[0]));
  if (!startsBlock) return;
  list.openBlock(block.isClosed ? 'paragraph' : 'none');
  list.block.entries.push(...entries.splice(startIndex));
}

const isUnmeasuredItem = (statement: Statement | undefined): statement is Item =>
  statement?.kind === 'item' && !hasQuantity(statement);

/** Gives a rep scheme to the movement below it, in a part where movements have their own; returns whether it did. */
export function attachLineScheme(
  { values, entries, isClosed }: Block,
  { tokens, values: { repScheme, repIncrement } }: Directive,
  [next, afterNext]: readonly Statement[],
): boolean {
  if (!repScheme || isClosed || entries.length === 0) return false;
  const followsSchemeLines =
    repScheme.length === values.repScheme?.length &&
    entries.slice(1).every((entry) => hasTag(entry.tokens[0], 'scheme'));
  const isPerRound =
    repScheme.length === values.rounds && !(isUnmeasuredItem(afterNext) && afterNext.name?.movement);
  if (!followsSchemeLines && !isPerRound) return false;
  // A part has one increment for all of its lines.
  if (repIncrement !== values.repIncrement) flagTokens(tokens);
  if (!isUnmeasuredItem(next)) return false;
  next.tokens.unshift(...tokens);
  return true;
}

/** Applies a directive, in a new block when it restructures. `endsLine` is true when no movement follows it. */
export function collectDirective(list: BlockList, directive: Directive, endsLine: boolean): void {
  const { entries, isClosed } = list.block;
  if (hasStructure(directive.values) || (isClosed && directive.hint)) {
    (entries.length === 0 ? prepareEmptyBlock : prepareFilledBlock)(list, directive, endsLine);
  }
  applyDirective(list.block, directive);
  // A cap on a line of its own is the last line of a board.
  list.block.isClosed ||=
    Boolean(directive.values.timeCapSec) &&
    entries.length > 0 &&
    getSourceLine(entries.at(-1)) !== getSourceLine(directive);
}
