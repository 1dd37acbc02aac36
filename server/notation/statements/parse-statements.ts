import type { Movement } from '@/lib/movements/types';

import { flagTokens, hasTag, includesTag, isMeasure, type SourceLine, type Token } from '../tokenizer/token';
import { createWordTest, isQuantity } from '../tokenizer/token-classes';
import { REPETITION_WORDS } from '../vocabulary/cue-words';
import { parseTimedHeading, tagBoldTitles } from './heading-lines';
import { selectLevels } from './levels';
import { parseLine } from './parse-line';
import { isDigitMeasure, isPrescription, isSentence } from './sentences';
import { hasQuantity, type Statement } from './statement';

/** `introducesLines` is true when lines of a board follow the comment. */
type CommentContext = { introducesLines: boolean; isRepetition: boolean; hasTimeLimitWord: boolean };

/** The movements and the tokens of a section's prescription so far. */
type SectionContent = { movements: Set<Movement>; tokens: Token[] };

const MAX_RESTATED_TOKEN_COUNT = 80;

const createSectionContent = (): SectionContent => ({ movements: new Set(), tokens: [] });
const isRepetitionWord = createWordTest(REPETITION_WORDS);

/** A level or a condition that heads the first movements ("WOD principiantes: ...") starts no remark. */
function clearOpeningRemark(lines: readonly SourceLine[]): void {
  const tokens = lines.find((line) => includesTag(line.tokens, 'movement'))?.tokens ?? [];
  const heading = tokens.slice(0, tokens.findIndex(({ tag }) => tag === 'colon') + 1);
  if (includesTag(heading, 'movement')) return;
  for (const token of heading) if (hasTag(token, 'level', 'condition')) token.tag = 'filler';
}

/** Returns whether `statement` keeps its meaning inside a comment: a cap, a rest, a load, or the next format. */
function isEffectiveInComment(statement: Statement, context: CommentContext): boolean {
  const { introducesLines, isRepetition, hasTimeLimitWord } = context;
  const { tokens } = statement;
  switch (statement.kind) {
    case 'item':
      if (hasQuantity(statement)) return !statement.name && includesTag(tokens, 'sets', 'repMax', 'find');
      return tokens.some(isMeasure) || (introducesLines && statement.name?.movement !== undefined);
    case 'directive': {
      const { rounds, repScheme, workSec, totalSec, format } = statement.values;
      const isUnlabeledDuration = totalSec && !format && !hasTimeLimitWord;
      return introducesLines || isRepetition || !(rounds ?? repScheme ?? workSec ?? isUnlabeledDuration);
    }
    case 'heading':
    case 'transition':
      return introducesLines || includesTag(tokens, 'warmup', 'cooldown');
    default:
      return statement.kind === 'rest';
  }
}

/** Returns whether a statement in a comment gives rounds, a load, or a quantity for a new movement. */
function mayPrescribe(statement: Statement, seenMovements: ReadonlySet<Movement>): boolean {
  if (!statement.tokens.some(isDigitMeasure)) return false;
  if (statement.kind !== 'item')
    return (
      statement.kind === 'directive' || (statement.kind === 'text' && includesTag(statement.tokens, 'load'))
    );
  const movement = statement.name?.movement;
  return movement ? !seenMovements.has(movement) : hasTag(statement.tokens[0], 'count');
}

/** Turns a coach's comment into notes, so that "Los 10 cleans van seguidos" adds no line. */
function demoteComment(
  line: SourceLine,
  statements: readonly Statement[],
  nextLine: readonly Statement[],
  section: SectionContent,
): Statement[] {
  const { tokens } = line;
  const mayAddWork = !isRestatement(line, section);
  const context = {
    introducesLines: nextLine.some(({ kind }) => kind === 'item' || kind === 'directive'),
    isRepetition: tokens.some(isRepetitionWord),
    hasTimeLimitWord: includesTag(tokens, 'during'),
  };
  return statements.map((statement) => {
    if (isEffectiveInComment(statement, context)) return statement;
    if (mayAddWork && mayPrescribe(statement, section.movements)) flagTokens(statement.tokens);
    return { kind: 'note', tokens: statement.tokens };
  });
}

