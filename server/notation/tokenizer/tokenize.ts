import type { CleanLine } from '../clean-text';
import { LIFT_PHASE_WORDS } from '../vocabulary/cue-words';
import { UNITS } from '../vocabulary/units';
import { splitLexemes } from './lexemes';
import { tagMeasures } from './measures';
import { tagNames } from './names';
import { createRuleMatcher, type PatternRule } from './patterns';
import { tagTerms } from './terms';
import { getText, getValue, hasTag, isMeasure, type SourceLine, type Tag, type Token } from './token';
import { createWordTest } from './token-classes';

const MAX_PAUSE_SEC = 10;
const MAX_RISER_INCHES = 9;

/** A tempo such as 31X1 has two digits of at most 5 before the "x"; "tempo 5x3" and "10x1" are sets. */
const hasTempoDigits = (tokens: Token[]) => /^[2-5][0-4]$/.test(tokens.find(isMeasure)?.key ?? '');
const hasDayOrYear = (tokens: Token[]) => /^(?:[0-3]?\d|20\d\d)$/.test(tokens[1]?.key ?? '');
const startsWithDay = ([day]: Token[]) => getValue(day) <= 31;
const isRatio = (tokens: Token[]) => /^\d:\d$/.test(getText(tokens));
const isShortPause = (tokens: Token[]) => getValue(tokens.find(isMeasure)) <= MAX_PAUSE_SEC;

const isLiftPhase = createWordTest(LIFT_PHASE_WORDS);
const isInchHeight = ([length]: Token[]) =>
  length?.unit === UNITS.doublePrime &&
  getValue(length) <= MAX_RISER_INCHES &&
  /^ ?(?:riser|d[eé]ficit|plate|disco|mat|abmat)/i.test(length.line.text.slice(length.end));

/** Each match becomes one token with `tag` and the values of its first measure. */
const COMPOUND_RULES: readonly (PatternRule & { tag: Tag })[] = [
  { pattern: 'weekday comma? count|pair|ordinal link? month link? count? !movement|name', tag: 'calendar' },
  {
    pattern: 'weekday|month count|pair|ordinal|calendar !movement|x|roundsForTime',
    tag: 'calendar',
    isMatch: hasDayOrYear,
  },
  { pattern: 'identifier count|pair|calendar !movement|x|roundsForTime', tag: 'calendar' },
  {
    pattern: 'count|ordinal link|stop? month link? count comma? time? =end',
    tag: 'calendar',
    isMatch: startsWithDay,
  },
  { pattern: 'count|ordinal link|dash|slash? month', tag: 'calendar', isMatch: startsWithDay },
  {
    pattern: 'count =name|filler|level|identifier',
    tag: 'calendar',
    isMatch: ([year]) => /^20[12]\d$/.test(year?.key ?? ''),
  },
  { pattern: 'identifier time !movement|amrap|emom', tag: 'calendar' },
  { pattern: 'effort count slash count !movement|name', tag: 'manner' },
  { pattern: 'effort colon|link|at? count|pair|scheme', tag: 'manner' },
  { pattern: 'count effort =close|end|comma|stop', tag: 'manner' },
  { pattern: 'time =name|manner|movement', tag: 'height', isMatch: isInchHeight },
  {
    pattern: 'time link? name',
    tag: 'manner',
    isMatch: (tokens) => isShortPause(tokens) && isLiftPhase(tokens.at(-1)),
  },
  { pattern: 'tempo colon|link|at? count x count', tag: 'manner', isMatch: hasTempoDigits },
  { pattern: 'at|open count x count', tag: 'manner', isMatch: hasTempoDigits },
  { pattern: 'tempo colon|link|at? count|scheme !x|movement', tag: 'manner' },
  {
    pattern: 'filler link|during time',
    tag: 'manner',
    isMatch: (tokens) => isLiftPhase(tokens[0]) && isShortPause(tokens),
  },
  { pattern: 'pause link|during? time', tag: 'manner', isMatch: isShortPause },
  { pattern: 'time link? pause', tag: 'manner', isMatch: isShortPause },
  { pattern: 'count|pair|percent|roundCount x|link? filler? bodyweight !movement', tag: 'manner' },
  {
    pattern: 'count|pair dash? bodyweight',
    tag: 'manner',
    isMatch: (tokens) => /^\d[./]\d/.test(getText(tokens)),
  },
  { pattern: 'count colon count =close|end|comma|stop|between', tag: 'manner', isMatch: isRatio },
  {
    pattern: 'link count',
    tag: 'calendar',
    isMatch: ([letter, count]) => letter?.key === 'w' && letter.end === count?.start,
  },
  { pattern: 'zone count', tag: 'zone' },
  { pattern: 'team link count !movement', tag: 'team' },
  {
    pattern: 'team|name count =colon|dash|end',
    tag: 'partnerLabel',
    isMatch: ([word]) => word?.key === 'partner' || word?.key === 'p',
  },
  { pattern: 'team count =colon|end', tag: 'team' },
  { pattern: 'count x !roundCount|forTime', tag: 'sets' },
  { pattern: 'count =multiple', tag: 'sets' },
  { pattern: 'x count !x|movement', tag: 'times' },
  { pattern: 'percent link|open? filler? repMax', tag: 'percent' },
  { pattern: 'percent link filler? max', tag: 'percent' },
];
const MULTIPLE_WORDS = ['singles', 'doubles', 'triples'];

const findCompound = createRuleMatcher(COMPOUND_RULES);

/** "12/10 Row Calories" */
function precedesCalorieName(tokens: readonly Token[], index: number): boolean {
  if (!hasTag(tokens[index], 'count', 'pair') || !hasTag(tokens[index + 1], 'movement')) return false;
  return hasTag(tokens[index + 2], 'unit') && tokens[index + 2]?.unit === UNITS.calorie;
}

function tagCompounds(tokens: readonly Token[]): Token[] {
  let nextIndex = 0;
  let previousTag: Tag | undefined;
  return tokens.filter((token, index) => {
    if (index < nextIndex) return false;
    const match = findCompound(tokens, index);
    if (match) {
      const { values, unit, separator } = match.tokens.find(isMeasure) ?? token;
      Object.assign(token, { tag: match.rule.tag, values, unit, separator, end: match.tokens.at(-1)?.end });
      nextIndex = index + match.tokens.length;
    } else if (token.tag === 'multiple' && previousTag === 'sets') {
      Object.assign(token, { tag: 'reps', unit: UNITS.rep, values: [MULTIPLE_WORDS.indexOf(token.key) + 1] });
    }
    if (precedesCalorieName(tokens, index)) token.tag = 'calories';
    // These hold no quantity: a date is dropped, and the others are kept as text in a note.
    if (hasTag(token, 'calendar', 'manner', 'zone', 'team', 'partnerLabel')) token.values = [];
    previousTag = token.tag;
    return true;
  });
}

export function tokenizeLine({ text, style }: CleanLine): SourceLine {
  const line: SourceLine = { text, style, tokens: [], isFlagged: false };
  if (text) line.tokens = tagCompounds(tagMeasures(tagNames(tagTerms(splitLexemes(line)))));
  return line;
}
