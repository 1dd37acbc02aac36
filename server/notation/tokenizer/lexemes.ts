import { normalizeText } from '@/lib/text/normalize-text';

import { createToken, type SourceLine, type Tag, type Token } from './token';

const THOUSANDS = String.raw`[1-9]\d?[.,]\d{3}(?!\d)`;

/** The first pattern that matches at a position gives the tag. */
const LEXEME_PATTERNS: readonly (readonly [Tag, string])[] = [
  // The "x" and the "m" of "25xBurpees" and "400mRun".
  ['word', String.raw`(?<=\d)(?:x|m(?=[bcfhlrsw]\p{L}{2}))`],
  // Abbreviations such as T2B and S2OH are words.
  ['word', String.raw`[cgkst]2(?:oh|[beor])s?(?!\p{L})|\p{L}+(?:'\p{L}+)?`],
  // A tempo such as 3-1-X-1 or 31X1.
  ['manner', String.raw`\d-\d-x-\d|[2-5][1-4]x[0-3](?!\d)`],
  ['clock', String.raw`(?:\d{1,2}(?::[0-5]\d){1,2}|(?<![\p{L}\d)'"]):\d\d)(?!\d)`],
  ['number', String.raw`${THOUSANDS}|\d+(?:[.,]\d{1,2}(?!\d))?|(?<!\S)\.\d+`],
  ['quoted', String.raw`(?<![^ (:])"(?:\p{L}[^"\d]{0,50})?[\d.]{0,5}"`],
  ['ellipsis', String.raw`\.{2,}`],
  ['comma', ','],
  ['manner', String.raw`\S`],
];
const LEXEME_PATTERN = new RegExp(LEXEME_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'giu');
const NON_ASCII_PATTERN = /[^ -~]/;
const THOUSANDS_PATTERN = new RegExp(`^${THOUSANDS}`);

function parseNumber(text: string): number {
  if (!text.includes('.') && !text.includes(',')) return Number(text);
  return Number(text.replace(/[.,]/, THOUSANDS_PATTERN.test(text) ? '' : '.'));
}

function parseClock(text: string): number {
  return text.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0);
}

/** Splits `line` into words, numbers, clock values, quoted names and single symbols. */
export function splitLexemes(line: SourceLine): Token[] {
  const tokens: Token[] = [];
  const isAscii = !NON_ASCII_PATTERN.test(line.text);
  for (let match; (match = LEXEME_PATTERN.exec(line.text));) {
    const [text] = match;
    const tag = LEXEME_PATTERNS[match.indexOf(text, 1) - 1]?.[0] ?? 'manner';
    const key = !isAscii && NON_ASCII_PATTERN.test(text) ? normalizeText(text) : text.toLowerCase();
    const token = createToken(tag, key, line, match.index, match.index + text.length);
    if (tag === 'number') token.values = [parseNumber(text)];
    if (tag === 'clock') token.values = [parseClock(text)];
    tokens.push(token);
  }
  return tokens;
}
