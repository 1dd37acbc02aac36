import { z } from 'zod';

import { createNumberFieldSchema, parseDecimal } from '@/lib/text/decimal';

import { lineDraftSchema, WORKOUT_LIMITS } from './schema';

// Field schemas shared by the editors. Each maps blank text to `undefined`.

export function createCountFieldSchema(max: number) {
  return createNumberFieldSchema({ min: 1, max, isInteger: true, message: 'review:errors.count' });
}

export function createTextFieldSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, 'review:errors.length')
    .transform((text) => text || undefined);
}

/** Minutes and seconds are separate inputs, so that a number pad can enter both. */
export const durationFieldSchema = z
  .object({ minutes: z.string().trim(), seconds: z.string().trim() })
  // `1.30` could mean 1:30 or 1.3 minutes.
  .refine(({ minutes }) => !/[.,:]\d\d/.test(minutes), 'review:errors.minutesFraction')
  .transform(({ minutes, seconds }) =>
    minutes || seconds
      ? Math.round(parseDecimal(minutes || '0') * 60 + parseDecimal(seconds || '0'))
      : undefined,
  )
  .refine((durationSec = 0) => durationSec <= WORKOUT_LIMITS.durationSec, 'review:errors.duration');

/** Treats a duration of zero as blank. */
export const positiveDurationFieldSchema = durationFieldSchema.transform(
  (durationSec) => durationSec || undefined,
);

export const repSchemeFieldSchema = z
  .string()
  .transform((text) => text.match(/[^\s,/–—-]+/g)?.map(parseDecimal))
  .refine(
    (repScheme) => lineDraftSchema.shape.repScheme.safeParse(repScheme).success,
    'review:errors.repScheme',
  );

export type DurationInput = z.input<typeof durationFieldSchema>;

export function getDurationInput(durationSec: number | undefined): DurationInput {
  if (durationSec === undefined) return { minutes: '', seconds: '' };
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return { minutes: String(minutes || ''), seconds: minutes && !seconds ? '' : String(seconds) };
}

export function getNumberInput(value: number | readonly number[] | undefined): string {
  return [value].flat().join('-');
}

export function isInputBlank(input: string | DurationInput): boolean {
  return (typeof input === 'string' ? input : input.minutes + input.seconds) === '';
}
