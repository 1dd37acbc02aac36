import { INDEXED_TERMS, SEARCH_INDEX, type IndexedMovement, type IndexedName } from './search-index';
import {
  getFuzzyCost,
  getLiteralCost,
  tokenizeText,
  type TermCostFunction,
  type TokenizedText,
} from './search-terms';
import type { Movement } from './types';

/** Bounds the work for pasted text; no movement name approaches this length. */
const MAX_QUERY_LENGTH = 200;

const EXACT_NAME_COST = -1;
const ALIAS_COST = 0.25;
const EXTRA_WORD_COST = 0.5;
const OTHER_NAME_COST = 1.5;
const UNKNOWN_WORD_COST = 5;

/** The cost of each indexed term that one query word matches. */
type TermCosts = ReadonlyMap<string, number>;

function matchTerms(word: string, getCost: TermCostFunction): TermCosts {
  const termCosts = new Map<string, number>();
  for (const term of INDEXED_TERMS) {
    const cost = getCost(word, term);
    if (cost < Infinity) termCosts.set(term, cost);
  }
  return termCosts;
}

function getLowestCost(termCosts: TermCosts, terms: readonly string[]): number {
  return terms.reduce((lowestCost, term) => Math.min(lowestCost, termCosts.get(term) ?? Infinity), Infinity);
}

/** Every word must match, in any order: in `name`, or at a higher cost elsewhere in `entry`. */
function getWordsCost(wordMatches: readonly TermCosts[], name: IndexedName, entry: IndexedMovement): number {
  if (wordMatches.length === 0) return Infinity;
  let cost = EXTRA_WORD_COST * Math.max(0, name.wordCount - wordMatches.length);
  for (const termCosts of wordMatches) {
    cost += Math.min(
      getLowestCost(termCosts, name.terms),
      OTHER_NAME_COST + getLowestCost(termCosts, entry.terms),
    );
    if (cost === Infinity) break;
  }
  return cost;
}

/** Compares the whole query with the whole name. An exact match outranks the same words in another order. */
function getCompactCost(compactQuery: string, name: IndexedName, getCost: TermCostFunction): number {
  const cost = getCost(compactQuery, name.compactText);
  return cost === 0 ? EXACT_NAME_COST : cost + EXTRA_WORD_COST * (name.wordCount - 1);
}

function rankMovements({ words, compactText }: TokenizedText, isFuzzy: boolean): Movement[] {
  const getCost = isFuzzy ? getFuzzyCost : getLiteralCost;
  const wordMatches = words
    .map((word) => matchTerms(word, getCost))
    .filter(({ size }) => size > 0 || !isFuzzy);
  const unknownWordsCost = UNKNOWN_WORD_COST * (words.length - wordMatches.length);
  const getNameCost = (name: IndexedName, entry: IndexedMovement) =>
    (name.isAlias ? ALIAS_COST : 0) +
    Math.min(
      unknownWordsCost + getWordsCost(wordMatches, name, entry),
      getCompactCost(compactText, name, getCost),
    );

  return SEARCH_INDEX.map((entry) => ({
    movement: entry.movement,
    cost: Math.min(...entry.names.map((name) => getNameCost(name, entry))),
  }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ movement }) => movement);
}

/**
 * Returns the movements whose name, alias or abbreviation in either language matches `query`, best first.
 * Misspelled and unknown words are tolerated only when nothing matches as typed. A blank `query` returns
 * every movement, the common ones first.
 */
export function searchMovements(query: string): Movement[] {
  if (query.trim() === '') return SEARCH_INDEX.map(({ movement }) => movement);
  const tokenizedQuery = tokenizeText(query);
  if (tokenizedQuery.words.length === 0 || query.length > MAX_QUERY_LENGTH) return [];
  const literalResults = rankMovements(tokenizedQuery, false);
  return literalResults.length > 0 ? literalResults : rankMovements(tokenizedQuery, true);
}
