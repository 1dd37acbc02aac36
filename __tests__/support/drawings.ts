import { findDrawing } from '@/lib/drawings/find-drawing';
import { compileTimeline, sampleTimeline } from '@/lib/drawings/timeline';
import { getDistance, interpolatePoint } from '@/lib/drawings/vector';

const SAMPLES_PER_SEGMENT = 8;

/** Samples each segment of a movement's loop, from its first pose to just before its last. */
export function sampleMovement(movementId) {
  const drawing = findDrawing(movementId);
  const timeline = compileTimeline(drawing);
  const frames = timeline.segments.flatMap((segment, segmentIndex) =>
    segment.durationSec === 0 || segment.isFade
      ? []
      : Array.from({ length: SAMPLES_PER_SEGMENT + 1 }, (_, index) => {
          const timeSec =
            segment.startSec + segment.durationSec * Math.min(index / SAMPLES_PER_SEGMENT, 0.9999);
          return {
            ...sampleTimeline(timeline, timeSec),
            segment,
            timeSec,
            label: `segment ${segmentIndex}, sample ${index}`,
          };
        }),
  );
  return { drawing, timeline, frames };
}

/** Returns the distance from `point` to the outline of a capsule; it is negative inside. */
export function getCapsuleDistance(point, { from, to, fromRadius, toRadius }) {
  const projection = (point[0] - from[0]) * (to[0] - from[0]) + (point[1] - from[1]) * (to[1] - from[1]);
  const fraction = Math.min(1, Math.max(0, projection / getDistance(from, to) ** 2 || 0));
  return (
    getDistance(point, interpolatePoint(from, to, fraction)) - fromRadius - (toRadius - fromRadius) * fraction
  );
}
