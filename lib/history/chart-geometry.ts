import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { getRepsPerRound } from '@/lib/results/prescription';
import type { Attempt } from '@/lib/results/records';
import { splitAmrapScore, type Score } from '@/lib/results/score';
import { formatDuration } from '@/lib/units/duration';
import { convertFromKg, type LoadUnit } from '@/lib/units/load';

/** Older attempts are omitted, so that the markers do not overlap on a small phone. */
const MAX_POINT_COUNT = 24;
const TICK_COUNT = 3;
const MARGINS = { top: 14, right: 14, bottom: 26, left: 58 };

export type ScoredAttempt = Attempt & { score: Score };

/** Returns the latest attempts of the series of `attempt`. Capped attempts have no time to plot. */
export function selectChartAttempts(attempts: readonly Attempt[], { seriesKey }: Attempt): ScoredAttempt[] {
  return attempts
    .filter(
      (attempt): attempt is ScoredAttempt =>
        attempt.score !== undefined && attempt.score.type !== 'cappedReps' && attempt.seriesKey === seriesKey,
    )
    .slice(-MAX_POINT_COUNT);
}

/** Returns seconds, reps, the load in `loadUnit`, or rounds with the extra reps as a fraction. */
function getPlottedValue(
  { score, result }: ScoredAttempt,
  attempts: readonly ScoredAttempt[],
  loadUnit: LoadUnit,
) {
  if (score.type === 'load') return convertFromKg(score.value, loadUnit);
  if (score.type !== 'roundsAndReps') return score.value;
  const { rounds, reps } = splitAmrapScore(score.value);
  const maxExtraReps = Math.max(...attempts.map((attempt) => splitAmrapScore(attempt.score.value).reps));
  return rounds + reps / Math.max(maxExtraReps + 1, getRepsPerRound(result.partSnapshot) ?? 0);
}

/** Computes the progress chart of at least two `attempts`, evenly spaced, oldest on the left. */
export function computeChartGeometry(
  attempts: readonly ScoredAttempt[],
  loadUnit: LoadUnit,
  { width, height }: { width: number; height: number },
) {
  const bounds = { left: MARGINS.left, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const isTime = attempts.some((attempt) => attempt.score.type === 'time');
  const samples = attempts.map((attempt) => ({
    attempt,
    value: getPlottedValue(attempt, attempts, loadUnit),
  }));
  const minValue = Math.min(...samples.map(({ value }) => value));
  const maxValue = Math.max(...samples.map(({ value }) => value));
  const padding = Math.max(1, (maxValue - minValue) * 0.15);
  // Ticks of a wide time range fall on whole minutes.
  const tickUnit = isTime && maxValue - minValue >= 100 ? 60 : 1;
  const xScale = scaleLinear([0, attempts.length - 1], [bounds.left, bounds.right]);
  const yScale = scaleLinear(
    [Math.max(0, minValue - padding) / tickUnit, (maxValue + padding) / tickUnit],
    [bounds.bottom, MARGINS.top],
  ).nice(TICK_COUNT);
  const points = samples.map(({ attempt, value }, index) => ({
    attempt,
    x: xScale(index),
    y: yScale(value / tickUnit),
  }));
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);

  return {
    bounds,
    points,
    linePath: String(line()(coordinates)),
    areaPath: String(area().y0(bounds.bottom)(coordinates)),
    ticks: yScale
      .ticks(TICK_COUNT)
      .filter(Number.isInteger)
      .map((tick) => ({ y: yScale(tick), label: isTime ? formatDuration(tick * tickUnit) : String(tick) })),
  };
}
