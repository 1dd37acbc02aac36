import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useAnimationClock } from '@/hooks/use-animation-clock';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { createFrameRenderer } from '@/lib/drawings/animation';
import { findDrawing } from '@/lib/drawings/find-drawing';
import { renderStill } from '@/lib/drawings/still';
import type { Drawing } from '@/lib/drawings/types';

import { PictureView } from './picture-view';

type Props = { movementId: string; size: number };

function AnimationLoop({ drawing, size }: { drawing: Drawing; size: number }) {
  const renderFrame = useMemo(() => createFrameRenderer(drawing), [drawing]);
  const elapsedSec = useAnimationClock(useIsFocused());
  return <PictureView testID="movement-animation" picture={renderFrame(elapsedSec)} size={size} />;
}

/** Loops the movement in a square of `size` while its screen is focused; it is still under reduced motion. */
export function MovementAnimation({ movementId, size }: Props) {
  const isMotionReduced = useReducedMotion();
  const drawing = useMemo(() => findDrawing(movementId), [movementId]);
  if (drawing && !isMotionReduced) return <AnimationLoop key={movementId} drawing={drawing} size={size} />;
  return (
    <PictureView testID="movement-animation" picture={drawing && renderStill(drawing, 'full')} size={size} />
  );
}
