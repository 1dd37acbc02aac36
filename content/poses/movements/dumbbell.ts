import type { DrawingTable, Keyframe, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  alternateSides,
  createPose,
  createRepetition,
  lockLimb,
  mapPoses,
  offsetHand,
  pinHand,
  plantFoot,
  setArms,
  shiftPose,
} from '../builders';
import { DUMBBELL, DUMBBELL_RADIUS, DUMBBELLS, FRONT_DUMBBELL_SCENE } from '../props/equipment';
import {
  BURPEE_SILHOUETTE,
  createBurpeePhases,
  createPlank,
  PLANK_HAND_X,
  PLANK_TOE_X,
} from '../shared/floor';
import { createWalk, createWalkingLunge } from '../shared/gaits';
import {
  CLEAN_PULL,
  createBenchPress,
  createSilhouette,
  freeFarArm,
  hangArms,
  JERK_CATCH,
  OVERHEAD_STAND,
  PRESS_DRIVE,
  raiseArms,
  TRIPLE_EXTENSION,
} from '../shared/lifting';
import { DIP, FLAT_FOOT, FRONT_STAND, HINGE, QUARTER_SQUAT, STAND, UPRIGHT_SQUAT } from '../shared/standing';

const SHOULDER_RACK = offsetHand(15, 8, { depth: 6, swivel: -10 });
const HIGH_PULL_ARM = offsetHand(17, -20, { depth: 10, swivel: 60 });
const FLOOR_HAND = pinHand(PLANK_HAND_X, DUMBBELL_RADIUS);

const rackDumbbells = (pose: Pose) => setArms(pose, SHOULDER_RACK);
const carryDumbbells = (pose: Pose) => setArms(pose, aimArm(0));

const FLOOR = createPose([-25, 47], 64, lockLimb(pinHand(20, DUMBBELL_RADIUS)), FLAT_FOOT, {
  curve: -6,
  nod: -28,
});
const CARRY_STAND = carryDumbbells(STAND);
const RACKED_STAND = rackDumbbells(STAND);
const RACKED_SQUAT = rackDumbbells(UPRIGHT_SQUAT);
const RACKED_CATCH = rackDumbbells(QUARTER_SQUAT);

const PULL: Keyframe[] = [
  [hangArms(CLEAN_PULL.hang, 12), 0.4],
  [hangArms(TRIPLE_EXTENSION, 10), 0.16],
  [setArms(TRIPLE_EXTENSION, HIGH_PULL_ARM), 0.12],
];
const CLEAN: Keyframe[] = [[FLOOR, 0.7, 0.25], ...PULL, [RACKED_CATCH, 0.24, 0.15], [RACKED_STAND, 0.4, 0.3]];
const DIP_AND_DRIVE: Keyframe[] = [
  [rackDumbbells(DIP), 0.4, 0],
  [setArms(PRESS_DRIVE, offsetHand(12, 26, { depth: 6 }), { lean: 0, nod: 0 }), 0.2],
];
const JERK: Keyframe[] = [...DIP_AND_DRIVE, [JERK_CATCH, 0.2, 0.25], [OVERHEAD_STAND, 0.45, 0.45]];
const THRUSTER: Keyframe[] = [
  [RACKED_SQUAT, 0.6, 0.05],
  [RACKED_STAND, 0.5],
  [OVERHEAD_STAND, 0.35, 0.4],
];

