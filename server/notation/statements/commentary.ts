import type { Movement } from '@/lib/movements/types';

import { flagTokens, hasTag, includesTag, isMeasure, type Token } from '../tokenizer/token';
import { getSourceLine, hasQuantity, hasStructure, isQuantity, type Item, type Statement } from './statement';

const MIN_SENTENCE_WORD_COUNT = 4;

const isDigitMeasure = (token: Token | undefined) =>
  token !== undefined && isMeasure(token) && /\d|^x$/.test(token.key);

function listMeasuredMovements(tokens: readonly Token[]): Movement[] {
  return tokens.flatMap(({ movement }, index) => (movement && isQuantity(tokens[index - 1]) ? movement : []));
}

/** Returns whether the line is a sentence, rather than a line of a board that opens with a quantity or a marker. */
function isSentence(statements: readonly Statement[]): boolean {
  const tokens = statements.flatMap((statement) => (statement.kind === 'note' ? [] : statement.tokens));
  const lineTokens = getSourceLine(statements[0])?.tokens ?? [];
  const marker = statements[0]?.kind === 'marker' ? statements[0] : undefined;
  const [first, second] = lineTokens
    .slice(marker?.tokens.length)
    .filter((token, index) => index > 0 || token.tag !== 'dash');
  const isInstruction = /^(?:ac+umul|complet|reali[sz])/.test(first?.key ?? '') && isDigitMeasure(second);
  if (
    (marker && marker.style !== 'number') ||
    isInstruction ||
    isDigitMeasure(first) ||
    hasTag(first, 'max', 'gender', 'rx')
  )
    return false;
  const hasFinalStop = hasTag(lineTokens.at(-1), 'stop');
  if (hasTag(first, 'movement') && (isDigitMeasure(second) || !(hasFinalStop || hasTag(second, 'filler'))))
    return false;
  const words = tokens.filter(
    (token) =>
      hasTag(token, 'name', 'filler', 'link', 'manner', 'pace') ||
      (token !== first && token.tag === 'movement'),
  );
  const wordCount = words.reduce((count, { key }) => count + key.split(' ').length, Number(hasFinalStop));
  return (
    wordCount >= MIN_SENTENCE_WORD_COUNT &&
    (hasFinalStop || includesTag(words, 'filler') || hasTag(first, 'link'))
  );
}

/** Returns whether a sentence prescribes training of its own: a movement under a format, or after "then". */
function isPrescription(statements: readonly Statement[]): boolean {
  const items = statements.filter(
    (statement): statement is Item => statement.kind === 'item' && statement.name?.movement !== undefined,
  );
  const hasMeasuredItem = items.some(
    ({ tokens }) => tokens.some(isDigitMeasure) || includesTag(tokens, 'max'),
  );
  return (
    items.some(({ tokens }) => includesTag(tokens, 'sets', 'repMax', 'scheme') && hasMeasuredItem) ||
    statements.some((statement) => {
      if (statement.kind === 'directive')
        return statement.values.format ? items.length > 0 : hasMeasuredItem && hasStructure(statement.values);
      if (statement.kind === 'heading')
        return (
          hasMeasuredItem &&
          !includesTag(
            statements[statements.indexOf(statement) + 1]?.tokens.slice(0, 1) ?? [],
            'name',
            'offTopic',
          )
        );
      return hasMeasuredItem && ['transition', 'lineType', 'marker'].includes(statement.kind);
    })
  );
}

/** Returns whether `statement` keeps its meaning inside a comment: a cap, a rest, a load, or the next format. */
function isKeptInComment(statement: Statement, introducesLines: boolean): boolean {
  if (statement.kind === 'item')
    return hasQuantity(statement)
      ? !statement.name && includesTag(statement.tokens, 'sets', 'repMax', 'find')
      : statement.tokens.some(isMeasure) || (introducesLines && statement.name?.movement !== undefined);
  if (statement.kind === 'heading' || statement.kind === 'transition')
    return introducesLines || includesTag(statement.tokens, 'warmup', 'cooldown');
  if (statement.kind !== 'directive') return statement.kind === 'rest';
  const isRepetition = /\brep(?:eat|it|etir)/i.test(getSourceLine(statement)?.text ?? '');
  const { rounds, repScheme, workSec, totalSec, format } = statement.values;
  const isStrayDuration =
    totalSec && !format && !includesTag(getSourceLine(statement)?.tokens ?? [], 'during');
  return introducesLines || isRepetition || !(rounds ?? repScheme ?? workSec ?? isStrayDuration);
}

/**
 * Turns the coach's comments into notes, so that "Los 10 cleans van seguidos" adds no line. A comment is flagged
 * when it gives a quantity for a new movement, or rounds.
 */
export function demoteComments(lines: readonly Statement[][]): Statement[] {
  const seenMovements = new Set<Movement>();
  return lines.flatMap((statements, index) => {
    const items = statements.filter((statement) => statement.kind === 'item');
    const movements = items.flatMap(({ name }) => name?.movement ?? []);
    const isNew = (movement: Movement) => !seenMovements.has(movement);
    for (const { kind, tokens } of statements) {
      // A substitution or a level can only follow the movements that it replaces.
      const mayAddMovement =
        seenMovements.size === 0 || (hasTag(tokens[0], 'remark') && tokens[0]?.key !== '*');
      if (kind === 'note' && mayAddMovement && listMeasuredMovements(tokens).some(isNew)) flagTokens(tokens);
    }
    const opensWorkout = seenMovements.size === 0 && movements.length > 0;
    const hasTimer = statements.some(
      (statement) => statement.kind === 'directive' && statement.values.format && statement.values.totalSec,
    );
    if (
      opensWorkout ||
      !isSentence(statements) ||
      (isPrescription(statements) && (hasTimer || movements.some(isNew)))
    ) {
      for (const movement of movements) seenMovements.add(movement);
      return statements;
    }
    const nextLine = lines[lines[index + 1]?.[0]?.kind === 'blank' ? index + 2 : index + 1] ?? [];
    const introducesLines = nextLine.some(({ kind }) => kind === 'item' || kind === 'directive');
    return statements.map((statement): Statement => {
      if (isKeptInComment(statement, introducesLines)) return statement;
      const movement = statement.kind === 'item' ? statement.name?.movement : undefined;
      const mayPrescribe =
        statement.kind === 'directive' ||
        (movement ? isNew(movement) : statement.kind === 'item' && hasTag(statement.tokens[0], 'count'));
      if (mayPrescribe && statement.tokens.some(isDigitMeasure)) flagTokens(statement.tokens);
      return { kind: 'note', tokens: statement.tokens };
    });
  });
}
