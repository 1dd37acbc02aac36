import { getFigureLayers, getGroundLayer } from './layers';
import { renderPicture, type Picture } from './picture';
import { getBounds } from './shape-geometry';
import { compileTimeline, sampleTimeline, type TimelineSample } from './timeline';
import type { Drawing } from './types';
import { fitViewBox, getFramedShapes, includeGround, shiftBounds } from './view-box';

/** Positions within each segment at which the view box is measured. */
const MEASURED_PROGRESS = [0, 0.33, 0.67];

/** Returns the function that renders the loop of `drawing`, in one view box that fits every frame. */
export function createFrameRenderer(drawing: Drawing): (elapsedSec: number) => Picture {
  const { props, travel } = drawing;
  const timeline = compileTimeline(drawing);
  const getSampleBounds = ({ skeleton, cameraX }: TimelineSample) =>
    shiftBounds(includeGround(getBounds(getFramedShapes(skeleton, props))), -cameraX);
  const loopViewBox = fitViewBox(
    timeline.segments.flatMap(({ startSec, durationSec }) =>
      MEASURED_PROGRESS.map((progress) =>
        getSampleBounds(sampleTimeline(timeline, startSec + durationSec * progress)),
      ),
    ),
  );
  return (elapsedSec) => {
    const { skeleton, cameraX, opacity } = sampleTimeline(timeline, elapsedSec);
    const viewBox = shiftBounds(loopViewBox, cameraX);
    return renderPicture(
      [...getFigureLayers(skeleton, 'full', props), getGroundLayer(viewBox, travel)],
      viewBox,
      opacity,
    );
  };
}
