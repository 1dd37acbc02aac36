import type { Drawing, DrawingTable, Prop } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  createPose,
  createShoulderPose,
  createTravelLoop,
  liftFoot,
  lockLimb,
  plantFoot,
  plantPalm,
  setArms,
  shiftPose,
} from '../builders';
import { createBarbell, createBox, createProp, createWideBarbell, PLATE_RADIUS } from '../props/equipment';
import { createRowerShapes } from '../props/machines';
import {
  BURPEE_SILHOUETTE,
  BURPEE_TAKEOFF_X,
  createBurpeePhases,
  HIGH_PLANK,
  prependBurpee,
} from '../shared/floor';
import {
  createJump,
  createLeap,
  DIP,
  FLAT_FOOT,
  JUMP_CROUCH,
  LANDING,
  QUARTER_SQUAT,
  SQUAT,
  STAND,
  TIPTOE,
} from '../shared/standing';
import { BOX_DISMOUNT, BOX_JUMP_OVER, BOX_LEAP, BOX_LEFT, BOX_STAND } from './box';

/** The obstacle lies alongside the athlete, who jumps over it sideways. */
function createLateralBurpee(obstacle: Prop, clearance: number): Drawing {
  const tuck = createPose([-8, clearance + 62], 20, aimArm(30, 80), liftFoot(0, 30, clearance), { nod: -10 });
  const takeoff = setArms(TIPTOE, aimArm(40, 60), { lean: 8 });
  return {
    props: [obstacle],
    still: tuck,
    keyframes: [
      [STAND, 0.35, 0.15],
      ...createBurpeePhases().keyframes,
      [JUMP_CROUCH, 0.25],
      [takeoff, 0.16],
      [tuck, 0.24, 0],
      [takeoff, 0.24],
      [LANDING, 0.18, 0],
    ],
  };
}

export const BURPEE_DRAWINGS: DrawingTable = {
  burpee: () => {
    const { keyframes } = createBurpeePhases();
    const apex = createJump(16, aimArm(155, 15));
    const takeoff = setArms(TIPTOE, aimArm(130, 30));
    return {
      still: apex,
      silhouette: BURPEE_SILHOUETTE,
      keyframes: [
        [STAND, 0.25, 0.1],
        ...keyframes,
        [LANDING, 0.2],
        [takeoff, 0.15],
        [apex, 0.2, 0],
        [takeoff, 0.2],
        [setArms(DIP, aimArm(20, 40)), 0.18, 0],
      ],
    };
  },
  'up-down': () => {
    const { crouch, kickBack, jumpIn } = createBurpeePhases();
    return { still: crouch, keyframes: [[STAND, 0.5, 0.3], ...kickBack, [HIGH_PLANK, 0, 0.25], ...jumpIn] };
  },
  'burpee-over-bar': () => createLateralBurpee(createWideBarbell('back', 'world', [4, PLATE_RADIUS]), 40),
  'burpee-over-rower': () => createLateralBurpee(createProp('back', 'world', ...createRowerShapes(22)), 42),
  'bar-facing-burpee': () => {
    const { flight, keyframes } = createLeap(128, 0, 52);
    return {
      props: createBarbell('world', [113, PLATE_RADIUS]),
      still: shiftPose(flight, BURPEE_TAKEOFF_X),
      silhouette: shiftPose(HIGH_PLANK, 18),
      isOneWay: true,
      keyframes: prependBurpee([...keyframes, [shiftPose(STAND, 128), 0.4, 0.2]]),
    };
  },
  'burpee-broad-jump': () => {
    const { takeoff, keyframes } = createLeap(130, 0, 30);
    return {
      still: takeoff,
      silhouette: HIGH_PLANK,
      ...createTravelLoop(prependBurpee(keyframes), BURPEE_TAKEOFF_X + 130),
    };
  },
  'burpee-box-jump': () => ({
    props: [createBox(BOX_LEFT + BURPEE_TAKEOFF_X)],
    still: shiftPose(BOX_LEAP.flight, BURPEE_TAKEOFF_X),
    silhouette: shiftPose(HIGH_PLANK, 22),
    isOneWay: true,
    keyframes: prependBurpee([...BOX_LEAP.keyframes, [BOX_STAND, 0.5, 0.5]]),
  }),
  'burpee-box-jump-over': () => ({
    props: [createBox(BOX_LEFT + BURPEE_TAKEOFF_X)],
    still: shiftPose(BOX_DISMOUNT, BURPEE_TAKEOFF_X),
    silhouette: shiftPose(HIGH_PLANK, 22),
    isOneWay: true,
    keyframes: prependBurpee(BOX_JUMP_OVER),
  }),
  'inverted-burpee': () => {
    const seated = createPose([-36, 14], -12, aimArm(80), FLAT_FOOT, { curve: 40 });
    const floorArm = aimArm(88);
    const rolling = createPose([-40, 14], -80, floorArm, aimLeg(165, 95), { curve: 30, nod: 20 });
    const candlestick = createShoulderPose([-86, 14], -142, floorArm, aimLeg(178, 6), { curve: 36, nod: 46 });
    const palm = lockLimb(plantPalm(58));
    const kickUp = createShoulderPose([54, 64], 122, palm, [plantFoot(0, 30), aimLeg(-115)], { nod: -30 });
    const handstand = createShoulderPose([58, 65], 180, palm, [aimLeg(-176), aimLeg(-184)], { nod: -25 });
    const lunge = createPose([2, 84], 48, aimArm(110), [FLAT_FOOT, liftFoot(-70, 70, 18)]);
    return {
      still: candlestick,
      keyframes: [
        [STAND, 0.4, 0.2],
        [SQUAT, 0.55],
        [seated, 0.25],
        [rolling, 0.25],
        [candlestick, 0.35, 0.05],
        [rolling, 0.3],
        [seated, 0.2],
        [SQUAT, 0.25],
        [setArms(QUARTER_SQUAT, aimArm(130)), 0.25],
        [lunge, 0.25],
        [kickUp, 0.3],
        [handstand, 0.5, 0.5],
        [kickUp, 0.5],
        [lunge, 0.35],
      ],
    };
  },
};
