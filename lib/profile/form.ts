import { z } from 'zod';

import { createNumberFieldSchema } from '@/lib/text/decimal';

import { BODY_WEIGHT_RANGE_KG, LOAD_CATEGORIES, profileSchema, type ProfileValues } from './schema';

export const LOAD_CATEGORY_CHOICES = [...LOAD_CATEGORIES, 'both'] as const;

export const profileFormSchema = profileSchema
  .pick({ sport: true, level: true, goal: true, loadUnit: true })
  .extend({
    loadCategory: z
      .enum(LOAD_CATEGORY_CHOICES)
      .transform((choice) => (choice === 'both' ? undefined : choice)),
    bodyWeightKg: createNumberFieldSchema({ ...BODY_WEIGHT_RANGE_KG, message: 'profile:bodyWeight.error' }),
  });

export type ProfileFormInput = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;

export function getProfileFormInput({
  sport,
  level,
  goal,
  loadUnit,
  loadCategory,
  bodyWeightKg,
}: ProfileValues): ProfileFormInput {
  return {
    sport,
    level,
    goal,
    loadUnit,
    loadCategory: loadCategory ?? 'both',
    bodyWeightKg: String(bodyWeightKg ?? ''),
  };
}
