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
  // The date, time and sender that WhatsApp puts before a copied or exported message.
  [/^ ?\[[\d/.:, apm-]{8,30}\] (?:[^:\n]{1,40}: ?)?/gim, ''],
  [/^ ?\d{1,2}\/\d{1,2}\/\d{2,4},? \d{1,2}:\d\d[ .apm]{0,7} - (?:[^:\n]{1,40}: ?)?/gim, ''],
  [/\[([^[\]\n]{1,80})\]\(http[^)\s]{1,300}\)/gi, '$1'],
  [/<\/?[a-z][^<>\n]{0,200}>|https?:\/\/\S+/gi, ''],
  [/(\d) ?\* ?(?=\d+(?![^*\n]{0,80}\*))(?<!\*[^*\n]{1,80}\* ?)/g, '$1x'],
  [/\*{1,2}([^*\s](?:[^*\n]{0,200}[^*\s])?)\*{1,2}/g, '$1'],
  [/[_`]/g, ' '],
  [/''/g, '"'],
];

/** Rewrites number spellings that the tokenizer would otherwise split or join wrongly. */
const NUMBER_REPLACEMENTS: readonly Replacement[] = [
  [/\b(\d) {1,2}1[/⁄]2(?=[ -]?(?:pood|mil|km|min|body))/gi, '$1.5'],
  [/\b(?:1[/⁄]2|medi[oa]|half(?: an?)?)(?=[ -]?(?:pood|mil|km|kil[oó]m|min|hora|hour|body))/gi, '0.5'],
  [/\b1[/⁄]4(?=[ -]?mil)/gi, '0.25'],
  [/\b(\d{1,2}) min(?:utos?)? y medio/gi, '$1:30'],
  [/\b(?:un )?minuto y medio/gi, '1:30'],
  [/^(\W{0,4}min(?:ut[eo])? ?\d):(?=\d)/gim, '$1: '],
  [/(\d[-,] ?\d{1,3})[-,]? (?:and|y) (?=\d{1,3} rep)/gi, '$1-'],
];

const SEPARATED_SCHEME = /(?<![\d/x.,-])\d{1,2}(,|, | )\d{1,2}(?:\1\d{1,2}){1,30}(?![\d/:%]|[.,]\d)/gi;
const LEADING_DECORATION = /^(?:[ •*>#=~+|-]|\.(?!\d|\.*$))+/;
const TRAILING_DECORATION = /(?<![ •*=~|-])[ •*=~|-]+$/;

export type CleanLine = { text: string; isHeading: boolean };

function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Splits `text` into lines without markup, links, emoji, bullets or message headers. Blank lines are kept. */
export function cleanText(text: string): CleanLine[] {
  const plainText = /[^\n -~À-Öà-ü]/.test(text)
    ? applyReplacements(text, CHARACTER_REPLACEMENTS).normalize('NFKC')
    : text;
  const lines = applyReplacements(applyReplacements(plainText, MARKUP_REPLACEMENTS), NUMBER_REPLACEMENTS)
    .replace(SEPARATED_SCHEME, (scheme, separator: string) => scheme.replaceAll(separator, '-'))
    .split('\n')
    .map((line) => ({
      text: line.replace(LEADING_DECORATION, '').replace(TRAILING_DECORATION, ''),
      isHeading: /^#+ /.test(line),
    }));
  // In a double-spaced text, only a second blank line separates paragraphs.
  const isDoubleSpaced =
    lines.length > 6 && lines.every((line, index) => !line.text || !lines[index + 1]?.text);
  return isDoubleSpaced ? lines.filter((_, index) => !lines[index - 1]?.text) : lines;
}
