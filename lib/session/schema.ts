import { z } from 'zod';

import { profileSchema } from '@/lib/profile/schema';
import { timerEventSchema } from '@/lib/timer/events';
import { warmupDrillSchema } from '@/lib/warmup/schema';
import { workoutSchema } from '@/lib/workout/schema';

export const WARMUP_PART_INDEX = -1;

const partIndexSchema = z.int().min(WARMUP_PART_INDEX);

/** Holds a copy of every input of its timelines, so that an edit elsewhere cannot alter a running clock. */
export const sessionSchema = z
  .object({
    id: z.uuid(),
    workout: workoutSchema,
    warmupDrills: z.array(warmupDrillSchema),
    loadCategory: profileSchema.shape.loadCategory,
    /** The interface language at the start, in which the parts derive their titles. */
    language: profileSchema.shape.language,
    /** A free timer has no warm-up and no Result entry, and its workout is stored only when it is saved. */
    isFreeTimer: z.boolean(),
    /** The id of each part's pending result and result, which makes writing them idempotent. */
    resultIds: z.array(z.uuid()),
    /** The current step: an index in `workout.parts`, or `WARMUP_PART_INDEX`. */
    partIndex: partIndexSchema,
    /** Append-only. */
    events: z.array(timerEventSchema.extend({ partIndex: partIndexSchema })),
  })
  .refine(
    ({ workout, resultIds, partIndex }) =>
      resultIds.length === workout.parts.length && partIndex < resultIds.length,
    'resultIds and partIndex must match workout.parts',
  );

export type Session = z.infer<typeof sessionSchema>;
