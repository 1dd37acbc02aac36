import type { DrawingTable } from '@/lib/drawings/types';

import {
  aimArm,
  alternateSides,
  createGait,
  createPose,
  createRepetition,
  createTravelLoop,
  liftFoot,
  offsetHand,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
  setLegs,
  shiftPose,
  swapSides,
  type Limbs,
} from '../builders';
import { createWall } from '../props/equipment';
import {
  createPlank,
  HIGH_PLANK,
  LOW_PLANK,
  PLANK_HAND_X,
  PLANK_PALM,
  PLANK_TOE_X,
  PRONE,
} from '../shared/floor';
import {
  createWalkingLunge,
  LUNGE,
  LUNGE_LENGTH,
  LUNGE_REACH,
  LUNGE_RISE,
  LUNGE_START,
  LUNGE_STRIDE,
} from '../shared/gaits';
import {
  createJump,
  createLeap,
  FLAT_FOOT,
  PISTOL,
  PISTOL_MIDPOINT,
  PISTOL_STAND,
  SQUAT,
  STAND,
  TIPTOE,
} from '../shared/standing';
import { BOX_DRAWINGS } from './box';
import { BURPEE_DRAWINGS } from './burpees';

export const BODYWEIGHT_DRAWINGS: DrawingTable = {
  ...BOX_DRAWINGS,
  ...BURPEE_DRAWINGS,

  'air-squat': () => createRepetition(STAND, SQUAT, 0.8, 0.1),
  'squat-hold': () => {
    const hold = setArms(SQUAT, offsetHand(26, 6, { swivel: 20 }), { hip: [-22, 44] });
    return createRepetition({ ...hold, hip: [-22, 42], curve: -4 }, hold, 1.3);
  },
  'jump-squat': () => {
    const takeoff = setArms(TIPTOE, aimArm(-10, 20));
    const apex = createJump(24, aimArm(-32, 8));
    return {
      still: apex,
      silhouette: shiftPose(setArms(SQUAT, aimArm(50, 85)), -74),
      keyframes: [
        [setArms(SQUAT, aimArm(50, 85)), 0.45, 0.1],
        [takeoff, 0.3],
        [apex, 0.24, 0],
        [takeoff, 0.24],
      ],
    };
  },
  'wall-sit': () => {
    const sit = createPose([-43, 50], 0, offsetHand(30, -38), FLAT_FOOT);
    return { props: [createWall(-55, -1)], ...createRepetition({ ...sit, curve: -6, shrug: 1 }, sit, 1.4) };
  },
  pistol: () => ({
    still: PISTOL,
    keyframes: [
      [PISTOL_STAND, 0.5, 0.35],
      [PISTOL_MIDPOINT, 0.55],
      [PISTOL, 0.5, 0.15],
      [PISTOL_MIDPOINT, 0.5],
    ],
  }),
  'cossack-squat': () => {
    const arms = offsetHand(-15, -14, { depth: 24, swivel: 175 });
    const plantSide = (sign: number) => plantToe(58 * sign, 0, 0, { swivel: 42 });
    const raiseToes = (sign: number) => ({
      ...plantToe(57 * sign, -55, 6, { swivel: 42 }),
      isPlanted: false,
    });
    const center = createPose([0, 81], 0, arms, [plantSide(1), plantSide(-1)]);
    const createSide = (sign: number) =>
      createPose(
        [36.5 * sign, 40],
        -4 * sign,
        arms,
        sign > 0 ? [plantSide(1), raiseToes(-1)] : [raiseToes(1), plantSide(-1)],
        { tilt: 22 },
      );
    return {
      view: 'front',
      still: createSide(1),
      keyframes: [
        [center, 0.75, 0.05],
        [createSide(1), 0.85, 0.25],
        [center, 0.75, 0.05],
        [createSide(-1), 0.85, 0.25],
      ],
    };
  },

  lunge: () => ({
    still: LUNGE,
    keyframes: alternateSides([
      [LUNGE_START, 0.35, 0.25],
      [LUNGE_REACH, 0.35],
      [LUNGE_STRIDE, 0.25],
      [LUNGE, 0.4, 0.15],
      [LUNGE_STRIDE, 0.35],
      [LUNGE_REACH, 0.25],
    ]),
  }),
  'reverse-lunge': () => {
    const bottom = setArms(LUNGE, [aimArm(-35, 80), aimArm(35, 90)], { lean: 12, nod: -8 });
    return {
      still: swapSides(bottom),
      keyframes: alternateSides([
        [shiftPose(STAND, LUNGE_LENGTH), 0.35, 0.25],
        [setArms(LUNGE_RISE, aimArm(-5, 50)), 0.35],
        [setArms(LUNGE_STRIDE, [aimArm(-22, 70), aimArm(20, 80)], { lean: 10 }), 0.25],
        [bottom, 0.4, 0.15],
        [setArms(LUNGE_RISE, aimArm(-5, 50)), 0.55],
      ]),
    };
  },
  'walking-lunge': () => createWalkingLunge((pose) => setArms(pose, offsetHand(24, -6, { swivel: 20 }))),
  'jumping-lunge': () => {
    const arms: Limbs = [aimArm(-45, 80), aimArm(40, 90)];
    const bottom = setArms(LUNGE, arms, { lean: 8 });
    const takeoff = setLegs(bottom, [plantFoot(LUNGE_LENGTH, 25), plantFoot(0, 62)], { hip: [57, 86] });
    const apex = createPose([57, 114], 4, aimArm(0, 85), liftFoot(46, 45, 20));
    return {
      still: setLegs(bottom, [liftFoot(84, 25, 22), liftFoot(-2, 80, 24)], { hip: [57, 98] }),
      keyframes: alternateSides([
        [bottom, 0.25, 0.05],
        [takeoff, 0.25],
        [apex, 0.18],
        [swapSides(takeoff), 0.18],
      ]),
    };
  },
  'broad-jump': () => {
    const { flight, keyframes } = createLeap(150, 0, 36);
    return {
      still: flight,
      ...createTravelLoop([[setArms(STAND, aimArm(40, 10)), 0.5, 0.1], ...keyframes], 150),
    };
  },

  'push-up': () => ({
    ...createRepetition(HIGH_PLANK, LOW_PLANK, 0.7, 0.05),
    still: createPlank(PLANK_TOE_X, 48, PLANK_PALM),
  }),
  'hand-release-push-up': () => {
    const release = setArms(PRONE, { ...plantPalm(PLANK_HAND_X - 2, 13), isPlanted: false });
    return {
      still: release,
      keyframes: [
        [HIGH_PLANK, 0.7, 0.3],
        [PRONE, 0.7, 0],
        [release, 0.25, 0.25],
        [PRONE, 0.22, 0],
      ],
    };
  },
  'bear-crawl': () => {
    const stride = createPose(
      [0, 68],
      95,
      [plantPalm(66), plantPalm(36)],
      [plantToe(-52, 65), plantToe(-22, 55)],
      { nod: -35 },
    );
    return { still: stride, ...createGait([[stride, 0.55]], 30) };
  },
};
