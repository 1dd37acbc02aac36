import { getPlanProgressId, type PlanProgress } from './schema';
import type { PlanSession, SkillPlan } from './types';

export const PLAN_STATUSES = ['inProgress', 'notStarted', 'completed'] as const;

export type PlanSummary = {
  plan: SkillPlan;
  status: (typeof PLAN_STATUSES)[number];
  /** The completion instant of each completed session, by session index. */
  doneAtByIndex: ReadonlyMap<number, string>;
  nextSession: PlanSession | undefined;
};

/**
 * Derives the state of `plan` from the stored `records` of all plans. The next session is the first open one
 * after the most recently completed session, so a skipped session is offered again only at the end.
 */
export function summarizePlan(plan: SkillPlan, records: ReadonlyMap<string, PlanProgress>): PlanSummary {
  const completions = plan.sessions
    .flatMap(({ index }) => records.get(getPlanProgressId(plan.id, index)) ?? [])
    .sort((first, second) => Date.parse(first.doneAt) - Date.parse(second.doneAt));
  const doneAtByIndex = new Map(completions.map(({ sessionIndex, doneAt }) => [sessionIndex, doneAt]));
  const latestIndex = completions.at(-1)?.sessionIndex ?? -1;
  const openSessions = plan.sessions.filter(({ index }) => !doneAtByIndex.has(index));
  const nextSession = openSessions.find(({ index }) => index > latestIndex) ?? openSessions[0];
  const startedStatus = nextSession ? 'inProgress' : 'completed';
  return { plan, status: completions.length > 0 ? startedStatus : 'notStarted', doneAtByIndex, nextSession };
}