/** Flags a remark that measures a new movement, unless it is a substitution for the movements above it. */
function checkRemark(tokens: readonly Token[], seenMovements: ReadonlySet<Movement>): void {
  const isSubstitution = seenMovements.size > 0 && (!hasTag(tokens[0], 'remark') || tokens[0]?.key === '*');
  const addsMovement = tokens.some(
    ({ movement }, index) => movement && !seenMovements.has(movement) && isQuantity(tokens[index - 1]),
  );
  if (addsMovement && !isSubstitution) flagTokens(tokens);
}

function isComment(
  statements: readonly Statement[],
  movements: readonly Movement[],
  seenMovements: ReadonlySet<Movement>,
): boolean {
  if ((seenMovements.size === 0 && movements.length > 0) || !isSentence(statements)) return false;
  const hasTimer = statements.some(
    (statement) => statement.kind === 'directive' && statement.values.format && statement.values.totalSec,
  );
  return (
    !isPrescription(statements) || (!hasTimer && movements.every((movement) => seenMovements.has(movement)))
  );
}

/** Returns whether a line such as "Build to a heavy 3-rep squat" only repeats numbers of the lines above it. */
function isRestatement({ tokens }: SourceLine, section: SectionContent): boolean {
  const recentTokens = section.tokens.slice(-MAX_RESTATED_TOKEN_COUNT);
  const isStated = (value: number) => recentTokens.some(({ values }) => values.includes(value));
  return (
    tokens.some(isMeasure) &&
    !includesTag(tokens, 'then', 'increase', 'forTime') &&
    tokens.every(
      (token) => (!token.movement || section.movements.has(token.movement)) && token.values.every(isStated),
    )
  );
}

/** Parses each line without regard to the movements above it. */
function parseLines(sourceLines: readonly SourceLine[]): Statement[][] {
  tagBoldTitles(sourceLines);
  const otherLevelLines = selectLevels(sourceLines);
  clearOpeningRemark(sourceLines);
  const lines = sourceLines.map((line): Statement[] =>
    otherLevelLines.has(line) ? [{ kind: 'note', tokens: line.tokens, isOtherLevel: true }] : parseLine(line),
  );
  return lines.map((statements, index) => parseTimedHeading(lines, index) ?? statements);
}

/** Parses each line, and tells the coach's comments from the prescription by the movements above them. */
export function parseStatements(sourceLines: readonly SourceLine[]): Statement[] {
  const lines = parseLines(sourceLines);
  let section = createSectionContent();
  return lines.flatMap((statements, index): Statement[] => {
    const [first] = statements;
    const line = sourceLines[index];
    if (!line || (first?.kind === 'note' && first.isOtherLevel)) return statements;
    if (hasTag(line.tokens[0], 'find') && isRestatement(line, section))
      return [{ kind: 'note', tokens: line.tokens }];

    const movements = statements
      .map((statement) => (statement.kind === 'item' ? statement.name?.movement : undefined))
      .filter((movement) => movement !== undefined);
    const isHeadingLine = first?.kind === 'heading' && first.tokens.length === line.tokens.length;
    if (!isHeadingLine && isComment(statements, movements, section.movements)) {
      const nextLine = lines.slice(index + 1, index + 3).find(([next]) => next?.kind !== 'blank');
      return demoteComment(line, statements, nextLine ?? [], section);
    }
    if (first?.kind === 'heading') section = createSectionContent();
    for (const movement of movements) section.movements.add(movement);
    for (const { kind, tokens } of statements) {
      if (kind === 'note') checkRemark(tokens, section.movements);
      else if (kind === 'item' || kind === 'directive') section.tokens.push(...tokens);
    }
    return statements;
  });
}
