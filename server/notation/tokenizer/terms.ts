import { MOVEMENTS } from '@/lib/movements/catalog';
import { getMovementSpellings } from '@/lib/movements/match-movement';
import { createSpellingSuggester } from '@/lib/text/spelling';
import { splitList } from '@/lib/text/split-list';

import { CORRECTABLE_KEYWORDS, KEYWORDS, type KeywordTag } from '../vocabulary/keywords';
import { NUMBER_WORDS, REP_MAX_PHRASES, UNITS } from '../vocabulary/units';
import { splitLexemes } from './lexemes';
import { hasTag, type Token } from './token';

type Term = Pick<Token, 'tag'> & Partial<Pick<Token, 'unit' | 'values'>>;
type TrieNode = { term?: Term; children: Map<string, TrieNode> };

const SPANISH_VERB = /^.{2,}(?:[aei]mos|[ae]ndo|[^bel]ar)$/;

const root: TrieNode = { children: new Map() };
const suggestKeywords = createSpellingSuggester(splitList(CORRECTABLE_KEYWORDS));

function splitKeys(text: string): string[] {
  return splitLexemes({ text, style: 'plain', tokens: [], isFlagged: false }).map(({ key }) => key);
}

/** A later term replaces the tag of an earlier one and keeps its unit: "in" is a keyword and a unit. */
function addTerm(phrases: readonly string[], term: Term): void {
  for (const phrase of phrases) {
    let node = root;
    for (const key of splitKeys(phrase)) {
      const child = node.children.get(key) ?? { children: new Map() };
      node.children.set(key, child);
      node = child;
    }
    node.term = { ...node.term, ...term };
  }
}

/** Each word of the vocabulary also matches with a final "s". */
const listForms = (key: string) => (key.length > 2 && key.endsWith('s') ? [key, key.slice(0, -1)] : [key]);

function findWordTerm(key: string): Term | undefined {
  return listForms(key)
    .map((form) => root.children.get(form)?.term)
    .find(Boolean);
}

for (const unit of Object.values(UNITS)) addTerm(splitList(unit.spellings), { tag: 'unit', unit });
for (const [tag, list] of Object.entries(KEYWORDS)) addTerm(splitList(list), { tag: tag as KeywordTag });
for (const [tag, table] of [
  ['numberWord', NUMBER_WORDS],
  ['repMax', REP_MAX_PHRASES],
] as const) {
  for (const [value, list] of Object.entries(table))
    addTerm(splitList(list), { tag, values: [Number(value)] });
}

// A spelling that holds a keyword or a number, such as "clean and jerk" or "toes 2 bar", is kept as one word.
const spellings = MOVEMENTS.flatMap(getMovementSpellings);
const movementKeys = new Set(spellings.flatMap(splitKeys));
const isReservedKey = (key: string) =>
  /^\d/.test(key) || !['link', 'word', 'dash'].includes(findWordTerm(key)?.tag ?? 'word');
addTerm(
  spellings.filter((spelling) => splitKeys(spelling).length > 1 && splitKeys(spelling).some(isReservedKey)),
  { tag: 'word' },
);

/** Returns the longest term below `node` that starts at `index`, and the index of its last lexeme. */
function findLongestTerm(
  node: TrieNode,
  lexemes: readonly Token[],
  index: number,
): { term: Term; lastIndex: number } | undefined {
  const key = lexemes[index]?.key ?? '';
  let longestMatch = node.term && { term: node.term, lastIndex: index - 1 };
  if (node.children.size === 0) return longestMatch;
  for (const form of listForms(key)) {
    const child = node.children.get(form);
    const match = child && findLongestTerm(child, lexemes, index + 1);
    if (match && (!longestMatch || match.lastIndex > longestMatch.lastIndex)) longestMatch = match;
  }
  return longestMatch;
}

/** Reads a word outside the vocabulary as a misspelled keyword or as a conjugated verb. */
function inferTerm({ tag, key }: Token, previous: Token | undefined): Term | undefined {
  if (tag !== 'word' || key.length < 4 || movementKeys.has(key)) return undefined;
  const [keyword] = suggestKeywords(key);
  if (keyword) return findWordTerm(keyword);
  return SPANISH_VERB.test(key) && !hasTag(previous, 'number', 'word') ? { tag: 'filler' } : undefined;
}

/** Merges the lexemes of each vocabulary phrase into one token with the phrase's tag. */
export function tagTerms(lexemes: readonly Token[]): Token[] {
  let nextIndex = 0;
  return lexemes.filter((token, index) => {
    if (index < nextIndex) return false;
    if (!root.children.has(token.key) && token.tag !== 'word') return true;
    const { term, lastIndex } = findLongestTerm(root, lexemes, index) ?? {
      term: inferTerm(token, lexemes[index - 1]),
      lastIndex: index,
    };
    for (const lexeme of lexemes.slice(index + 1, lastIndex + 1)) {
      token.key += ` ${lexeme.key}`;
      token.end = lexeme.end;
    }
    token.tag = term?.tag ?? token.tag;
    token.unit = term?.unit;
    if (term) token.values = term.values ?? [];
    nextIndex = lastIndex + 1;
    return true;
  });
}
