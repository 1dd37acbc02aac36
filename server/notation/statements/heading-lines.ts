import {
  createToken,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
  type SourceLine,
  type Token,
} from '../tokenizer/token';
import { createTagTest, isName } from '../tokenizer/token-classes';
import { findImplement } from '../vocabulary/implements';
import { getSourceLine, hasStructure, type Item, type Statement } from './statement';

const MIN_SECTION_SEC = 180;

const isTopicWord = createTagTest('name movement filler manner and slash open close section strengthSection');
const isStructureWord = createTagTest(
  'movement quoted forTime roundsForTime amrap emom tabata deathBy intervals hyrox quality superset team buyIn warmup cooldown section strengthSection level rx part zone station',
);

/** Makes a bold line of plain words below a workout's heading one `quoted` token, which is a title. */
export function tagBoldTitles(lines: readonly SourceLine[]): void {
  let previousLine: SourceLine | undefined;
  for (const line of lines) {
    const { style, text, tokens } = line;
    const isTitle =
      style === 'bold' &&
      tokens.length > 1 &&
      hasTag(previousLine?.tokens[0], 'section') &&
      includesTag(tokens, 'name') &&
      !tokens.some(isStructureWord) &&
      !tokens.some(isMeasure);
    if (isTitle) line.tokens = [createToken('quoted', '', line, 0, text.length)];
    if (text) previousLine = line;
  }
}

/** Returns whether `statement` gives the format or the sets of the part below a heading. */
function startsPart(statement: Statement | undefined, isLift: boolean): boolean {
  if (statement?.kind !== 'directive') return includesTag(statement?.tokens ?? [], 'find', 'sets', 'repMax');
  const { format, repScheme, workSec } = statement.values;
  return isLift || Boolean(statement.hint ?? format ?? repScheme ?? workSec);
}

/** Reads a topic with a time budget, such as "back squat 15 min", as a heading when `next` starts a part. */
function parseTimedTopic(tokens: Token[], next: Statement | undefined): Statement[] | undefined {
  const duration = tokens.at(hasTag(tokens.at(-1), 'close') ? -2 : -1);
  const durationSec = getValue(duration);
  if (duration?.tag !== 'time' || durationSec < MIN_SECTION_SEC || !tokens.some(isName)) return undefined;
  if (!tokens.every((token) => token === duration || isTopicWord(token))) return undefined;
  if (tokens.some(({ key }) => /\bprep\b| primer$/.test(key)) && !includesTag(tokens, 'filler', 'section'))
    return [{ kind: 'heading', tokens, role: 'warmup' }];

  const names = tokens.filter(({ movement }) => movement);
  const isLift = names.some(({ movement }) => findImplement(movement));
  if (names.some(({ movement }) => movement?.category === 'cardio') || !startsPart(next, isLift))
    return undefined;
  return [
    {
      kind: 'heading',
      tokens,
      role: includesTag(tokens, 'section') ? 'conditioning' : 'strength',
      durationSec,
    },
    ...tokens.filter(isName).map((name): Item => ({ kind: 'item', tokens: [name], name })),
  ];
}

/** Returns the statements of the line at `index` when it is a timed topic that opens a paragraph or a lettered part. */
export function parseTimedHeading(lines: readonly Statement[][], index: number): Statement[] | undefined {
  const statements = lines[index] ?? [];
  const line = getSourceLine(statements.at(-1));
  if (!line || !hasTag(line.tokens.at(-1), 'time', 'close') || statements[0]?.kind === 'note')
    return undefined;
  const marker = statements.slice(0, 2).find((statement) => statement.kind === 'marker');
  const isMarked = marker?.style === 'letter' || line.style === 'heading';
  const previousLine = lines[index - 1] ?? [];
  const isInList = previousLine.some((statement) =>
    statement.kind === 'directive' ? hasStructure(statement.values) : statement.kind === 'item' && !isMarked,
  );
  if (isInList && !previousLine.some(({ kind }) => kind === 'heading')) return undefined;

  const [next, afterNext] = [lines[index + 1]?.[0], lines[index + 2]?.[0]];
  const tokens = line.tokens.slice(marker?.tokens.length);
  const heading = parseTimedTopic(tokens, isMarked && next?.kind === 'blank' ? afterNext : next);
  return heading && marker ? [marker, ...heading] : heading;
}
