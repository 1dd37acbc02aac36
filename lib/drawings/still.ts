import { getFigureShapes } from './figure-shapes';
import { findDrawing } from './find-drawing';
import { getFigureLayers, getGroundLayer, type Detail } from './layers';
import { renderPicture, type Picture } from './picture';
import { getBounds } from './shape-geometry';
import { solveSkeleton } from './skeleton';
import type { Drawing } from './types';
import { fitViewBox, getFramedShapes } from './view-box';

/** The ground stays in view below a figure that is no higher than this and is not hanging. */
const MAXIMUM_JUMP_HEIGHT = 50;

const thumbnailsById = new Map<string, Picture>();

/** Renders the most characteristic pose of `drawing`, cropped to itself. */
export function renderStill(drawing: Drawing, detail: Detail): Picture {
  const { still, view, props, silhouette } = { ...drawing, ...drawing.stillScene };
  const skeleton = solveSkeleton(still, view);
  const silhouetteShapes = silhouette ? getFigureShapes(solveSkeleton(silhouette, view)) : [];
  const bounds = getBounds([...silhouetteShapes, ...getFramedShapes(skeleton, props)]);
  const showsGround = bounds.bottom < MAXIMUM_JUMP_HEIGHT && !props?.some((prop) => prop.isCroppable);
  const viewBox = fitViewBox([showsGround ? { ...bounds, bottom: 0 } : bounds]);
  return renderPicture(
    [['figureFar', silhouetteShapes], ...getFigureLayers(skeleton, detail, props), getGroundLayer(viewBox)],
    viewBox,
  );
}

/** Returns the movement's thumbnail, which is computed once. */
export function findThumbnail(movementId: string): Picture | undefined {
  const cachedThumbnail = thumbnailsById.get(movementId);
  if (cachedThumbnail) return cachedThumbnail;
  const drawing = findDrawing(movementId);
  if (!drawing) return undefined;
  const thumbnail = renderStill(drawing, 'thumbnail');
  thumbnailsById.set(movementId, thumbnail);
  return thumbnail;
}
