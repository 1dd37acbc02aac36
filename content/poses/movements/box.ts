import type { DrawingTable, Keyframe } from '@/lib/drawings/types';

import {
  aimArm,
  alternateSides,
  createPose,
  createRepetition,
  liftFoot,
  plantFoot,
  plantToe,
  setArms,
  shiftPose,
  type Limbs,
} from '../builders';
import { BOX_HEIGHT, createBox } from '../props/equipment';
import { createLeap, HAND_ON_HIP, LANDING, RELAXED_ARM, STAND, TIPTOE } from '../shared/standing';

export const BOX_LEFT = 46;

const BOX_FOOT_X = 66;
const BOX_FOOT = plantFoot(BOX_FOOT_X, 0, BOX_HEIGHT);
const BOX = [createBox(BOX_LEFT)];
const DISMOUNT_X = 138;

export const BOX_STAND = shiftPose(STAND, BOX_FOOT_X, BOX_HEIGHT);
export const BOX_LEAP = createLeap(BOX_FOOT_X, BOX_HEIGHT, BOX_HEIGHT + 14);

export const BOX_DISMOUNT = createPose(
  [80, 126],
  34,
  aimArm(30, 50),
  { ...BOX_FOOT, pitch: 35 },
  { nod: -15 },
);

export const BOX_JUMP_OVER: Keyframe[] = [
  ...BOX_LEAP.keyframes,
  [BOX_DISMOUNT, 0.3],
  [createPose([112, 126], 16, aimArm(40, 40), liftFoot(116, 30, 44)), 0.16],
  [shiftPose(setArms(TIPTOE, aimArm(40, 40), { hip: [-6, 96], lean: 14 }), DISMOUNT_X), 0.18],
  [shiftPose(LANDING, DISMOUNT_X), 0.18, 0],
  [shiftPose(STAND, DISMOUNT_X), 0.4, 0.2],
];

const STEP_START_X = 14;
const STEP_START = shiftPose(STAND, STEP_START_X);
const STEPPING_ARMS: Limbs = [aimArm(-30, 50), aimArm(25, 70)];
const KNEE_LIFT = createPose([15, 92], 5, STEPPING_ARMS, [liftFoot(28, 15, 56), plantFoot(STEP_START_X)]);
const FOOT_ON_BOX = createPose([28, 93], 20, STEPPING_ARMS, [BOX_FOOT, plantFoot(STEP_START_X, 12)], {
  nod: -12,
});
const STEP_RISE = createPose([54, 132], 16, RELAXED_ARM, [BOX_FOOT, liftFoot(26, 45, 50)]);
const STEP_UP: Keyframe[] = [
  [KNEE_LIFT, 0.35],
  [FOOT_ON_BOX, 0.3, 0],
  [STEP_RISE, 0.5],
];

export const BOX_DRAWINGS: DrawingTable = {
  'box-jump': () => ({
    props: BOX,
    still: BOX_LEAP.flight,
    keyframes: [
      [STAND, 0.35, 0.25],
      ...BOX_LEAP.keyframes,
      [BOX_STAND, 0.5, 0.45],
      [STEP_RISE, 0.35],
      [{ ...FOOT_ON_BOX, hip: [20, 92], farLeg: plantFoot(0, 12) }, 0.45, 0],
      [shiftPose(KNEE_LIFT, -STEP_START_X), 0.35],
    ],
  }),
  'box-jump-over': () => ({
    props: BOX,
    still: BOX_DISMOUNT,
    isOneWay: true,
    keyframes: [[STAND, 0.5, 0.2], ...BOX_JUMP_OVER],
  }),
  'box-step-up': () => ({
    props: BOX,
    still: FOOT_ON_BOX,
    keyframes: alternateSides([
      [STEP_START, 0.35, 0.2],
      ...STEP_UP,
      [BOX_STAND, 0.3, 0.35],
      [STEP_RISE, 0.35],
      [FOOT_ON_BOX, 0.45, 0],
      [KNEE_LIFT, 0.3],
    ]),
  }),
  'box-step-over': () => {
    const landingX = 124;
    const stepDown = createPose([108, 92], 10, STEPPING_ARMS, [
      { ...BOX_FOOT, pitch: 50 },
      plantFoot(landingX, 10),
    ]);
    const crossing = createPose([76, 126], 24, STEPPING_ARMS, [BOX_FOOT, liftFoot(108, 20, 50)], {
      nod: -10,
    });
    return {
      props: BOX,
      still: crossing,
      isOneWay: true,
      keyframes: [
        [STEP_START, 0.5, 0.2],
        ...STEP_UP,
        [createPose([64, 132], 22, RELAXED_ARM, [BOX_FOOT, liftFoot(62, 25, 60)]), 0.2],
        [crossing, 0.25],
        [stepDown, 0.45, 0],
        [createPose([122, 92], 4, RELAXED_ARM, [liftFoot(100, 60, 52), plantFoot(landingX)]), 0.25],
        [shiftPose(STAND, landingX), 0.3, 0.3],
      ],
    };
  },
  'bulgarian-split-squat': () => {
    const legs: Limbs = [plantFoot(26), plantToe(-78, 150, 42)];
    return {
      props: [createBox(-112, 42, 50)],
      ...createRepetition(
        createPose([0, 88], 6, HAND_ON_HIP, legs),
        createPose([-12, 52], 14, HAND_ON_HIP, legs, { nod: -10 }),
        0.95,
        0.1,
      ),
    };
  },
};
