import { compareByDate } from '@/lib/dates/compare-by-date';
import type { PartDraft } from '@/lib/workout/schema';

import { findMatchingResults } from './attempt-group';
import type { Result } from './schema';
import { compareScores, getScore, getScoreScale, type Score } from './score';

/** A result compared with the other results of its series: those with the same Rx status and score scale. */
export type Attempt = {
  result: Result;
  score?: Score;
  /** Undefined for a result without a score. */
  seriesKey?: string;
  /** The score of the attempt before this one. */
  previousScore?: Score;
  /** True when the score beat every earlier one. A first attempt or a tie is not a PR. */
  isPR: boolean;
  /** True for the earliest attempt with the best score. */
  isBest: boolean;
};

/** Compares results that match one prescription, and returns them oldest first. */
export function rankAttempts(matchingResults: readonly Result[]): Attempt[] {
  const seriesByKey = new Map<string, { bestAttempt: Attempt; bestScore: Score; lastScore: Score }>();
  return [...matchingResults].sort(compareByDate).map((result) => {
    const score = getScore(result);
    if (!score) return { result, isPR: false, isBest: false };
    const seriesKey = `${result.rx}:${getScoreScale(score)}`;
    const series = seriesByKey.get(seriesKey);
    const isPR = series !== undefined && compareScores(score, series.bestScore) > 0;
    const isBest = isPR || !series;
    const attempt = { result, score, seriesKey, previousScore: series?.lastScore, isPR, isBest };
    if (series) series.lastScore = score;
    if (isPR) series.bestAttempt.isBest = false;
    if (isBest) seriesByKey.set(seriesKey, { bestAttempt: attempt, bestScore: score, lastScore: score });
    return attempt;
  });
}

/**
 * Returns the best result of `part` with the given `rx` status. When `rx` is undefined, the best Rx result
 * takes precedence over the best scaled one.
 */
export function findBestResult(
  results: Iterable<Result>,
  workoutTitle: string,
  part: PartDraft,
  rx?: boolean,
): Result | undefined {
  const attempts = rankAttempts(findMatchingResults(results, workoutTitle, part));
  const findBest = (isRx: boolean) => attempts.findLast(({ isBest, result }) => isBest && result.rx === isRx);
  return (rx === undefined ? (findBest(true) ?? findBest(false)) : findBest(rx))?.result;
}
