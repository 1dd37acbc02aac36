import { interpolateSkeleton } from './interpolation';
import { solveSkeleton, type Skeleton } from './skeleton';
import type { Drawing } from './types';

type Segment = {
  from: Skeleton;
  to: Skeleton;
  startSec: number;
  durationSec: number;
  startsAtRest: boolean;
  endsAtRest: boolean;
  isFade: boolean;
};

/** Each segment is followed by its keyframe's hold, which lasts until the next segment starts. */
export type Timeline = { segments: readonly Segment[]; durationSec: number; travel: number };

export type TimelineSample = { skeleton: Skeleton; cameraX: number; opacity: number };

/** Solves the key poses of `drawing`. The loop starts as the figure leaves the first keyframe. */
export function compileTimeline({ keyframes, view, travel = 0, isOneWay = false }: Drawing): Timeline {
  const [firstKey, ...laterKeys] = keyframes.map(([pose, durationSec, holdSec]) => ({
    skeleton: solveSkeleton(pose, view),
    durationSec,
    holdSec,
  }));
  if (!firstKey) throw new Error('keyframes must not be empty');

  const segments: Segment[] = [];
  let previousKey = firstKey;
  let startSec = 0;
  for (const key of [...laterKeys, firstKey]) {
    segments.push({
      from: previousKey.skeleton,
      to: key.skeleton,
      startSec,
      durationSec: key.durationSec,
      startsAtRest: previousKey.holdSec !== undefined,
      endsAtRest: key.holdSec !== undefined,
      isFade: isOneWay && key === firstKey,
    });
    startSec += key.durationSec + (key.holdSec ?? 0);
    previousKey = key;
  }
  return { segments, durationSec: startSec, travel };
}

/** A cubic Hermite curve with zero speed at each end that is at rest. */
function easeProgress(progress: number, { startsAtRest, endsAtRest }: Segment): number {
  const movingSlope = startsAtRest || endsAtRest ? 1.5 : 1;
  const startSlope = startsAtRest ? 0 : movingSlope;
  const endSlope = endsAtRest ? 0 : movingSlope;
  const remainder = 1 - progress;
  return (
    progress * (progress * (3 - 2 * progress) + remainder * (startSlope * remainder - endSlope * progress))
  );
}

/** Returns the state of the loop after `elapsedSec`, which must not be negative. */
export function sampleTimeline(
  { segments, durationSec, travel }: Timeline,
  elapsedSec: number,
): TimelineSample {
  const timeSec = elapsedSec % durationSec;
  const segment = segments.reduce((current, next) => (next.startSec <= timeSec ? next : current));
  const segmentSec = timeSec - segment.startSec;
  const progress = segmentSec < segment.durationSec ? segmentSec / segment.durationSec : 1;
  const cameraX = (travel * timeSec) / durationSec;
  return segment.isFade
    ? { skeleton: progress < 0.5 ? segment.from : segment.to, cameraX, opacity: Math.abs(1 - 2 * progress) }
    : {
        skeleton: interpolateSkeleton(segment.from, segment.to, easeProgress(progress, segment)),
        cameraX,
        opacity: 1,
      };
}
