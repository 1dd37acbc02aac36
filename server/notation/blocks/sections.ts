import { getSourceLine, hasStructure, type Heading, type Statement } from '../statements/statement';
import { includesTag, type SourceLine } from '../tokenizer/token';
import { createTagTest } from '../tokenizer/token-classes';

const isProseNeighbor = createTagTest('name filler find at');

/** Returns the source text that `statements` span, one entry per line. */
function listSpannedText(statements: readonly Statement[]): string[] {
  const spans = new Map<SourceLine, { start: number; end: number }>();
  for (const { line, start, end } of statements.flatMap(({ tokens }) => tokens)) {
    const span = spans.get(line) ?? { start, end };
    spans.set(line, { start: Math.min(span.start, start), end: Math.max(span.end, end) });
  }
  return [...spans].map(([line, { start, end }]) => line.text.slice(start, end));
}

/** Returns whether `statement` starts training that no warm-up or cool-down would hold without a heading. */
function startsTraining(statement: Statement): boolean {
  if (statement.kind === 'item') {
    return (
      includesTag(statement.tokens, 'sets', 'repMax') && statement.name?.movement?.equipment[0] === 'barbell'
    );
  }
  return statement.kind === 'directive' && hasStructure(statement.values);
}

/** Returns whether the keyword of `heading` is in the middle of a phrase, as in "build to your workout weight". */
function isInsideSentence({ tokens: [keyword] }: Heading): boolean {
  if (!keyword) return false;
  const { tokens } = keyword.line;
  const index = tokens.indexOf(keyword);
  return isProseNeighbor(tokens[index - 1]) && isProseNeighbor(tokens[index + 1]);
}

/** Returns the index after the warm-up, cool-down or other level whose `heading` is at `startIndex`. */
function findSectionEnd(statements: readonly Statement[], startIndex: number, heading: Heading): number {
  let trainingIndex: number | undefined;
  let hasContent = false;
  let lastItemLine: SourceLine | undefined;
  for (let index = startIndex + 1, statement; (statement = statements[index]); index++) {
    const isOnHeadingLine = getSourceLine(statement) === getSourceLine(heading);
    const isNextPart =
      (statement.kind === 'heading' && (isOnHeadingLine ? hasContent : !isInsideSentence(statement))) ||
      (statement.kind === 'marker' && statement.style === 'letter' && hasContent);
    if (statement.kind === 'transition' && isOnHeadingLine) return index;
    if (
      includesTag(heading.tokens, 'remark') &&
      statement.tokens[0]?.start === 0 &&
      startsTraining(statement)
    )
      return index;
    if (isNextPart || (statement.kind === 'blank' && hasContent)) {
      const trainingStatement = statements[trainingIndex ?? -1];
      return trainingStatement?.kind === 'item' ? (trainingIndex ?? index) : index;
    }
    if (
      (lastItemLine || (hasContent && statement.kind === 'item')) &&
      heading.role !== 'notes' &&
      startsTraining(statement)
    ) {
      // A section that is written on its heading's line ends with that line.
      if (lastItemLine === getSourceLine(heading)) return index;
      trainingIndex ??= index;
    }
    if (statement.kind === 'item') lastItemLine = getSourceLine(statement);
    hasContent ||= statement.kind !== 'blank' && (!isOnHeadingLine || statement.kind !== 'text');
  }
  return trainingIndex ?? statements.length;
}

/**
 * Takes out the sections that are not timed: the warm-up becomes text, and a cool-down or another level's version
 * becomes notes.
 */
export function extractUntimedSections(statements: readonly Statement[]) {
  const training: Statement[] = [];
  const warmup: Statement[] = [];
  for (let index = 0, statement; (statement = statements[index]);) {
    if (statement.kind !== 'heading' || !['warmup', 'cooldown', 'notes'].includes(statement.role)) {
      training.push(statement);
      index++;
      continue;
    }
    const section = statements.slice(index, (index = findSectionEnd(statements, index, statement)));
    if (statement.role === 'warmup') {
      warmup.push(...section);
      training.push({ kind: 'heading', tokens: [], role: 'plain' });
    } else {
      training.push(...section.map(({ tokens }): Statement => ({ kind: 'note', tokens })));
    }
  }

  // A text that is only a warm-up is read as the workout.
  const hasMovement = training.some((statement) => statement.kind === 'item' && statement.name?.movement);
  if (!hasMovement) return { training: statements, coachWarmup: undefined };
  for (const token of warmup.flatMap(({ tokens }) => tokens)) {
    token.isConsumed = true;
    if (token === token.line.tokens.at(-1) && token.line !== getSourceLine(warmup[0]))
      token.line.isFlagged = false;
  }
  return { training, coachWarmup: listSpannedText(warmup).join('\n') || undefined };
}
