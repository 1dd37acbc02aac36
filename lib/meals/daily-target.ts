import type { Goal, ProfileValues } from '@/lib/profile/schema';

import type { NutrientTarget } from './types';

export const DEFAULT_BODY_WEIGHT_KG = 70;
const MIN_DAILY_KCAL = 1200;
/** Above this target, a formula that is linear in body weight is likely to overestimate. */
const HIGH_DAILY_KCAL = 4500;
const PROTEIN_G_PER_KG = { min: 1.4, target: 1.7 };
const KCAL_PER_KG: Record<Goal, number> = { conditioning: 30, strength: 33, competition: 33, weightLoss: 26 };

export type DailyTarget = NutrientTarget & { minProteinG: number; caveat?: 'minimumApplied' | 'highTarget' };

export function getDailyTarget({
  goal,
  bodyWeightKg = DEFAULT_BODY_WEIGHT_KG,
}: Pick<ProfileValues, 'goal' | 'bodyWeightKg'>): DailyTarget {
  const kcal = Math.round(bodyWeightKg * KCAL_PER_KG[goal]);
  const protein = {
    proteinG: bodyWeightKg * PROTEIN_G_PER_KG.target,
    minProteinG: bodyWeightKg * PROTEIN_G_PER_KG.min,
  };
  if (kcal < MIN_DAILY_KCAL) return { kcal: MIN_DAILY_KCAL, ...protein, caveat: 'minimumApplied' };
  return { kcal, ...protein, caveat: kcal > HIGH_DAILY_KCAL ? 'highTarget' : undefined };
}
