import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAnimationClock } from '@/hooks/use-animation-clock';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { createAnimation, findDrawing } from '@/lib/drawings/movement-drawings';

import { PictureView } from './picture-view';

type Props = { movementId: string; size: number };

function AnimationPlayer({ movementId, size }: Props) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const animation = useMemo(() => {
    const drawing = findDrawing(movementId);
    return drawing && createAnimation(drawing);
  }, [movementId]);
  const elapsedSec = useAnimationClock(animation !== undefined && isFocused && !isMotionReduced);
  const picture = isMotionReduced ? animation?.still : animation?.renderFrame(elapsedSec);
  return <PictureView testID="movement-animation" picture={picture} size={size} />;
}

/** Loops the movement in a square of `size`, from its first pose whenever `movementId` changes. */
export function MovementAnimation(props: Props) {
  return <AnimationPlayer key={props.movementId} {...props} />;
}
