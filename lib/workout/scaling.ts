import type { Level, ProfileValues } from '@/lib/profile/schema';
import { clampValue } from '@/lib/utils/clamp-value';

import type { LineDraft, PartDraft } from './schema';

type ScalingProfile = Pick<ProfileValues, 'level' | 'loadCategory'>;
type LineLoads = Pick<LineDraft, 'loadKg' | 'alternateLoadKg' | 'scaledLoadKg'>;

const LEVEL_FACTORS: Record<Level, number> = { beginner: 0.5, intermediate: 0.75, advanced: 1 };
const LOAD_STEP_KG = 2.5;

/** Applies the level's factor and rounds to 2.5 kg. The result is positive and at most `rxLoadKg`. */
export function scaleLoad(rxLoadKg: number, level: Level): number {
  if (level === 'advanced') return rxLoadKg;
  const roundedLoadKg = Math.round((rxLoadKg * LEVEL_FACTORS[level]) / LOAD_STEP_KG) * LOAD_STEP_KG;
  return clampValue(roundedLoadKg, LOAD_STEP_KG, rxLoadKg);
}

/** Returns the Rx load of `loadCategory`, or both loads of a pair (heavier first) when it is undefined. */
export function getRxLoads(line: LineLoads, loadCategory?: ProfileValues['loadCategory']): number[] {
  if (line.loadKg === undefined) return [];
  if (line.alternateLoadKg === undefined || loadCategory === 'men') return [line.loadKg];
  return loadCategory === 'women' ? [line.alternateLoadKg] : [line.loadKg, line.alternateLoadKg];
}

/** Returns the scaled loads to show beside the Rx load; empty when the athlete lifts the Rx load. */
export function getScaledLoads(
  line: LineLoads,
  part: Pick<PartDraft, 'isLoadFixed'>,
  profile: ScalingProfile,
): number[] {
  if (line.scaledLoadKg !== undefined) return [line.scaledLoadKg];
  if (part.isLoadFixed || profile.level === 'advanced') return [];
  return [
    ...new Set(getRxLoads(line, profile.loadCategory).map((loadKg) => scaleLoad(loadKg, profile.level))),
  ];
}

/** Returns the loads that the athlete lifts: the scaled loads, or else the Rx loads of their category. */
export function getAthleteLoads(line: LineDraft, part: PartDraft, profile: ProfileValues): number[] {
  const scaledLoads = getScaledLoads(line, part, profile);
  return scaledLoads.length > 0 ? scaledLoads : getRxLoads(line, profile.loadCategory);
}
