import { getPlanProgressId, type PlanProgress } from '@/lib/plans/schema';
import type { SkillPlan } from '@/lib/plans/types';

import type { Database } from './database';
import { planProgressDefinition } from './definitions/plan-progress';

/** Stores `progress` unless the session is already completed, in which case its first `doneAt` is kept. */
export function completePlanSession(database: Database, progress: PlanProgress): Promise<void> {
  const id = getPlanProgressId(progress.planId, progress.sessionIndex);
  return database.getCollection(planProgressDefinition).update(id, (current) => current ?? progress);
}

export function reopenPlanSession(database: Database, planId: string, sessionIndex: number): Promise<void> {
  return database.getCollection(planProgressDefinition).remove(getPlanProgressId(planId, sessionIndex));
}

/**
 * Removes the readable records of `plan`, last session first, so that an interruption leaves the plan at an
 * earlier session instead of with gaps.
 */
export async function clearPlanProgress(database: Database, plan: SkillPlan): Promise<void> {
  const collection = database.getCollection(planProgressDefinition);
  const records = await collection.loadAll();
  const ids = plan.sessions.map(({ index }) => getPlanProgressId(plan.id, index));
  for (const id of ids.reverse()) {
    if (records.has(id)) await collection.remove(id);
  }
}
