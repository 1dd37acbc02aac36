import type { ProfileValues } from '@/lib/profile/schema';
import { buildTimeline } from '@/lib/timer/build-timeline';
import { listUpcomingWork } from '@/lib/timer/upcoming-segments';
import { getRxLoads, getScaledLoads } from '@/lib/workout/scaling';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

/** Covers the rounding between units: 43 kg is the Rx load of 95 lb. */
const RX_LOAD_TOLERANCE_KG = 0.5;

/** Bounds the splits or sets that the form offers. */
const MAX_WORK_LINE_COUNT = 64;

/** Returns false when the athlete's load for any line or set is below its lighter Rx load. */
export function hasRxLoads(part: PartDraft, profile: ProfileValues): boolean {
  const lines = part.lines.flatMap((line) => [
    line,
    ...(line.setPrescriptions ?? []).map(({ loadKg }) => ({ loadKg, scaledLoadKg: line.scaledLoadKg })),
  ]);
  return lines.every((line) => {
    const rxLoadKg = getRxLoads(line, profile.loadCategory).at(-1) ?? 0;
    return getScaledLoads(line, part, profile).every((loadKg) => loadKg >= rxLoadKg - RX_LOAD_TOLERANCE_KG);
  });
}

/** Returns the longest time in which a capped part can be finished, over all of its blocks. */
export function getTotalTimeCapSec({ settings }: PartDraft): number | undefined {
  const { timeCapSec, repeatCount = 1, repeatRestSec = 0 } = settings;
  return timeCapSec && timeCapSec * repeatCount + repeatRestSec * (repeatCount - 1);
}

/** Sums reps and calories. Returns undefined when a line has another measure or a note, such as "per side". */
function countReps(lines: LineDraft[], roundCount: number, repScheme?: number[]): number | undefined {
  const schemeRepCount = repScheme?.reduce((total, reps) => total + reps) ?? NaN;
  const repCounts = lines.map((line) => {
    if ((line.lineType ?? 'work') !== 'work' || line.note || line.isMaxEffort || line.repScheme) return NaN;
    if (line.distanceM || line.durationSec) return NaN;
    const reps = line.reps ?? line.calories;
    return (reps ? reps * roundCount : schemeRepCount) * (line.groupRoundCount ?? 1);
  });
  return repCounts.reduce((total, repCount) => total + repCount, 0) || undefined;
}

/** Returns the reps that complete one round of an AMRAP, when it is a single block of equal rounds. */
export function getRepsPerRound({ settings, lines }: PartDraft): number | undefined {
  const { repScheme, repIncrement, rounds = 1, repeatCount = rounds } = settings;
  return repScheme || repIncrement || repeatCount > 1 ? undefined : countReps(lines, 1);
}

/** Returns the reps that finish a timed part, when they can be counted. */
export function getTotalRepCount({ settings, lines }: PartDraft): number | undefined {
  const { repScheme, repIncrement, rounds = repScheme?.length ?? 1, repeatCount = 1 } = settings;
  if (repIncrement || repeatCount > 1 || (repScheme && rounds !== repScheme.length)) return undefined;
  return countReps(lines, rounds, repScheme);
}

/** Returns the lines of the timer's work segments, in order. An open-ended part contributes its first round. */
export function listWorkLines(part: PartDraft): LineDraft[] {
  return listUpcomingWork(buildTimeline(part), { blockIndex: 0, segmentIndex: 0 }, MAX_WORK_LINE_COUNT)
    .filter(({ round }) => round?.count !== Infinity || round.number === 1)
    .flatMap((segment) => segment.lines);
}
