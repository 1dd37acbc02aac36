import { z } from 'zod';

import { SELECTABLE_EQUIPMENT } from '@/lib/movements/types';
import { profileSchema } from '@/lib/profile/schema';
import { LANGUAGES } from '@/lib/text/language';
import { WORKOUT_LIMITS, type Workout } from '@/lib/workout/schema';

export const TEXT_LENGTH_RANGE = { min: 10, max: WORKOUT_LIMITS.textLength };
export const BUILD_MINUTES_RANGE = { min: 10, max: 90, step: 5 };
/** The app abandons a request after this time. */
export const READING_TIMEOUT_MS = 30_000;
export const EQUIPMENT_CHOICES = [...SELECTABLE_EQUIPMENT, 'none'] as const;

export const textInputSchema = z.object({
  text: z.string().trim().min(TEXT_LENGTH_RANGE.min).max(TEXT_LENGTH_RANGE.max),
});

export const buildInputSchema = z.object({
  minutes: z
    .int()
    .min(BUILD_MINUTES_RANGE.min)
    .max(BUILD_MINUTES_RANGE.max)
    .multipleOf(BUILD_MINUTES_RANGE.step),
  equipment: z.array(z.enum(EQUIPMENT_CHOICES)).max(EQUIPMENT_CHOICES.length),
});

const commonFields = {
  profile: profileSchema.pick({ sport: true, level: true, goal: true }),
  language: z.enum(LANGUAGES).default('es'),
};

/** The body of `POST /v1/parse`. */
export const parseRequestSchema = z.discriminatedUnion('kind', [
  textInputSchema.extend({ kind: z.literal('text'), ...commonFields }),
  z.object({ kind: z.literal('photo'), imageBase64: z.string().min(1), ...commonFields }),
  buildInputSchema.extend({
    kind: z.literal('build'),
    equipment: buildInputSchema.shape.equipment.default([]),
    ...commonFields,
  }),
]);

export type ParseRequest = z.infer<typeof parseRequestSchema>;
export type BuildRequest = Extract<ParseRequest, { kind: 'build' }>;
export type BuildInput = z.infer<typeof buildInputSchema>;

type OmitCommonFields<Request> = Request extends unknown ? Omit<Request, keyof typeof commonFields> : never;

/** The part of a request that the athlete enters. */
export type ReadingInput = OmitCommonFields<ParseRequest>;

const SOURCES_BY_KIND = { text: 'text', photo: 'photo', build: 'generated' } as const;

/** Returns the fields that record which input a workout comes from. */
export function getOriginFields(input: ReadingInput): Pick<Workout, 'source' | 'rawText'> {
  return {
    source: SOURCES_BY_KIND[input.kind],
    rawText: input.kind === 'text' && input.text ? input.text : undefined,
  };
}
