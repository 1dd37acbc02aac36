import type { PART_LABELS } from '@/content/workouts/part-labels';
import type { Goal } from '@/lib/profile/schema';
import { getBuiltWarmupMinutes } from '@/lib/warmup/duration';

export type BlockKind = keyof typeof PART_LABELS;

type Block = { kind: BlockKind; minutes: number; isMain: boolean };

/** `fromMinutes` is the shortest session that has the block; the goal's main block has none. */
type BlockRule = { kind: BlockKind; typicalMinutes: number; fromMinutes?: number };

const TRANSITION_MINUTES = 1;

const BLOCK_RULES: Record<Goal, readonly BlockRule[]> = {
  strength: [
    { kind: 'skill', typicalMinutes: 10, fromMinutes: 80 },
    { kind: 'strength', typicalMinutes: 16 },
    { kind: 'secondStrength', typicalMinutes: 14, fromMinutes: 45 },
    { kind: 'accessory', typicalMinutes: 12, fromMinutes: 60 },
    { kind: 'metcon', typicalMinutes: 11, fromMinutes: 25 },
    { kind: 'core', typicalMinutes: 6, fromMinutes: 75 },
    { kind: 'cooldown', typicalMinutes: 7, fromMinutes: 65 },
  ],
  conditioning: [
    { kind: 'skill', typicalMinutes: 10, fromMinutes: 80 },
    { kind: 'strength', typicalMinutes: 14, fromMinutes: 35 },
    { kind: 'metcon', typicalMinutes: 21 },
    { kind: 'cardio', typicalMinutes: 14, fromMinutes: 65 },
    { kind: 'core', typicalMinutes: 6, fromMinutes: 45 },
    { kind: 'cooldown', typicalMinutes: 7, fromMinutes: 55 },
  ],
  weightLoss: [
    { kind: 'strength', typicalMinutes: 13, fromMinutes: 75 },
    { kind: 'accessory', typicalMinutes: 13, fromMinutes: 35 },
    { kind: 'metcon', typicalMinutes: 22 },
    { kind: 'cardio', typicalMinutes: 15, fromMinutes: 50 },
    { kind: 'core', typicalMinutes: 6, fromMinutes: 60 },
    { kind: 'cooldown', typicalMinutes: 7, fromMinutes: 65 },
  ],
  competition: [
    { kind: 'skill', typicalMinutes: 9, fromMinutes: 50 },
    { kind: 'strength', typicalMinutes: 14, fromMinutes: 35 },
    { kind: 'secondStrength', typicalMinutes: 12, fromMinutes: 80 },
    { kind: 'metcon', typicalMinutes: 19 },
    { kind: 'secondMetcon', typicalMinutes: 10, fromMinutes: 70 },
    { kind: 'cooldown', typicalMinutes: 7, fromMinutes: 60 },
  ],
};

/** Divides a session, less its warm-up and the transitions, into blocks in proportion to their typical lengths. */
export function planSession(sessionMinutes: number, goal: Goal): Block[] {
  const rules = BLOCK_RULES[goal].filter(({ fromMinutes = 0 }) => fromMinutes <= sessionMinutes);
  const workMinutes =
    sessionMinutes - getBuiltWarmupMinutes(sessionMinutes) - (rules.length - 1) * TRANSITION_MINUTES;
  const scale = workMinutes / rules.reduce((total, rule) => total + rule.typicalMinutes, 0);
  // An even length lets a block alternate two movements. The main block takes the remainder.
  const blocks = rules.map(({ kind, typicalMinutes, fromMinutes }) => ({
    kind,
    minutes: Math.round((typicalMinutes * scale) / 2) * 2,
    isMain: fromMinutes === undefined,
  }));
  const remainderMinutes = blocks.reduce((remainder, block) => remainder - block.minutes, workMinutes);
  return blocks.map((block) =>
    block.isMain ? { ...block, minutes: block.minutes + remainderMinutes } : block,
  );
}
