import type { Result, ResultValues } from './schema';

/** An AMRAP scores `rounds * AMRAP_ROUND_WEIGHT + reps`. */
export const AMRAP_ROUND_WEIGHT = 1000;
/** Smaller differences are ties, so that 225 lb and its 102 kg rounding are the same load. */
const LOAD_TOLERANCE_KG = 0.249;

/** `value` is in seconds for `time`, in kilograms for `load`, and a count otherwise. */
export type Score = { type: 'time' | 'cappedReps' | 'roundsAndReps' | 'load' | 'reps'; value: number };

export type ScoredValues = ResultValues & Pick<Result, 'partSnapshot'>;

/** Returns the comparable score of an attempt, or undefined when it was only marked as done. */
export function getScore(attempt: ScoredValues): Score | undefined {
  const { partSnapshot, timeSec, rounds, reps, loadKg, isCapped } = attempt;
  switch (partSnapshot.format) {
    case 'free':
      return undefined;
    case 'forTime':
    case 'hyrox':
      if (isCapped) return { type: 'cappedReps', value: reps ?? 0 };
      return timeSec ? { type: 'time', value: timeSec } : undefined;
    case 'amrap':
      if (rounds === undefined && reps === undefined) return undefined;
      return { type: 'roundsAndReps', value: (rounds ?? 0) * AMRAP_ROUND_WEIGHT + (reps ?? 0) };
    default:
      if (loadKg) return { type: 'load', value: loadKg };
      return reps === undefined ? undefined : { type: 'reps', value: reps };
  }
}

/** Scores are comparable only on the same scale. Capped reps rank on the time scale, below every finish. */
export function getScoreScale({ type }: Score): Exclude<Score['type'], 'cappedReps'> {
  return type === 'cappedReps' ? 'time' : type;
}

/** For two scores on the same scale, returns 1 when `score` is better, -1 when it is worse, and 0 for a tie. */
export function compareScores(score: Score, otherScore: Score): number {
  if (score.type !== otherScore.type) return score.type === 'time' ? 1 : -1;
  const difference = score.value - otherScore.value;
  if (Math.abs(difference) <= (score.type === 'load' ? LOAD_TOLERANCE_KG : 0)) return 0;
  return Math.sign(score.type === 'time' ? -difference : difference);
}

export function splitAmrapScore(value: number): { rounds: number; reps: number } {
  return { rounds: Math.floor(value / AMRAP_ROUND_WEIGHT), reps: value % AMRAP_ROUND_WEIGHT };
}
