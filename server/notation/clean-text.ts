/** `replacements` run in order, and only on a text that matches `trigger`. */
type ReplacementGroup = { trigger: RegExp; replacements: (readonly [RegExp, string])[] };

// Every repetition is bounded or anchored, so that clean-up time is linear in the text length.
// A lookbehind follows the first character of its pattern, which lets the engine scan for that character.

/** These run before Unicode normalization, which would change the characters that they match. */
const SYMBOL_GROUPS: readonly ReplacementGroup[] = [
  {
    // Keycap emoji number a list, or count the rounds.
    trigger: /\u20E3/,
    replacements: [
      [/(\d)\uFE0F?\u20E3(?=\d\uFE0F?\u20E3| ?(?:rounds|rondas|vueltas|series|sets))/gi, '$1'],
      [/(\d)\uFE0F?\u20E3/g, '$1) '],
    ],
  },
  {
    trigger: /[´«»×º°¼-¾\u2010-\u201D′″−✕✖➕→➡]/,
    replacements: [
      [/[‘’′´]/g, "'"],
      [/[“”″«»]/g, '"'],
      [/[×✕✖]/g, 'x'],
      [/[‐-―−]/g, '-'],
      [/➕/g, '+'],
      [/(\d) ?[→➡] ?(?=\d)/g, '$1-'],
      [/[¼½¾]/g, ' $&'],
      [/[º°]/g, 'o'],
    ],
  },
  {
    // Invisible characters go, and every emoji but the gender signs becomes a bullet.
    trigger: /[·\u2000-\uFFFF]/,
    replacements: [
      [/\u200D[♀♂]|[\u200B-\u200F\u202A-\u202E\u2060\uFE0F\uFEFF]/g, ''],
      [/[🚹👨]/gu, '♂'],
      [/[🚺👩]/gu, '♀'],
      [/[•·‣‼⁉\u2190-\u23FF\u2500-\u263F\u2643-\u27BF\u2B00-\u2BFF\u{1F000}-\u{1FAFF}]+/gu, ' • '],
    ],
  },
];

/** Replaces the markup of a bold line without digits, and is removed with the other leading decoration. */
const BOLD_PREFIX = '=|';

