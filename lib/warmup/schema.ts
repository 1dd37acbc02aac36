import { z } from 'zod';

import { lineDraftSchema } from '@/lib/workout/schema';

export const WARMUP_STAGES = ['pulse', 'mobility', 'technique', 'ramp'] as const;

/** The optional fields have the meaning that they have in a workout line; only a ramp set has a load. */
export const warmupDrillSchema = lineDraftSchema
  .pick({ reps: true, loadKg: true, alternateLoadKg: true, loadPercent: true, implementCount: true })
  .extend({ movementId: z.string(), stage: z.enum(WARMUP_STAGES), durationSec: z.int().positive() });

export type WarmupDrill = z.infer<typeof warmupDrillSchema>;
export type WarmupStage = WarmupDrill['stage'];
