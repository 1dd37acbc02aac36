import { z } from 'zod';

import { SELECTABLE_EQUIPMENT } from '@/lib/movements/types';
import { profileSchema } from '@/lib/profile/schema';
import { LANGUAGES } from '@/lib/text/language';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

export const TEXT_LENGTH_RANGE = { min: 10, max: WORKOUT_LIMITS.textLength };
export const BUILD_MINUTES_RANGE = { min: 10, max: 90, step: 5 };
/** The app abandons a request after this time. */
export const READING_TIMEOUT_MS = 30_000;

const commonFields = {
  profile: profileSchema.pick({ sport: true, level: true, goal: true }),
  language: z.enum(LANGUAGES).default('es'),
};

/** The body of `POST /v1/parse`. */
export const parseRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('text'),
    text: z.string().trim().min(TEXT_LENGTH_RANGE.min).max(TEXT_LENGTH_RANGE.max),
    ...commonFields,
  }),
  z.object({ kind: z.literal('photo'), imageBase64: z.string().min(1), ...commonFields }),
  z.object({
    kind: z.literal('build'),
    minutes: z
      .int()
      .min(BUILD_MINUTES_RANGE.min)
      .max(BUILD_MINUTES_RANGE.max)
      .multipleOf(BUILD_MINUTES_RANGE.step),
    equipment: z.array(z.enum([...SELECTABLE_EQUIPMENT, 'none'])).default([]),
    ...commonFields,
  }),
]);

export type ParseRequest = z.infer<typeof parseRequestSchema>;
export type BuildRequest = Extract<ParseRequest, { kind: 'build' }>;
