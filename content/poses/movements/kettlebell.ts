import type { DrawingTable, Keyframe, LimbTarget, Point, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  createPose,
  createRepetition,
  liftFoot,
  lockLimb,
  mapPoses,
  offsetHand,
  pinHand,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
} from '../builders';
import { KETTLEBELL, KETTLEBELL_HEIGHT, KETTLEBELLS } from '../props/equipment';
import { createWalk } from '../shared/gaits';
import { freeFarArm, hangArms, OVERHEAD_STAND } from '../shared/lifting';
import { HINGE, STAND, UPRIGHT_SQUAT } from '../shared/standing';

const BACKSWING = { ...HINGE, spin: -50 };
const HIP_DRIVE = setArms(STAND, aimArm(28), { hip: [-3, 91], lean: 8, spin: 20 });

const rackKettlebell = (pose: Pose) => setArms(pose, offsetHand(17, 0, { swivel: 10 }), { spin: -12 });
const holdGoblet = (pose: Pose) => setArms(pose, offsetHand(25, 2, { swivel: 15 }));

export const KETTLEBELL_DRAWINGS: DrawingTable = {
  'kettlebell-swing': () => {
    const top = setArms(STAND, aimArm(96), { lean: -5, spin: 98 });
    const overhead = setArms(STAND, aimArm(172), { spin: 168 });
    const createSwing = (pose: Pose, durationSec: number): Keyframe[] => [
      [BACKSWING, 0.3, 0],
      [HIP_DRIVE, 0.26],
      [pose, durationSec, 0.05],
      [HIP_DRIVE, durationSec],
    ];
    return {
      props: [KETTLEBELL],
      still: top,
      keyframes: [...createSwing(top, 0.4), ...createSwing(overhead, 0.6)],
    };
  },
  'kettlebell-snatch': () => {
    const highPull = setArms(STAND, aimArm(80, 65, { swivel: 70 }), { lean: -6, spin: 115 });
    const lockout = { ...OVERHEAD_STAND, spin: 322 };
    const keyframes: Keyframe[] = [
      [BACKSWING, 0.3, 0],
      [HIP_DRIVE, 0.26],
      [highPull, 0.22],
      [lockout, 0.32, 0.55],
      [highPull, 0.38],
      [HIP_DRIVE, 0.24],
    ];
    return { props: [KETTLEBELL], still: freeFarArm(lockout), keyframes: mapPoses(keyframes, freeFarArm) };
  },
  'kettlebell-clean': () => {
    const turnover = setArms(STAND, offsetHand(28, -26), { lean: -3, spin: 60 });
    const rack = rackKettlebell(STAND);
    const keyframes: Keyframe[] = [
      [BACKSWING, 0.32, 0],
      [HIP_DRIVE, 0.28],
      [turnover, 0.14],
      [rack, 0.25, 0.6],
      [turnover, 0.28],
      [HIP_DRIVE, 0.16],
    ];
    return { props: [KETTLEBELL], still: freeFarArm(rack), keyframes: mapPoses(keyframes, freeFarArm) };
  },
  'kettlebell-deadlift': () => ({
    props: [KETTLEBELL],
    ...createRepetition(
      hangArms(STAND, 18),
      setArms(HINGE, lockLimb(pinHand(18, KETTLEBELL_HEIGHT)), { hip: [-29, 68] }),
      0.9,
      0.15,
    ),
  }),
  'goblet-squat': () => ({
    props: [KETTLEBELL],
    ...createRepetition(holdGoblet(STAND), holdGoblet(UPRIGHT_SQUAT), 0.95, 0.15),
  }),
  'farmers-carry': () => ({
    props: KETTLEBELLS,
    ...createWalk((pose) => setArms(pose, [aimArm(-5), aimArm(14)])),
  }),
  'front-rack-carry': () => ({ props: KETTLEBELLS, ...createWalk(rackKettlebell) }),
  'turkish-get-up': () => {
    const frontFoot = plantFoot(42);
    const palm = plantPalm(-44, 0, { fingerLength: -10 });
    const extendedLeg = liftFoot(73, -70, 15);
    const kneelingLeg = plantToe(-46, 80);
    const createStage = (hip: Point, lean: number, farArm: LimbTarget, farLeg: LimbTarget) =>
      createPose(hip, lean, [aimArm(180), farArm], [frontFoot, farLeg], { spin: -36, nod: 8 });
    const lying = createStage([0, 11], -90, { ...palm, depth: 58, swivel: 90 }, extendedLeg);
    const stages = [
      createStage([0, 12], -38, { ...palm, depth: 32, swivel: 40 }, extendedLeg),
      createStage([6, 42], -64, lockLimb(palm), extendedLeg),
      createStage([4, 50], -70, lockLimb(palm), kneelingLeg),
      createStage([0, 49], 0, aimArm(-20, 10), kneelingLeg),
    ].map((pose): Keyframe => [pose, 0.75, 0.15]);
    const standing = createStage([42, 93], 0, aimArm(-20, 10), frontFoot);
    return {
      props: [KETTLEBELL],
      still: createStage([6, 42], -64, lockLimb(palm), extendedLeg),
      keyframes: [[lying, 0.75, 0.4], ...stages, [standing, 0.85, 0.5], ...[...stages].reverse()],
    };
  },
};
