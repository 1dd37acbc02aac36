import { splitList } from '@/lib/text/split-list';

import { PRACTICE_WORDS, REMAINDER_WORDS } from '../vocabulary/cue-words';
import { STIMULUS_WORDS } from '../vocabulary/prose-words';
import type { Tag, Token } from './token';

/** Resolves to `List` when each of its space-separated words is a tag, and to `never` otherwise. */
type TagList<List extends string> = List extends `${infer Head extends Tag} ${infer Rest}`
  ? `${Head} ${TagList<Rest>}`
  : List & Tag;

type TokenTest = (token: Token | undefined) => boolean;

export function createTagTest<List extends string>(list: List & TagList<List>): TokenTest {
  const tags = new Set<string | undefined>(list.split(' '));
  return (token) => tags.has(token?.tag);
}

/** Returns a test for the phrases of a comma-separated vocabulary list. */
export function createWordTest(list: string): TokenTest {
  const keys = new Set<string | undefined>(splitList(list));
  return (token) => keys.has(token?.key);
}

export const isQuantity = createTagTest('count reps repMax scheme sum times calories distance time max');
export const isName = createTagTest('movement name');
export const isSeparator = createTagTest('comma colon dash slash stop and');
export const isTimerKeyword = createTagTest('amrap emom tabata deathBy');
export const isStimulusWord = createWordTest(STIMULUS_WORDS);

export const isGenitive = createWordTest('of, de');
export const isPracticeWord = createWordTest(PRACTICE_WORDS);
export const isRemainderWord = createWordTest(REMAINDER_WORDS);