const TEXT_GROUPS: readonly ReplacementGroup[] = [
  {
    trigger: /[^\S\n ]| {2}/,
    replacements: [
      [/\r\n?|[\u2028\u2029]/g, '\n'],
      [/[^\S\n]+/g, ' '],
    ],
  },
  {
    // WhatsApp puts the date, time and sender before each copied or exported message, which is a new paragraph.
    trigger: /\d:\d\d/,
    replacements: [
      [/^ ?\[[\d/.:, apm-]{8,30}\] (?:[^:\n]{1,40}: ?)?/gim, '\n'],
      [/^ ?\d{1,2}\/\d{1,2}\/\d{2,4},? \d{1,2}:\d\d[ .apm]{0,7} - (?:[^:\n]{1,40}: ?)?/gim, '\n'],
      // "Min 1:12 burpees" holds no clock value.
      [/^([^\w\n]{0,4}min(?:ut[eo])? ?\d):(?=\d)/gim, '$1: '],
    ],
  },
  {
    trigger: /http|</i,
    replacements: [
      [/\[([^[\]\n]{1,80})\]\(http[^)\s]{1,300}\)/gi, '$1'],
      [/^[^\w\n]{0,4}https?:\S+ ?\n/gim, ''],
      [/<\/?[a-z][^<>\n]{0,200}>|https?:\/\/\S+/gi, ''],
    ],
  },
  {
    // WhatsApp markup, where ~text~ is struck out.
    trigger: /[*~_`]|''/,
    replacements: [
      [/(\d)(?:\*| \* )(?=\d)/g, '$1x'],
      [/^ ?\*{1,2}(\p{L}[^*\n\d]{1,60})\*{1,2} ?$/gmu, `${BOLD_PREFIX}$1`],
      [/\*{1,2}([^*\s](?:[^*\n]{0,200}[^*\s])?)\*{1,2}/g, '$1'],
      [/\*(?<=\S\*)( [^*\n]{0,200}[^*\s])\*/g, '$1'],
      // The reference to a footnote.
      [/\*(?<=[a-z]\*)(?= ?[(,@])/gi, ''],
      [/~[^~\s][^~\n]{0,80}[^~\s]~/g, ''],
      [/ ?[_`~]+ ?/g, ' '],
      [/''/g, '"'],
    ],
  },
  {
    // A line that wraps inside parentheses, and a format in quotes.
    trigger: /[("]/,
    replacements: [
      [/(\([^()\n]{1,200})\n ?(?=\p{L}{2}[^()\n]{0,200}\))/gu, '$1 '],
      [/"(for time|por tiempo|amrap|emom)"/gi, '$1'],
    ],
  },
  {
    // Line breaks that were lost in copying.
    trigger: /[a-z][A-Z]/,
    replacements: [
      [/CrossFit/g, 'Crossfit'],
      [/([a-z]{2}s)(?=[A-Z][A-Za-z])/g, '$1 • '],
      [/([a-z]{2})(?=[A-Z][A-Za-z])/g, '$1 '],
    ],
  },
  {
    // Fractions, which would otherwise read as pairs.
    trigger: /[13][/⁄][24]|medi|half/i,
    replacements: [
      [/\b(\d) 1[/⁄]2(?=[ -]?(?:pood|mil|km|min|body))/gi, '$1.5'],
      [/\b(?:1[/⁄]2|medi[oa]|half(?: an?)?)(?=[ -]?(?:pood|mil|km|kil[oó]m|min|hora|hour|body))/gi, '0.5'],
      [/\b1[/⁄]4(?=[ -]?mil)/gi, '0.25'],
      [/\b3[/⁄]4(?=[ -]?(?:mil|body))/gi, '0.75'],
      [/\b(\d{1,2}) min(?:utos?)? y medio/gi, '$1:30'],
      [/\b(?:un )?minuto y medio/gi, '1:30'],
    ],
  },
  {
    // "4 time", "10 L/10 R", "2x24 kg / 2x16 kg" and "21-15 and 9 reps".
    trigger: /4 time|\d ?l ?\/|\/ ?2 ?x|\d rep/i,
    replacements: [
      [/(\d) ?l ?\/ ?(\d{1,3}) ?r\b/gi, '$1/$2'],
      [/\b4 time\b/gi, 'for time'],
      [/(\b2 ?x ?[\d.,]{1,5} ?[a-z#]{0,3}) ?\/ ?2 ?x ?/gi, '$1/'],
      [/(\d[-,] ?\d{1,3})[-,]? (?:and|y) (?=\d{1,3} rep)/gi, '$1-'],
    ],
  },
];

/** "21, 15, 9" and "21 15 9". */
const SEPARATED_SCHEME = /\d(?<![\d/x.,-]\d)\d?(,|, | )\d{1,2}(?:\1\d{1,2}){1,30}(?![\d/:%]|[.,]\d)/gi;
/** "10-9-8...1", "2-4-6-...-20", "del 10 al 1". */
const ELIDED_SCHEME =
  /(\d(?<![\d/.-]\d)\d{0,2})(?:-(\d{1,3})(?:-\d{1,3}){0,5}[ ,-]{0,2}\.{2,4}[ ,-]{0,2}(?:hasta |to )?(\d{1,3})|(?:-| (?:al?|to|down to|hasta) )(1))(?![\d/:%-]|[.,]\d)/gi;
const MAX_ELIDED_STEP_COUNT = 30;
const LEADING_DECORATION = /^(?:[ •*>#=|-]|\+(?!\d)|\.(?!\d|\.*$))+/;
const TRAILING_DECORATION = /[ •*=|-](?<![ •*=|-]{2})[ •*=|-]*$/;

/** `style` is `heading` for a Markdown heading, `bold` between asterisks, and `footnote` after a lone asterisk. */
export type CleanLine = { text: string; style: 'heading' | 'bold' | 'footnote' | 'plain' };

function applyGroup(text: string, { trigger, replacements }: ReplacementGroup): string {
  if (!trigger.test(text)) return text;
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function cleanLine(line: string): CleanLine {
  const text = line.replace(LEADING_DECORATION, '').replace(TRAILING_DECORATION, '');
  if (line.startsWith(BOLD_PREFIX)) return { text, style: 'bold' };
  if (/^#+ /.test(line)) return { text, style: 'heading' };
  return { text, style: /^ ?\*+[^*]+$/.test(line) ? 'footnote' : 'plain' };
}

function expandScheme(text: string, ...fields: (string | undefined)[]): string {
  const [first, second, last, impliedLast] = fields;
  const step = second ? Number(second) - Number(first) : -1;
  const stepCount = (Number(last ?? impliedLast) - Number(first)) / step;
  if (!Number.isInteger(stepCount) || stepCount < 4 || stepCount > MAX_ELIDED_STEP_COUNT) return text;
  return Array.from({ length: stepCount + 1 }, (_, index) => Number(first) + index * step).join('-');
}

/** Splits `text` into lines without markup, links, emoji, bullets or message headers. Blank lines are kept. */
export function cleanText(text: string): CleanLine[] {
  const lines = TEXT_GROUPS.reduce(applyGroup, SYMBOL_GROUPS.reduce(applyGroup, text).normalize('NFKC'))
    .replace(SEPARATED_SCHEME, (scheme, separator: string) => scheme.replaceAll(separator, '-'))
    .replace(ELIDED_SCHEME, expandScheme)
    .split('\n')
    .map(cleanLine);
  // In a double-spaced text, only a second blank line separates paragraphs.
  const isDoubleSpaced =
    lines.length > 6 && lines.every((line, index) => !line.text || !lines[index + 1]?.text);
  return isDoubleSpaced ? lines.filter((_, index) => !lines[index - 1]?.text) : lines;
}
