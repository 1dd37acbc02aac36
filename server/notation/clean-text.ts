type Replacement = readonly [pattern: RegExp, replacement: string];

// Every repetition is bounded or anchored, so that clean-up time is linear in the text length.

const CHARACTER_REPLACEMENTS: readonly Replacement[] = [
  [/(\d)\uFE0F?\u20E3(?=\d\uFE0F?\u20E3)/g, '$1'],
  [/(\d)\uFE0F?\u20E3(?= ?(?:rounds|rondas|vueltas|series|sets))/gi, '$1 '],
  [/(\d)\uFE0F?\u20E3/g, '$1) '],
  [/\u200D[♀♂]|[\u200B-\u200F\u202A-\u202E\u2060\uFE0F\uFEFF]/g, ''],
  [/[‘’′´]/g, "'"],
  [/[“”″«»]/g, '"'],
  [/[×✕✖]/g, 'x'],
  [/[‐-―−]/g, '-'],
  [/➕/g, '+'],
  [/(?<=\d) ?[→➡] ?(?=\d)/g, '-'],
  [/[🚹👨]/gu, '♂'],
  [/[🚺👩]/gu, '♀'],
  [/[¼½¾]/g, ' $&'],
  [/[º°]/g, 'o'],
  [
    /(?![♀♂])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}•·‣\u2190-\u21FF\u2500-\u27BF]/gu,
    ' • ',
  ],
];

const MARKUP_REPLACEMENTS: readonly Replacement[] = [
  [/\r\n?|[\u2028\u2029]/g, '\n'],
  [/[^\S\n]+/g, ' '],
  // The date, time and sender that WhatsApp puts before a copied or exported message, which is a new paragraph.
  [/^ ?\[[\d/.:, apm-]{8,30}\] (?:[^:\n]{1,40}: ?)?/gim, '\n'],
  [/^ ?\d{1,2}\/\d{1,2}\/\d{2,4},? \d{1,2}:\d\d[ .apm]{0,7} - (?:[^:\n]{1,40}: ?)?/gim, '\n'],
  [/\[([^[\]\n]{1,80})\]\(http[^)\s]{1,300}\)/gi, '$1'],
  [/^\W{0,4}https?:\S+ ?\n/gim, ''],
  [/<\/?[a-z][^<>\n]{0,200}>|https?:\/\/\S+/gi, ''],
  [/(?<=\d)(?:\*| \* )(?=\d)/g, 'x'],
  [/\*{1,2}([^*\s](?:[^*\n]{0,200}[^*\s])?)\*{1,2}/g, '$1'],
  // WhatsApp shows ~text~ as struck out.
  [/~[^~\s][^~\n]{0,80}[^~\s]~/g, ''],
  [/[_`~]/g, ' '],
  // Line breaks that were lost in copying.
  [/([a-z]{2}s)(?=[A-Z][A-Za-z])/g, '$1 • '],
  [/([a-z]{2})(?=[A-Z][A-Za-z])/g, '$1 '],
  [/''/g, '"'],
];

/** Rewrites number spellings that the tokenizer would otherwise split or join wrongly. */
const NUMBER_REPLACEMENTS: readonly Replacement[] = [
  [/\b(\d) {1,2}1[/⁄]2(?=[ -]?(?:pood|mil|km|min|body))/gi, '$1.5'],
  [/\b(?:1[/⁄]2|medi[oa]|half(?: an?)?)(?=[ -]?(?:pood|mil|km|kil[oó]m|min|hora|hour|body))/gi, '0.5'],
  [/\b4 time\b/gi, 'for time'],
  [/\b1[/⁄]4(?=[ -]?mil)/gi, '0.25'],
  [/(\b2 ?x ?[\d.,]{1,5} ?[a-z#]{0,3}) ?\/ ?2 ?x ?/gi, '$1/'],
  [/\b(\d{1,2}) min(?:utos?)? y medio/gi, '$1:30'],
  [/\b(?:un )?minuto y medio/gi, '1:30'],
  [/^(\W{0,4}min(?:ut[eo])? ?\d):(?=\d)/gim, '$1: '],
  [/(\d[-,] ?\d{1,3})[-,]? (?:and|y) (?=\d{1,3} rep)/gi, '$1-'],
];

const SEPARATED_SCHEME = /(?<![\d/x.,-])\d{1,2}(,|, | )\d{1,2}(?:\1\d{1,2}){1,30}(?![\d/:%]|[.,]\d)/gi;
/** "10-9-8...1", "2-4-6-...-20", "del 10 al 1". */
const ELIDED_SCHEME =
  /(?<![\d/.-])(\d{1,3})(?:-(\d{1,3})(?:-\d{1,3}){0,5}[ ,-]{0,2}\.{2,4}[ ,-]{0,2}(?:hasta |to )?(\d{1,3})|(?:-| (?:al?|to|down to|hasta) )(1))(?![\d/:%-]|[.,]\d)/gi;
const MAX_ELIDED_STEP_COUNT = 30;
const LEADING_DECORATION = /^(?:[ •*>#=|-]|\+(?!\d)|\.(?!\d|\.*$))+/;
const TRAILING_DECORATION = /(?<![ •*=|-])[ •*=|-]+$/;

/** `style` is `heading` for a Markdown heading, and `footnote` after a lone asterisk. */
export type CleanLine = { text: string; style: 'heading' | 'footnote' | 'plain' };

function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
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
  const plainText = /[^\n -~À-Öà-ü]/.test(text)
    ? applyReplacements(text, CHARACTER_REPLACEMENTS).normalize('NFKC')
    : text;
  const lines = applyReplacements(applyReplacements(plainText, MARKUP_REPLACEMENTS), NUMBER_REPLACEMENTS)
    .replace(SEPARATED_SCHEME, (scheme, separator: string) => scheme.replaceAll(separator, '-'))
    .replace(ELIDED_SCHEME, expandScheme)
    .split('\n')
    .map((line): CleanLine => ({
      text: line.replace(LEADING_DECORATION, '').replace(TRAILING_DECORATION, ''),
      style: /^#+ /.test(line) ? 'heading' : /^ ?\*+[^*]+$/.test(line) ? 'footnote' : 'plain',
    }));
  // In a double-spaced text, only a second blank line separates paragraphs.
  const isDoubleSpaced =
    lines.length > 6 && lines.every((line, index) => !line.text || !lines[index + 1]?.text);
  return isDoubleSpaced ? lines.filter((_, index) => !lines[index - 1]?.text) : lines;
}
