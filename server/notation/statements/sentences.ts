import { hasTag, includesTag, isMeasure, type Token } from '../tokenizer/token';
import { createTagTest, isRemainderWord } from '../tokenizer/token-classes';

import { getSourceLine, hasStructure, type Statement } from './statement';

const MIN_SENTENCE_WORD_COUNT = 4;

const isWord = createTagTest('name movement filler link manner pace');

export const isMaxInRemainingTime = (tokens: readonly Token[]) =>
  includesTag(tokens, 'max') && tokens.some(isRemainderWord);

/** Number words also serve as articles and in advice ("en dos series"), so they are weaker evidence than digits. */
export const isDigitMeasure = (token: Token | undefined) =>
  isMeasure(token) && /\d|^x$/.test(token?.key ?? '');

/** Returns whether a line is a sentence, rather than a line of a board that opens with a quantity or a movement. */
export function isSentence(statements: readonly Statement[]): boolean {
  const [firstStatement] = statements;
  const marker = firstStatement?.kind === 'marker' ? firstStatement : undefined;
  if (marker && marker.style !== 'number') return false;

  const lineTokens = getSourceLine(firstStatement)?.tokens ?? [];
  const markerLength = marker?.tokens.length ?? 0;
  const startIndex = markerLength + Number(hasTag(lineTokens[markerLength], 'dash', 'instruction'));
  const [first, second] = [lineTokens[startIndex], lineTokens[startIndex + 1]];
  if (isDigitMeasure(first) || hasTag(first, 'max', 'gender', 'rx')) return false;
  const hasFinalStop = hasTag(lineTokens.at(-1), 'stop');
  const isSubject = !isDigitMeasure(second) && (hasFinalStop || hasTag(second, 'filler'));
  if (hasTag(first, 'movement') && !isSubject) return false;
  if (!hasFinalStop && !hasTag(first, 'link') && !includesTag(lineTokens, 'filler')) return false;

  const words = statements
    .flatMap(({ kind, tokens }) => (kind === 'note' ? [] : tokens))
    .filter((token) => isWord(token) && !(token === first && token.movement));
  const wordCount = words.reduce((count, { key }) => count + key.split(' ').length, Number(hasFinalStop));
  return wordCount >= MIN_SENTENCE_WORD_COUNT;
}

/** Returns whether a sentence prescribes training: a movement with sets, under a format, or after "then". */
export function isPrescription(statements: readonly Statement[]): boolean {
  const items = statements.filter((statement) => statement.kind === 'item' && statement.name?.movement);
  const hasMeasuredItem = items.some(
    ({ tokens }) => tokens.some(isDigitMeasure) || includesTag(tokens, 'max'),
  );
  return statements.some((statement, index) => {
    switch (statement.kind) {
      case 'item':
        return (
          statement.name?.movement &&
          (includesTag(statement.tokens, 'sets', 'repMax', 'scheme') ||
            isMaxInRemainingTime(statement.tokens))
        );
      case 'directive':
        return statement.values.format ? items.length > 0 : hasMeasuredItem && hasStructure(statement.values);
      case 'heading':
        // In "la fuerza sale de las piernas", the keyword is the subject of a verb.
        return hasMeasuredItem && !hasTag(statements[index + 1]?.tokens[0], 'name', 'offTopic');
      default:
        return hasMeasuredItem && ['transition', 'lineType', 'marker'].includes(statement.kind);
    }
  });
}
