import type { PatternRule } from '../tokenizer/patterns';
import { getText, getValue, hasTag, includesTag, isMeasure, type Token } from '../tokenizer/token';
import { createWordTest } from '../tokenizer/token-classes';
import { RECOVERY_WORDS } from '../vocabulary/cue-words';
import { UNITS } from '../vocabulary/units';
import type { Directive, DirectiveValues, Hint, Rest, Statement } from './statement';

/** `position` restricts a rule to the start of a line or of a clause, or to the opening of a sentence. */
export type Rule = PatternRule & {
  position?: 'lineStart' | 'clauseStart' | 'beforeMovement' | 'beforeName';
  build: (tokens: Token[], measures: Token[]) => Statement;
};

/** A unitless work or rest duration from this value is in seconds; a smaller one is in minutes. */
const MIN_UNITLESS_SECONDS = 10;

const isRecoveryWord = createWordTest(RECOVERY_WORDS);

const readMinutes = (token: Token | undefined) => Math.round(getValue(token) * (token?.unit ? 1 : 60));

function readSeconds(token: Token | undefined, index = 0): number {
  const value = getValue(token, index);
  return Math.round(token?.unit || value >= MIN_UNITLESS_SECONDS ? value : value * 60);
}

/** Unitless work and rest fill a half minute ("40/20") or are "30/15"; a pair of loads rarely does. */
function fillsCycle(work: number, rest: number): boolean {
  return (
    work <= 90 && (work % 10 === 0 || work % 15 === 0) && ((work + rest) % 30 === 0 || work + rest === 45)
  );
}

function isWorkRestPair(tokens: Token[]): boolean {
  const pair = tokens.find((token) => hasTag(token, 'pair', 'timePair'));
  const [work = 0, rest = 0] = pair?.values ?? [];
  if (pair?.unit) return pair.unit !== UNITS.doublePrime || (work % 5 === 0 && rest % 5 === 0);
  return fillsCycle(work, rest);
}

function createRule(
  pattern: string,
  getValues: (measures: Token[]) => DirectiveValues,
  { hint, ...options }: Pick<Rule, 'position' | 'isMatch'> & { hint?: Hint } = {},
): Rule {
  return {
    pattern,
    ...options,
    build: (tokens, measures) => ({ kind: 'directive', tokens, values: getValues(measures), hint }),
  };
}

function createTimedFormatRules(format: 'amrap' | 'emom'): Rule[] {
  const getValues = ([total]: Token[]) => ({ format, totalSec: readMinutes(total) });
  return [
    createRule(`count|sets ${format} link|x? time`, ([count, total]) => ({
      format,
      rounds: getValue(count),
      totalSec: readMinutes(total),
    })),
    createRule(`time link? ${format} !time`, getValues),
    createRule(`count ${format}`, getValues, { position: 'clauseStart' }),
    createRule(`${format} link|x|during? time`, getValues, {
      isMatch: (tokens) => getValue(tokens.at(-1)) >= 60,
    }),
    createRule(`${format} colon|dash|link|x|open? count|times|time !movement|name`, getValues),
    createRule(format, () => ({ format })),
  ];
}

function buildRounds(tokens: Token[], [count]: Token[]): Directive {
  const unit = tokens.find((token) => token.unit)?.unit;
  const isSuperset = /super/i.test(getText(tokens));
  const setHint = isSuperset ? 'superset' : 'sets';
  const hint = unit === UNITS.set ? setHint : unit === UNITS.interval ? 'intervals' : undefined;
  return { kind: 'directive', tokens, values: { rounds: getValue(count) }, hint };
}

function buildRest(tokens: Token[], [duration]: Token[]): Rest {
  const separatesOther = hasTag(
    tokens.findLast((token) => !isMeasure(token)),
    'part',
    'station',
    'filler',
  );
  const scope = includesTag(tokens, 'between') ? (separatesOther ? 'other' : 'rounds') : undefined;
  return { kind: 'rest', tokens, durationSec: duration && readSeconds(duration), scope };
}

const buildText = (tokens: Token[]): Statement => ({ kind: 'text', tokens });
const getWorkRest = (pair: Token | undefined) => ({
  workSec: readSeconds(pair),
  restSec: readSeconds(pair, 1),
});
const getSplitWorkRest = ([work, rest]: Token[]) => ({
  workSec: readSeconds(work),
  restSec: readSeconds(rest),
});
const getTimeCap = ([cap]: Token[]) => ({ timeCapSec: readMinutes(cap) });
const getWork = ([work]: Token[]) => ({ workSec: readSeconds(work) });

const BETWEEN =
  'between every|link? unit|amrap|emom|tabata|intervals|superset|part|station|filler|manner|pace?';
const REST_PATTERNS = [
  `rest|pause ${BETWEEN} colon|dash|link? time`,
  `rest|pause colon|dash|link|during? time|count link? ${BETWEEN}`,
  `time|count link? rest|pause ${BETWEEN}`,
  'rest|pause colon|dash|link|during|open? time',
  'rest colon? count !movement|name',
  'time|count link? rest !time',
  'time link? pause',
];

