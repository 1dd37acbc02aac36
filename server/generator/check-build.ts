import { hasEquipmentFor } from '@/lib/movements/equipment';
import type { BuildRequest } from '@/lib/reading/parse-request';
import { getWarmupMinutes } from '@/lib/warmup/duration';
import { estimateDurationSec } from '@/lib/workout/estimate-duration';
import { isWorkLine } from '@/lib/workout/line-type';
import type { LineDraft, WorkoutDraft } from '@/lib/workout/schema';

const DURATION_TOLERANCE = 0.1;
const WEIGHTED_EQUIPMENT: BuildRequest['equipment'] = [
  'barbell',
  'dumbbells',
  'kettlebell',
  'sled',
  'wallBall',
];
/** Matches the ids of the skills that a beginner cannot do safely. */
const ADVANCED_SKILL_PATTERN = /muscle-up|handstand-(push-up|walk)|^pistol|triple-under|squat-snatch/;

function isLineAcceptable(
  { movementId = '', loadKg }: LineDraft,
  { equipment, profile }: BuildRequest,
): boolean {
  return (
    hasEquipmentFor(movementId, equipment) &&
    (loadKg === undefined || equipment.some((item) => WEIGHTED_EQUIPMENT.includes(item))) &&
    !(profile.level === 'beginner' && ADVANCED_SKILL_PATTERN.test(movementId))
  );
}

/**
 * Returns whether `draft` has only dictionary movements that suit the request's equipment and level, and lasts
 * `request.minutes` within 10%, warm-up included.
 */
export function isBuildAcceptable({ parts }: WorkoutDraft, request: BuildRequest): boolean {
  const workLines = parts.flatMap(({ lines }) => lines).filter(isWorkLine);
  const totalMinutes = getWarmupMinutes({ parts, source: 'generated' }) + estimateDurationSec(parts) / 60;
  return (
    workLines.length > 0 &&
    workLines.every((line) => isLineAcceptable(line, request)) &&
    Math.abs(totalMinutes - request.minutes) <= request.minutes * DURATION_TOLERANCE
  );
}
