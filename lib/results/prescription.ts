import type { ProfileValues } from '@/lib/profile/schema';
import { getRxLoads, getScaledLoads } from '@/lib/workout/scaling';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

const isLineType = (lineType: LineDraft['lineType']) => (line: LineDraft) =>
  (line.lineType ?? 'work') === lineType;

/** Returns false when the athlete's load for any line is below its lighter Rx load. */
export function hasRxLoads(part: PartDraft, profile: ProfileValues): boolean {
  return part.lines.every((line) => {
    const rxLoadKg = getRxLoads(line, profile.loadCategory).at(-1) ?? 0;
    return getScaledLoads(line, part, profile).every((loadKg) => loadKg >= rxLoadKg);
  });
}

/** Returns the longest time in which a capped part can be finished, over all of its blocks. */
export function getTotalTimeCapSec({ settings }: PartDraft): number | undefined {
  const { timeCapSec, repeatCount = 1, repeatRestSec = 0 } = settings;
  return timeCapSec && timeCapSec * repeatCount + repeatRestSec * (repeatCount - 1);
}

/** Returns the reps that complete one AMRAP round, or undefined when rounds differ or are not counted in reps. */
export function getRepsPerRound({ settings, lines }: PartDraft): number | undefined {
  if (settings.repScheme || settings.repIncrement || (settings.repeatCount ?? 1) > 1) return undefined;
  const repCount = lines.reduce((total, line) => {
    const isCounted = isLineType('work')(line) && !line.note && !line.isMaxEffort;
    return total + (isCounted ? (line.reps ?? line.calories ?? NaN) * (line.groupRoundCount ?? 1) : NaN);
  }, 0);
  return repCount || undefined;
}

/** Returns the runs and stations of a Hyrox part in the order performed: one line per split. */
export function listSplitLines({ settings, lines }: PartDraft): LineDraft[] {
  return [
    ...lines.filter(isLineType('buyIn')),
    ...Array.from({ length: settings.rounds ?? 1 }, () => lines.filter(isLineType('work'))).flat(),
    ...lines.filter(isLineType('cashOut')),
  ];
}

/** Returns the prescribed reps of each set of a strength part's first movement. */
export function listSetReps({ settings, lines }: PartDraft): (number | undefined)[] {
  const line = lines.find(isLineType('work'));
  return (
    line?.repScheme ?? settings.repScheme ?? Array.from({ length: settings.rounds ?? 1 }, () => line?.reps)
  );
}
