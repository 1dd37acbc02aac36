import { compareByDate } from '@/lib/dates/compare-by-date';
import { findMatchingResults, getCandidateKey } from '@/lib/results/attempt-group';
import { rankAttempts, type Attempt } from '@/lib/results/records';
import type { Result } from '@/lib/results/schema';
import { memoizeByIdentity } from '@/lib/utils/memoize-by-identity';

export type HistoryIndex = {
  /** Newest first. */
  results: readonly Result[];
  /** The ids of the workouts that have a result. */
  workoutIds: ReadonlySet<string>;
  /** Returns every attempt at the prescription of `result`, oldest first. */
  listAttempts(result: Result): readonly Attempt[];
  getAttempt(result: Result): Attempt;
};

function createHistoryIndex(records: ReadonlyMap<string, Result>): HistoryIndex {
  const results = [...records.values()].sort((first, second) => compareByDate(second, first));
  const candidatesByKey = new Map<string, Result[]>();
  for (const result of results) {
    const key = getCandidateKey(result.partSnapshot);
    const group = candidatesByKey.get(key);
    if (group) group.push(result);
    else candidatesByKey.set(key, [result]);
  }
  const rankingsById = new Map<string, { attempt: Attempt; attempts: Attempt[] }>();

  /** Ranks a prescription on first use. */
  function getRanking(result: Result) {
    const { id, workoutTitle, partSnapshot } = result;
    if (!rankingsById.has(id)) {
      const candidates = candidatesByKey.get(getCandidateKey(partSnapshot)) ?? [];
      const attempts = rankAttempts(findMatchingResults(candidates, workoutTitle, partSnapshot));
      for (const attempt of attempts) rankingsById.set(attempt.result.id, { attempt, attempts });
    }
    const unrankedAttempt = { result, isPR: false, isBest: false };
    return rankingsById.get(id) ?? { attempt: unrankedAttempt, attempts: [unrankedAttempt] };
  }

  return {
    results,
    workoutIds: new Set(results.map((result) => result.workoutId)),
    listAttempts: (result) => getRanking(result).attempts,
    getAttempt: (result) => getRanking(result).attempt,
  };
}

/** Returns the index of one state of the result collection. Every screen shares the same instance. */
export const getHistoryIndex = memoizeByIdentity(createHistoryIndex);
