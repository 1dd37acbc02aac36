import { DRAWING_TABLES } from '@/content/poses';
import { findMovement } from '@/lib/movements/catalog';

import { renderPicture, type Picture } from './picture';
import { solveSkeleton } from './skeleton';
import { compileTimeline, sampleTimeline, type TimelineSample } from './timeline';
import type { Drawing } from './types';
import { fitViewBox } from './view-box';

export type Animation = { still: Picture; renderFrame: (elapsedSec: number) => Picture };

/** Positions within each segment at which the view box is measured. */
const VIEW_BOX_PROGRESS = [0, 0.33, 0.67];

const thumbnailsById = new Map<string, Picture>();

export function findDrawing(movementId: string): Drawing | undefined {
  const movement = findMovement(movementId);
  return movement && DRAWING_TABLES[movement.category]()[movementId]?.();
}

function getStillSample({ still, view }: Drawing): TimelineSample {
  return { skeleton: solveSkeleton(still, view), cameraX: 0, opacity: 1 };
}

/** Returns the still pose cropped to itself; it is computed once for each movement. */
export function findThumbnail(movementId: string): Picture | undefined {
  const cachedThumbnail = thumbnailsById.get(movementId);
  if (cachedThumbnail) return cachedThumbnail;
  const drawing = findDrawing(movementId);
  if (!drawing) return undefined;
  const sample = getStillSample(drawing);
  const thumbnail = renderPicture(drawing, sample, fitViewBox([sample], drawing.props ?? []), 'thumbnail');
  thumbnailsById.set(movementId, thumbnail);
  return thumbnail;
}

/** Prepares the loop of `drawing`, in one view box that fits every frame. */
export function createAnimation(drawing: Drawing): Animation {
  const timeline = compileTimeline(drawing);
  const stillSample = getStillSample(drawing);
  const samples = timeline.segments.flatMap(({ startSec, durationSec }) =>
    VIEW_BOX_PROGRESS.map((progress) => sampleTimeline(timeline, startSec + durationSec * progress)),
  );
  const viewBox = fitViewBox([stillSample, ...samples], drawing.props ?? []);
  return {
    still: renderPicture(drawing, stillSample, viewBox, 'full'),
    renderFrame: (elapsedSec) =>
      renderPicture(drawing, sampleTimeline(timeline, elapsedSec), viewBox, 'full'),
  };
}
