import { z } from 'zod';

import { LANGUAGES } from '@/lib/text/language';
import { LOAD_UNITS } from '@/lib/units/load';

export const SPORTS = ['crossfit', 'hyrox', 'both'] as const;
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const GOALS = ['strength', 'conditioning', 'weightLoss', 'competition'] as const;
export const LOAD_CATEGORIES = ['men', 'women'] as const;
export const BODY_WEIGHT_RANGE_KG = { min: 30, max: 250 };
export const DEFAULT_TRAINING_TIME = '18:00';

export const profileSchema = z.object({
  id: z.string(),
  sport: z.enum(SPORTS),
  level: z.enum(LEVELS),
  goal: z.enum(GOALS),
  bodyWeightKg: z.number().min(BODY_WEIGHT_RANGE_KG.min).max(BODY_WEIGHT_RANGE_KG.max).optional(),
  /** `HH:mm`, 24-hour local time. */
  trainingTime: z.iso.time({ precision: -1 }).optional(),
  loadUnit: z.enum(LOAD_UNITS),
  /** Selects one load of an Rx pair. Both loads are shown while it is undefined. */
  loadCategory: z.enum(LOAD_CATEGORIES).optional(),
  /** The interface follows the device language while it is undefined. */
  language: z.enum(LANGUAGES).optional(),
  createdAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileValues = Omit<Profile, 'id' | 'createdAt'>;
export type Sport = Profile['sport'];
export type Level = Profile['level'];
export type Goal = Profile['goal'];

export const DEFAULT_PROFILE_VALUES: ProfileValues = {
  sport: 'crossfit',
  level: 'intermediate',
  goal: 'conditioning',
  loadUnit: 'kg',
};
