import { PLAN_DEFINITIONS } from '@/content/plans';

import type { PlanDefinition, SkillPlan } from './types';

function createSkillPlan(definition: PlanDefinition): SkillPlan {
  const sessions = definition.schedule
    .flatMap((week, weekIndex) =>
      week.sessions.map((exercises) => ({ weekNumber: weekIndex + 1, exercises })),
    )
    .map((session, index, { length }) => ({ ...session, index, isFinalTest: index === length - 1 }));
  return { ...definition, weeks: definition.schedule.length, sessions };
}

export const SKILL_PLANS: readonly SkillPlan[] = PLAN_DEFINITIONS.map(createSkillPlan);

export function findPlan(planId: string): SkillPlan | undefined {
  return SKILL_PLANS.find(({ id }) => id === planId);
}

/** Returns the plans that teach `movementId` or a variant of it, such as `bar-muscle-up` for `muscle-up`. */
export function listPlansForMovement(movementId: string): SkillPlan[] {
  return SKILL_PLANS.filter((plan) => plan.movementId === movementId || plan.baseMovementId === movementId);
}
