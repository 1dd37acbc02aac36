import type { CleanLine } from '../clean-text';
import { UNITS } from '../vocabulary/units';
import { splitLexemes } from './lexemes';
import { tagMeasures } from './measures';
import { tagNames } from './names';
import { createRuleMatcher, type PatternRule } from './patterns';
import { tagTerms } from './terms';
import { getText, getValue, hasTag, isMeasure, type SourceLine, type Tag, type Token } from './token';

const MAX_PAUSE_SEC = 10;

/** A tempo such as 31X1 has two digits of at most 5 before the "x"; "tempo 5x3" and "10x1" are sets. */
const hasTempoDigits = (tokens: Token[]) => /^[2-5][0-4]$/.test(tokens.find(isMeasure)?.key ?? '');
const hasDayOrYear = (tokens: Token[]) => /^(?:[0-3]?\d|20\d\d)$/.test(tokens[1]?.key ?? '');
const isRatio = (tokens: Token[]) => /^\d:\d$/.test(getText(tokens));
const isShortPause = (tokens: Token[]) => getValue(tokens.find(isMeasure)) <= MAX_PAUSE_SEC;

/** Each match becomes one token with `tag` and the values of its first measure. */
const COMPOUND_RULES: readonly (PatternRule & { tag: Tag })[] = [
  { pattern: 'weekday comma? count|pair|ordinal link? month link? count? !movement|name', tag: 'calendar' },
  {
    pattern: 'weekday|month count|pair|ordinal|calendar !movement|x|roundsForTime',
    tag: 'calendar',
    isMatch: hasDayOrYear,
  },
  { pattern: 'identifier count|pair|calendar !movement|x|roundsForTime', tag: 'calendar' },
  { pattern: 'count|ordinal link|dash|slash? month', tag: 'calendar' },
  { pattern: 'identifier time !movement|amrap|emom', tag: 'calendar' },
  { pattern: 'effort colon|link|at? count|pair|scheme', tag: 'manner' },
  { pattern: 'tempo colon|link|at? count x count', tag: 'manner', isMatch: hasTempoDigits },
  { pattern: 'at|open count x count', tag: 'manner', isMatch: hasTempoDigits },
  { pattern: 'tempo colon|link|at? count|scheme !x|movement', tag: 'manner' },
  { pattern: 'pause link|during? time', tag: 'manner', isMatch: isShortPause },
  { pattern: 'time link? pause', tag: 'manner', isMatch: isShortPause },
  { pattern: 'count|pair|percent|roundCount x|link? filler? bodyweight !movement', tag: 'manner' },
  { pattern: 'count colon count =close|end|comma|stop', tag: 'manner', isMatch: isRatio },
  {
    pattern: 'link count',
    tag: 'calendar',
    isMatch: ([letter, count]) => letter?.key === 'w' && letter.end === count?.start,
  },
  { pattern: 'zone count', tag: 'zone' },
  { pattern: 'team link count !movement', tag: 'team' },
  { pattern: 'team count =colon', tag: 'team' },
  { pattern: 'count x !roundCount|forTime', tag: 'sets' },
  { pattern: 'count =multiple', tag: 'sets' },
  { pattern: 'x count !x|movement', tag: 'times' },
  { pattern: 'percent link? filler? repMax', tag: 'percent' },
  { pattern: 'percent link filler? max', tag: 'percent' },
];
const MULTIPLE_WORDS = ['singles', 'doubles', 'triples'];

const findCompounds = createRuleMatcher(COMPOUND_RULES);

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
    const [match] = findCompounds(tokens, index);
    if (match) {
      const { values, unit, separator } = match.tokens.find(isMeasure) ?? token;
      Object.assign(token, { tag: match.rule.tag, values, unit, separator, end: match.tokens.at(-1)?.end });
      nextIndex = index + match.tokens.length;
    } else if (token.tag === 'multiple' && previousTag === 'sets') {
      Object.assign(token, { tag: 'reps', unit: UNITS.rep, values: [MULTIPLE_WORDS.indexOf(token.key) + 1] });
    }
    if (precedesCalorieName(tokens, index)) token.tag = 'calories';
    // These hold no quantity: a date is dropped, and the others are kept as text in a note.
    if (hasTag(token, 'calendar', 'manner', 'zone', 'team')) token.values = [];
    previousTag = token.tag;
    return true;
  });
}

export function tokenizeLine({ text, style }: CleanLine): SourceLine {
  const line: SourceLine = { text, style, tokens: [], isFlagged: false };
  line.tokens = tagCompounds(tagMeasures(tagNames(tagTerms(splitLexemes(line)))));
  return line;
}
