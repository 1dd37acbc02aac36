import { getFigureShapes } from './figure-shapes';
import { findDrawing } from './find-drawing';
import { getFigureLayers, getGroundLayer, type Detail } from './layers';
import { renderPicture, type Picture } from './picture';
import { getBounds } from './shape-geometry';
import { solveSkeleton } from './skeleton';
import type { Drawing } from './types';
import { fitViewBox, getFramedShapes, includeGround } from './view-box';

const thumbnailsById = new Map<string, Picture>();

/** Renders the most characteristic pose of `drawing`, cropped to itself. */
export function renderStill(drawing: Drawing, detail: Detail): Picture {
  const { still, view, props, silhouette } = { ...drawing, ...drawing.stillScene };
  const skeleton = solveSkeleton(still, view);
  const silhouetteShapes = silhouette ? getFigureShapes(solveSkeleton(silhouette, view)) : [];
  const bounds = getBounds([...silhouetteShapes, ...getFramedShapes(skeleton, props)]);
  // A rig, a strap or a wall already locates a figure that is off the ground.
  const hasBackdrop = props?.some((prop) => prop.isCroppable);
  const viewBox = fitViewBox([hasBackdrop ? bounds : includeGround(bounds)]);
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
