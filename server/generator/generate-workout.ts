import assert from 'node:assert';

import { PART_LABELS } from '@/content/workouts/part-labels';
import type { BuildRequest } from '@/lib/reading/parse-request';
import type { WorkoutDraft } from '@/lib/workout/schema';
import { localizePart, type PartTemplate } from '@/lib/workout/template';
import { deriveTitle } from '@/lib/workout/title';

import { buildMetcon } from './build-metcon';
import { buildAccessory, buildSecondStrength, buildStrength } from './build-strength';
import { buildCardio, buildCooldown, buildCore, buildSkill } from './build-support-blocks';
import { planSession, type BlockKind } from './plan-session';
import type { Random } from './random';
import type { BlockContext } from './select-exercises';

/** The shortest session in which one unused minute is well within the allowed 10%. */
const MIN_MINUTES_WITH_TOLERANCE = 15;

const BLOCK_BUILDERS: Record<BlockKind, (context: BlockContext) => PartTemplate | undefined> = {
  skill: buildSkill,
  strength: buildStrength,
  secondStrength: buildSecondStrength,
  accessory: buildAccessory,
  metcon: buildMetcon,
  secondMetcon: buildMetcon,
  cardio: buildCardio,
  core: buildCore,
  cooldown: buildCooldown,
};

/** Returns a session that, with the app's warm-up, lasts between 90% and 100% of `request.minutes`. */
export function generateWorkout(request: BuildRequest, random: Random): WorkoutDraft {
  const { equipment, profile, language } = request;
  const blocks = planSession(request.minutes, profile.goal);
  const templates = blocks.reduce<PartTemplate[]>((earlierParts, { kind, minutes, isMain }) => {
    const toleranceMinutes = isMain && request.minutes >= MIN_MINUTES_WITH_TOLERANCE ? 1 : 0;
    const part = BLOCK_BUILDERS[kind]({
      minutes,
      toleranceMinutes,
      equipment,
      profile,
      earlierParts,
      random,
    });
    assert(part, `No ${kind} format fills ${minutes} minutes.`);
    return [...earlierParts, { ...part, label: PART_LABELS[kind] }];
  }, []);
  const parts = templates.map((template) => localizePart(template, language));
  return {
    title: deriveTitle(
      parts.filter((_, index) => blocks[index]?.isMain),
      language,
    ),
    parts,
  };
}
