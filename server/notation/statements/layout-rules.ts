import { flagTokens, getValue, hasTag, includesTag, type Tag, type Token } from '../tokenizer/token';
import { UNITS } from '../vocabulary/units';
import type { Rule } from './rules';
import type { Heading, Marker, SectionRole } from './statement';

const SECTION_ROLES: Partial<Record<Tag, SectionRole>> = {
  warmup: 'warmup',
  cooldown: 'cooldown',
  strengthSection: 'strength',
  section: 'conditioning',
  level: 'notes',
  remark: 'notes',
};
/** The tags that a single letter from A to H can have. */
const LETTER = 'link|name|manner|every|gender';

const isLetter = (token: Token | undefined) => /^[a-h]$/.test(token?.key ?? '');
const isMinuteWord = (token: Token) => token.unit === UNITS.minute || token.unit === UNITS.m;
const isSingleNumber = (tokens: Token[]) => !tokens.some((token) => token.tag === 'count' && token.separator);
const isMinuteLabel = (tokens: Token[]) => tokens.some(isMinuteWord) && isSingleNumber(tokens);

/** "Level 2" heads a version of its own, unless its line gives that level's loads or movements. */
const isLevelHeading = ([level]: Token[]) =>
  !includesTag(level?.line.tokens ?? [], 'movement', 'load', 'pair');

function buildHeading(tokens: Token[], [duration]: Token[]): Heading {
  const isNumberedLevel = hasTag(tokens[0], 'level') && hasTag(tokens[1], 'count');
  if (isNumberedLevel) flagTokens(tokens);
  const role = (!isNumberedLevel && tokens.map(({ tag }) => SECTION_ROLES[tag]).find(Boolean)) || 'plain';
  return {
    kind: 'heading',
    tokens,
    role,
    durationSec: hasTag(duration, 'time') ? getValue(duration) : undefined,
  };
}

function createMarkerRule(
  style: Marker['style'],
  pattern: string,
  options: Omit<Rule, 'pattern' | 'build'> = {},
): Rule {
  return { pattern, ...options, build: (tokens) => ({ kind: 'marker', tokens, style }) };
}

/** Rules for the headings and markers that divide a text. */
export const LAYOUT_RULES: readonly Rule[] = [
  { pattern: 'section|strengthSection open|dash? time close? =end|colon', build: buildHeading },
  { pattern: 'section|strengthSection unit? count|pair =end|colon|dash', build: buildHeading },
  { pattern: 'section|strengthSection =colon', build: buildHeading },
  { pattern: 'section|strengthSection', position: 'beforeName', build: buildHeading },
  { pattern: 'name section|strengthSection =end|open|colon', position: 'clauseStart', build: buildHeading },
  { pattern: 'warmup|cooldown !name|manner|then', position: 'clauseStart', build: buildHeading },
  {
    pattern: 'level count =end|colon|time|amrap|emom',
    position: 'lineStart',
    isMatch: isLevelHeading,
    build: buildHeading,
  },
  { pattern: 'level colon? =end', position: 'lineStart', build: buildHeading },
  {
    pattern: 'remark colon? =end',
    position: 'lineStart',
    isMatch: ([word]) => /^not[ae]s$/.test(word?.key ?? ''),
    build: buildHeading,
  },
  { pattern: 'selectedLevel', build: buildHeading },
  { pattern: 'part count !movement', build: buildHeading },
  { pattern: `part ${LETTER}`, isMatch: ([, label]) => isLetter(label), build: buildHeading },
  { pattern: 'ordinal part', build: buildHeading },

  createMarkerRule('minute', 'unit stop? count|scheme', { position: 'clauseStart', isMatch: isMinuteLabel }),
  createMarkerRule('minute', 'unit count colon', { isMatch: isMinuteLabel }),
  createMarkerRule('minute', 'ordinal|odd|even unit', { isMatch: isMinuteLabel }),
  createMarkerRule('minute', 'unit odd|even', { isMatch: isMinuteLabel }),
  createMarkerRule('minute', 'odd|even =colon|dash'),
  createMarkerRule('minute', 'odd|even =count|pair|calories|distance|time|max|rest', {
    position: 'clauseStart',
  }),
  // "O:" for the odd minutes.
  createMarkerRule('minute', 'or colon|dash|close', {
    position: 'lineStart',
    isMatch: ([word]) => word?.key === 'o',
  }),
  createMarkerRule('station', 'station count'),
  createMarkerRule('station', `count ${LETTER} =end|colon|close|stop`, {
    position: 'lineStart',
    isMatch: ([, letter]) => isLetter(letter),
  }),
  createMarkerRule('station', 'intervals count =colon'),
  createMarkerRule('station', 'zone', { position: 'lineStart' }),
  createMarkerRule('number', 'count stop|close|colon !end', {
    position: 'clauseStart',
    isMatch: isSingleNumber,
  }),
  createMarkerRule('number', 'count dash =count|calories|distance|time|max|rest', { position: 'lineStart' }),
  createMarkerRule('number', 'unit count =colon|dash', {
    position: 'lineStart',
    isMatch: (tokens) => tokens[0]?.unit === UNITS.set && isSingleNumber(tokens),
  }),
  createMarkerRule('letter', `${LETTER} count? stop|close|colon|dash`, {
    position: 'clauseStart',
    isMatch: ([letter, next]) => isLetter(letter) && (hasTag(next, 'dash') || letter?.end === next?.start),
  }),

  {
    pattern: 'buyIn|cashOut !name|remark',
    build: (tokens) => ({
      kind: 'lineType',
      tokens,
      lineType: hasTag(tokens[0], 'buyIn') ? 'buyIn' : 'cashOut',
    }),
  },
  // "Sets 1-2: RPE 6"
  {
    pattern: 'unit count colon manner =end',
    position: 'lineStart',
    build: (tokens) => ({ kind: 'note', tokens }),
  },
  { pattern: 'then', build: (tokens) => ({ kind: 'transition', tokens }) },
];
