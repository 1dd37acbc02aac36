import { z } from 'zod';

import { partDraftSchema, workoutDraftSchema, WORKOUT_LIMITS } from '@/lib/workout/schema';

export const MAX_RESULT_NOTES_LENGTH = 2000;

const countSchema = z.int().min(0);
const loadSchema = z.number().min(0).max(WORKOUT_LIMITS.loadKg);

/** The measured values of one attempt, as recorded by the timer or typed by the athlete. */
const resultValuesSchema = z.object({
  timeSec: countSchema.optional(),
  rounds: countSchema.optional(),
  reps: countSchema.optional(),
  loadKg: loadSchema.optional(),
  isCapped: z.boolean().optional(),
  /** Duration in seconds of each run and station, in the order performed; 0 when it was not recorded. */
  hyroxSplits: z.array(countSchema).optional(),
  /** Duration in seconds of each round or lap. */
  roundSplits: z.array(countSchema).optional(),
  completedSets: z
    .array(z.object({ reps: countSchema.optional(), loadKg: loadSchema.optional() }))
    .optional(),
});

/** Copies the title and the prescription, so that editing or deleting the workout does not alter an attempt. */
const attemptSchema = resultValuesSchema.extend({
  id: z.uuid(),
  workoutId: z.uuid(),
  workoutTitle: workoutDraftSchema.shape.title,
  partSnapshot: partDraftSchema,
});

export const resultSchema = attemptSchema.extend({
  date: z.iso.datetime(),
  localDate: z.iso.date(),
  rx: z.boolean(),
  notes: z.string().max(MAX_RESULT_NOTES_LENGTH),
});

/** A finished part without a result. Its result takes the same `id`, which makes saving idempotent. */
export const pendingResultSchema = attemptSchema.extend({
  partId: z.uuid(),
  finishedAt: z.iso.datetime(),
  remindedCount: countSchema,
});

export type ResultValues = z.infer<typeof resultValuesSchema>;
/** The stored form of a result. `isPR` is derived on read. */
export type Result = z.infer<typeof resultSchema>;
export type PendingResult = z.infer<typeof pendingResultSchema>;