export const DUMBBELL_DRAWINGS: DrawingTable = {
  'dumbbell-snatch': () => {
    const turnover = setArms(QUARTER_SQUAT, offsetHand(20, 22, { depth: 8, swivel: 50 }), {
      hip: [-5, 86],
      lean: 5,
    });
    const keyframes: Keyframe[] = [
      [FLOOR, 0.6, 0.25],
      ...PULL,
      [turnover, 0.12],
      [JERK_CATCH, 0.16, 0.15],
      [OVERHEAD_STAND, 0.4, 0.45],
      [RACKED_STAND, 0.45],
      [hangArms(CLEAN_PULL.power, 18), 0.35],
    ];
    return { props: [DUMBBELL], still: freeFarArm(JERK_CATCH), keyframes: mapPoses(keyframes, freeFarArm) };
  },
  'dumbbell-clean': () => ({
    props: DUMBBELLS,
    still: RACKED_CATCH,
    keyframes: [...CLEAN, [CARRY_STAND, 0.5, 0]],
  }),
  'dumbbell-clean-and-jerk': () => ({
    props: DUMBBELLS,
    still: JERK_CATCH,
    silhouette: shiftPose(FLOOR, -84),
    keyframes: [...CLEAN, ...JERK, [RACKED_STAND, 0.5, 0], [CARRY_STAND, 0.5, 0]],
  }),
  'dumbbell-deadlift': () => ({ props: DUMBBELLS, ...createRepetition(CARRY_STAND, FLOOR, 0.95, 0.1) }),
  'dumbbell-squat': () => ({ props: DUMBBELLS, ...createRepetition(RACKED_STAND, RACKED_SQUAT, 0.95, 0.1) }),
  'dumbbell-thruster': () => ({
    props: DUMBBELLS,
    still: OVERHEAD_STAND,
    silhouette: createSilhouette(RACKED_SQUAT),
    keyframes: [[RACKED_STAND, 0.45], ...THRUSTER],
  }),
  'dumbbell-push-press': () => ({
    props: DUMBBELLS,
    still: setArms(FRONT_STAND, aimArm(125, 58)),
    stillScene: FRONT_DUMBBELL_SCENE,
    keyframes: [[RACKED_STAND, 0.65, 0.3], ...DIP_AND_DRIVE, [OVERHEAD_STAND, 0.3, 0.5]],
  }),
  'dumbbell-push-jerk': () => ({
    props: DUMBBELLS,
    still: JERK_CATCH,
    keyframes: [[RACKED_STAND, 0.65, 0.3], ...JERK],
  }),
  'dumbbell-bench-press': () => createBenchPress(DUMBBELLS, offsetHand(19, -12, { depth: 14, swivel: 25 })),
  'dumbbell-lunge': () => ({ props: DUMBBELLS, ...createWalkingLunge(carryDumbbells) }),
  'dumbbell-row': () => {
    const hang = createPose([-20, 80], 66, [aimArm(0), pinHand(17, 60)], [plantFoot(-48), plantFoot(20)], {
      curve: -8,
      nod: -15,
    });
    return { props: [DUMBBELL], ...createRepetition(hang, { ...hang, nearArm: offsetHand(14, -24) }, 0.65) };
  },
  'overhead-carry': () => ({
    props: [DUMBBELL],
    ...createWalk((pose) => ({ ...raiseArms(pose), farArm: pose.farArm })),
  }),
  'devil-press': () => {
    const swing = setArms(STAND, aimArm(95, 30), { lean: -5, spin: 70 });
    return {
      props: DUMBBELLS,
      still: swing,
      silhouette: BURPEE_SILHOUETTE,
      keyframes: [
        [CARRY_STAND, 0.4, 0.1],
        ...createBurpeePhases(FLOOR_HAND).keyframes,
        [{ ...HINGE, spin: -25 }, 0.45, 0],
        [swing, 0.4],
        [OVERHEAD_STAND, 0.35, 0.45],
        [RACKED_STAND, 0.45],
      ],
    };
  },
  'man-maker': () => {
    const { kickBack, jumpIn } = createBurpeePhases(FLOOR_HAND);
    const plank = createPlank(PLANK_TOE_X, 68, lockLimb(FLOOR_HAND));
    const row = { ...plank, nearArm: pinHand(30, 50) };
    return {
      props: DUMBBELLS,
      still: row,
      keyframes: [
        [CARRY_STAND, 0.4, 0.1],
        ...kickBack,
        [createPlank(PLANK_TOE_X, 23, FLOOR_HAND), 0.4, 0],
        [plank, 0.45, 0],
        ...alternateSides([
          [row, 0.4, 0.1],
          [plank, 0.35, 0],
        ]),
        ...jumpIn,
        ...PULL,
        [RACKED_CATCH, 0.2],
        ...THRUSTER,
        [RACKED_STAND, 0.45],
      ],
    };
  },
};
