import type { DrawingTable, Keyframe, Point, Pose } from '@/lib/drawings/types';

import {
  aimLeg,
  createGait,
  createRepetition,
  createShoulderPose,
  getArcsine,
  lockLimb,
  plantPalm,
  plantToe,
  setLegs,
  shiftPose,
} from '../builders';
import { createWall } from '../props/equipment';
import { HIGH_PLANK, PLANK_HAND_X, PLANK_TOE_X, PRONE } from '../shared/floor';

const HAND_X = -12;
const SHOULDER_TO_TOE_LENGTH = 146;

export const HANDSTAND_WALL = [createWall(20, 1)];

/** The heels rest on the wall. */
export const HANDSTAND = createShoulderPose([-5, 64], 187, lockLimb(plantPalm(HAND_X)), aimLeg(-189), {
  nod: -14,
});
export const HEADSTAND = createShoulderPose([5, 33.5], 183, plantPalm(HAND_X), aimLeg(-184.5));

/** Facing a wall at x = -3, with the toes on it. */
export function createWallClimb(handXs: Point, toeHeights: Point): Pose {
  const shoulderX = (handXs[0] + handXs[1]) / 2 - 2;
  const incline = 90 - getArcsine(shoulderX / SHOULDER_TO_TOE_LENGTH);
  const plantOnWall = (height: number) => plantToe(0, 120 + incline, height);
  return createShoulderPose(
    [shoulderX, 65],
    94 + incline,
    [plantPalm(handXs[0]), plantPalm(handXs[1])],
    [plantOnWall(toeHeights[0]), plantOnWall(toeHeights[1])],
    { nod: -20 },
  );
}

export const HANDSTAND_DRAWINGS: DrawingTable = {
  'handstand-hold': () => ({
    props: HANDSTAND_WALL,
    ...createRepetition({ ...HANDSTAND, shrug: 3, curve: 6 }, HANDSTAND, 1.2),
  }),
  'strict-handstand-push-up': () => ({
    props: HANDSTAND_WALL,
    ...createRepetition(HANDSTAND, HEADSTAND, 1, 0.1),
  }),
  'handstand-push-up': () => {
    const tuck = setLegs(HEADSTAND, aimLeg(-78, 118, 20), { curve: 18, nod: -10 });
    return {
      props: HANDSTAND_WALL,
      still: tuck,
      keyframes: [
        [HANDSTAND, 0.22, 0.5],
        [HEADSTAND, 0.8, 0],
        [tuck, 0.5, 0.1],
        [createShoulderPose([1, 46], 184, HEADSTAND.nearArm, aimLeg(-170, 15)), 0.22],
      ],
    };
  },
  'handstand-walk': () => {
    const stride = createShoulderPose(
      [2, 63],
      184,
      [plantPalm(16), plantPalm(-16)],
      [aimLeg(-178, 10), aimLeg(-204, 34)],
      { curve: -18, nod: -38 },
    );
    const passing = createShoulderPose(
      [18, 65],
      184,
      [plantPalm(16), { ...plantPalm(16, 8), isPlanted: false }],
      aimLeg(-191, 22),
      { curve: -18, nod: -38 },
    );
    return {
      still: stride,
      ...createGait(
        [
          [stride, 0.25],
          [passing, 0.25],
        ],
        32,
      ),
    };
  },
  'wall-walk': () => {
    const offsetX = 6 - PLANK_TOE_X;
    const startX = PLANK_HAND_X + offsetX;

    const climb = [
      shiftPose(HIGH_PLANK, offsetX),
      { ...shiftPose(HIGH_PLANK, offsetX), hip: [76, 66] as const, lean: 92, nearLeg: plantToe(0, 110, 70) },
      createWallClimb([startX, startX], [70, 126]),
      createWallClimb([104, startX], [151, 126]),
      createWallClimb([104, 78], [151, 176]),
      createWallClimb([50, 78], [192, 176]),
      createWallClimb([50, 28], [198, 201]),
    ].map((pose): Keyframe => [pose, 0.4, 0]);
    return {
      props: [createWall(-3, -1)],
      still: createWallClimb([98, 84], [176, 170]),
      keyframes: [
        [shiftPose(PRONE, offsetX), 0.5, 0.3],
        ...climb,
        [createWallClimb([28, 28], [205, 205]), 0.4, 0.5],
        ...[...climb].reverse(),
      ],
    };
  },
};