/** The first rule that matches at a token applies. */
export const DIRECTIVE_RULES: readonly Rule[] = [
  createRule('amrap time work =slash|comma', getWork),
  ...createTimedFormatRules('amrap'),
  ...createTimedFormatRules('emom'),
  createRule('every time count !movement|name|link|alternate', ([interval, total]) => ({
    format: 'emom',
    intervalSec: readMinutes(interval),
    totalSec: readMinutes(total),
  })),
  createRule('every time', ([interval]) => ({ format: 'emom', intervalSec: readMinutes(interval) })),
  createRule('every count =times|x|during', ([interval]) => ({
    format: 'emom',
    intervalSec: readSeconds(interval),
  })),
  createRule('every sets count', ([interval, count]) => ({
    format: 'emom',
    intervalSec: readSeconds(interval),
    rounds: getValue(count),
  })),
  createRule('deathBy', () => ({ format: 'emom' }), { hint: 'deathBy' }),
  createRule('tabata colon|link|open? pair', ([pair]) => ({ format: 'tabata', ...getWorkRest(pair) })),
  createRule('tabata', () => ({ format: 'tabata' })),
  createRule('count roundsForTime', ([count]) => ({ format: 'forTime', rounds: getValue(count) })),
  createRule('roundCount manner', ([count]) => ({ format: 'forTime', rounds: getValue(count) }), {
    isMatch: ([, word]) => word?.key === 'time' || word?.key === 'tiempo',
  }),
  createRule('forTime|roundsForTime', () => ({ format: 'forTime' })),

  createRule('cap colon|dash|at|filler? link? time|count !movement', getTimeCap),
  createRule('time|count dash|link? cap !time|count', getTimeCap),
  createRule('max time =end|stop|close|comma', getTimeCap, { position: 'clauseStart' }),
  createRule('time max =end|stop|close|comma', getTimeCap, { position: 'clauseStart' }),

  createRule('work colon? time', getWork, {
    isMatch: ([word]) => word?.key !== 'on' || !/clock/i.test(word.line.text),
  }),
  // "4 rounds, 3 min each" and "4 3-minute rounds".
  createRule('time every =comma|colon', getWork, { position: 'beforeName' }),
  createRule(
    'count time unit',
    ([count, work]) => ({ rounds: getValue(count), workSec: readSeconds(work) }),
    {
      isMatch: (tokens) => tokens.at(-1)?.unit?.dimension === 'roundCount',
    },
  ),
  createRule('time manner slash|comma|x|and|during? time manner', getSplitWorkRest, {
    isMatch: (tokens) => isRecoveryWord(tokens.at(-1)),
  }),
  createRule('time x time !rest|link', getSplitWorkRest, { position: 'beforeMovement' }),
  createRule('sets count|time !movement|name|work|rest', getSplitWorkRest, {
    position: 'beforeMovement',
    isMatch: ([work, rest]) =>
      getValue(work) >= 20 && getValue(work) >= getValue(rest) && fillsCycle(getValue(work), getValue(rest)),
  }),
  createRule('time|count link? work', getWork),
  { pattern: 'restUntil link? unit? time|count name?', build: buildText },
  // "At 8:00" is a start time rather than a duration.
  { pattern: 'at link? time =end', position: 'beforeName', build: buildText },
  // "30 s on / 30 s of x 8"
  { pattern: 'time link =x|times', build: buildRest },
  ...REST_PATTERNS.map((pattern) => ({ pattern, build: buildRest })),
  { pattern: `time manner? ${BETWEEN}`, position: 'clauseStart', build: buildRest },
  { pattern: 'rest unit? =end|stop|comma|slash|close', position: 'clauseStart', build: buildRest },
  createRule(
    'pair|timePair close? times',
    ([pair, count]) => ({ rounds: getValue(count), ...getWorkRest(pair) }),
    { isMatch: isWorkRestPair },
  ),
  createRule('pair|timePair close? x|during? =roundCount|time', ([pair]) => getWorkRest(pair), {
    isMatch: isWorkRestPair,
  }),
  createRule(
    'sets open? pair|timePair',
    ([count, pair]) => ({ rounds: getValue(count), ...getWorkRest(pair) }),
    {
      isMatch: (tokens) => getValue(tokens[0]) > 2 && isWorkRestPair(tokens),
    },
  ),
  createRule('pair|timePair !movement|name', ([pair]) => getWorkRest(pair), {
    position: 'beforeMovement',
    isMatch: isWorkRestPair,
  }),

  createRule('roundCount =every', () => ({}), { isMatch: ([count]) => getValue(count) === 1 }),
  { pattern: 'x roundCount', build: buildRounds },
  { pattern: 'roundCount', build: buildRounds },
  createRule('count part', ([count]) => ({ rounds: getValue(count) }), {
    isMatch: ([, word]) => /^blo/.test(word?.key ?? ''),
  }),
  createRule('increase|and link? count|reps during|every|manner unit', ([increment]) => ({
    repIncrement: getValue(increment),
  })),
  {
    pattern: 'unit colon? count =end|comma|stop',
    isMatch: ([word]) => word?.unit?.dimension === 'roundCount' && word.key.endsWith('s'),
    build: buildRounds,
  },
  ...(['hyrox', 'intervals', 'quality', 'superset'] as const).map((hint) =>
    createRule(hint, () => ({}), { hint }),
  ),
  createRule('alternate between? !movement|name|implement', () => ({}), {
    hint: 'alternate',
    position: 'clauseStart',
  }),
];
