import type { LocalizedText } from '@/lib/text/language';

/** Exactly one of `reps`, `durationSec` and `distanceM` is set; it applies to each set. */
export type PlanExercise = {
  movementId: string;
  setCount: number;
  reps?: number;
  durationSec?: number;
  distanceM?: number;
  restSec: number;
  note?: LocalizedText;
};

type PlanWeek = {
  title: LocalizedText;
  advice: LocalizedText;
  sessions: readonly (readonly PlanExercise[])[];
};

/** A plan as written in content/. Stored progress refers to `id` and to the order of the sessions. */
export type PlanDefinition = {
  id: string;
  /** The skill that the plan teaches. */
  movementId: string;
  /** The general entry of which the skill is a variant; its detail screen also offers the plan. */
  baseMovementId?: string;
  name: LocalizedText;
  summary: LocalizedText;
  prerequisites: readonly (LocalizedText & { movementId: string })[];
  /** The pass criterion of the last session, and what to do after a miss. */
  finalTest: LocalizedText;
  schedule: readonly PlanWeek[];
};

export type PlanSession = {
  /** Counts from 0 across all weeks. */
  index: number;
  weekNumber: number;
  isFinalTest: boolean;
  exercises: readonly PlanExercise[];
};

export type SkillPlan = PlanDefinition & { weeks: number; sessions: readonly PlanSession[] };
