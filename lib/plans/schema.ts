import { z } from 'zod';

/** One completed session of a skill plan. `sessionIndex` counts from 0 across all weeks. */
export const planProgressSchema = z.object({
  planId: z.string().min(1),
  sessionIndex: z.int().min(0),
  doneAt: z.iso.datetime(),
});

export type PlanProgress = z.infer<typeof planProgressSchema>;

/** Returns the storage id of a session's record, so that a session has at most one. */
export function getPlanProgressId(planId: string, sessionIndex: number): string {
  return `${planId}-${sessionIndex}`;
}
