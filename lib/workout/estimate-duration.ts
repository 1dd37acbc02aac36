import { SECONDS_PER_METER, SECONDS_PER_REP, SECONDS_PER_REP_BY_CATEGORY } from '@/content/movements/paces';
import { findMovement } from '@/lib/movements/catalog';

import type { LineDraft, PartDraft } from './schema';
import { DEFAULT_INTERVAL_SEC, DEFAULT_SET_REST_SEC, TABATA_DEFAULTS } from './timing-defaults';

type TimedLine = Omit<LineDraft, 'rawName' | 'note'>;
type TimedPart = Pick<PartDraft, 'format' | 'settings'> & { lines: readonly TimedLine[] };

const DEFAULT_SECONDS_PER_METER = 0.8;
const SECONDS_PER_CALORIE = 4;
const TRANSITION_SEC = 5;
const UNQUANTIFIED_LINE_SEC = 45;
const OPEN_ENDED_PART_SEC = 900;
/** A time cap counts in full unless it exceeds the estimated work by more than this factor. */
const MAX_CAP_TO_WORK_RATIO = 1.5;

/** Estimates one pass through `line`; `reps` replaces the line's own count. */
export function estimateLineSec(line: TimedLine, reps = line.reps): number {
  const { movementId = '', durationSec, distanceM, calories } = line;
  if (durationSec) return durationSec;
  if (distanceM)
    return (line.reps ?? 1) * distanceM * (SECONDS_PER_METER[movementId] ?? DEFAULT_SECONDS_PER_METER);
  if (calories) return calories * SECONDS_PER_CALORIE;
  if (!reps) return UNQUANTIFIED_LINE_SEC;
  const category = findMovement(movementId)?.category ?? 'bodyweight';
  return reps * (SECONDS_PER_REP[movementId] ?? SECONDS_PER_REP_BY_CATEGORY[category]);
}

/** Estimates the time to complete every round of a task-based part, with its rests and without its cap. */
export function estimateTaskSec({ format, settings, lines }: TimedPart): number {
  const { rounds = 1, repScheme, restSec = format === 'strength' ? DEFAULT_SET_REST_SEC : 0 } = settings;
  const passDurations = lines.flatMap((line) => {
    if (line.lineType === 'buyIn' || line.lineType === 'cashOut')
      return estimateLineSec(line) + TRANSITION_SEC;
    const roundReps =
      line.repScheme ??
      repScheme?.map((reps) => line.reps ?? reps) ??
      Array.from({ length: rounds }, () => line.reps);
    return roundReps.map(
      (reps) => (estimateLineSec(line, reps) + TRANSITION_SEC) * (line.groupRoundCount ?? 1),
    );
  });
  const totalRestSec = ((repScheme?.length ?? rounds) - 1) * restSec;
  return passDurations.reduce((total, durationSec) => total + durationSec, totalRestSec);
}

function estimateRepeatSec(part: TimedPart): number {
  const { timeCapSec, rounds, workSec, restSec } = part.settings;
  if (part.format === 'amrap') return timeCapSec ?? OPEN_ENDED_PART_SEC;
  if (part.format === 'emom')
    return rounds ? rounds * (workSec ?? DEFAULT_INTERVAL_SEC) : (timeCapSec ?? OPEN_ENDED_PART_SEC);
  if (part.format === 'tabata') {
    const roundSec = (workSec ?? TABATA_DEFAULTS.workSec) + (restSec ?? TABATA_DEFAULTS.restSec);
    return (rounds ?? TABATA_DEFAULTS.rounds) * roundSec;
  }
  if (part.format === 'intervals' && workSec) return (rounds ?? 1) * (workSec + (restSec ?? 0));
  const taskSec = estimateTaskSec(part);
  if (!timeCapSec) return taskSec;
  // A strength part without sets, such as building to a heavy single, uses its whole window.
  if (part.format === 'strength' && !rounds) return timeCapSec;
  return Math.min(timeCapSec, taskSec * MAX_CAP_TO_WORK_RATIO);
}

/** Estimates the time that an athlete sets aside for `parts`, without the warm-up. */
export function estimateDurationSec(parts: readonly TimedPart[]): number {
  return parts.reduce((totalSec, part) => {
    const { repeatCount = 1, repeatRestSec = 0 } = part.settings;
    return totalSec + repeatCount * estimateRepeatSec(part) + (repeatCount - 1) * repeatRestSec;
  }, 0);
}
