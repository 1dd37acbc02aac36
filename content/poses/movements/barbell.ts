import type { DrawingTable } from '@/lib/drawings/types';

import {
  aimArm,
  createPose,
  createRepetition,
  createShoulderPose,
  lockLimb,
  mirrorLimb,
  offsetHand,
  pinHand,
  plantFoot,
  plantToe,
  setArms,
} from '../builders';
import { BARBELL, createBench, FRONT_BARBELL_SCENE, PLATE_RADIUS } from '../props/equipment';
import { createWalkingLunge } from '../shared/gaits';
import {
  BACK_RACK,
  BACK_RACK_STAND,
  BACK_SQUAT,
  CLEAN_PULL,
  createBenchPress,
  createPress,
  createSilhouette,
  DEADLIFT_SETUP,
  FRONT_SQUAT,
  hangArms,
  JERK_CATCH,
  LOWER_TO_RACK,
  OVERHEAD_SQUAT,
  OVERHEAD_STAND,
  PRESS_ARM_ANGLE,
  PRESS_MIDPOINT,
  PUSH_JERK,
  PUSH_PRESS,
  RACK_STAND,
  rackBar,
  raiseArms,
  setFrontStill,
  SNATCH_ARM_ANGLE,
  THRUSTER_DRIVE,
  WIDE_OVERHEAD_STAND,
} from '../shared/lifting';
import { FRONT_STAND, HINGE } from '../shared/standing';

const SUMO_FEET = mirrorLimb(plantToe(46, 0, 0, { swivel: 50 }));

function createSumoPoses(handX: number) {
  const createArms = (height: number) => mirrorLimb(lockLimb(pinHand(handX, height, { swivel: 180 })));
  return {
    floor: createPose([0, 50], 0, createArms(PLATE_RADIUS), SUMO_FEET, { tilt: 48 }),
    stand: createPose([0, 87], 0, createArms(76.5), SUMO_FEET),
  };
}

export const BARBELL_DRAWINGS: DrawingTable = {
  deadlift: () => ({
    props: BARBELL,
    still: DEADLIFT_SETUP,
    keyframes: [
      [DEADLIFT_SETUP, 0.45, 0.35],
      [CLEAN_PULL.knee, 0.5],
      [CLEAN_PULL.stand, 0.55, 0.45],
      [CLEAN_PULL.knee, 0.6],
    ],
  }),
  'romanian-deadlift': () => ({
    props: BARBELL,
    ...createRepetition(CLEAN_PULL.stand, hangArms({ ...HINGE, hip: [-27, 86], lean: 76 }, 8), 1.1),
  }),
  'sumo-deadlift': () => {
    const { floor, stand } = createSumoPoses(16);
    return { ...FRONT_BARBELL_SCENE, ...createRepetition(floor, stand, 0.95, 0.4), still: floor };
  },
  'sumo-deadlift-high-pull': () => {
    const { floor, stand } = createSumoPoses(12);
    const top = setArms(stand, mirrorLimb(pinHand(12, 126, { depth: 20, swivel: 135 })), { shrug: 3 });
    return {
      ...FRONT_BARBELL_SCENE,
      still: top,
      keyframes: [
        [floor, 0.55, 0.3],
        [stand, 0.45],
        [top, 0.3, 0.15],
        [stand, 0.4],
      ],
    };
  },
  'good-morning': () => ({
    props: BARBELL,
    ...createRepetition(BACK_RACK_STAND, setArms(HINGE, BACK_RACK, { hip: [-24, 87], lean: 76 }), 1.1),
  }),
  'bent-over-row': () => {
    const hang = hangArms({ ...HINGE, lean: 68 }, 17);
    return {
      props: BARBELL,
      ...createRepetition(hang, setArms(hang, offsetHand(16, -21, { depth: 8, swivel: 15 })), 0.6),
    };
  },
  'hip-thrust': () => {
    const hand = offsetHand(14, -48, { depth: 22, swivel: 40 });
    const bottom = createShoulderPose(
      [-34, 51],
      -46,
      offsetHand(15, -38, { depth: 30, swivel: 40 }),
      plantFoot(50),
      { nod: 15 },
    );
    const top = createShoulderPose([-44, 52], -89, hand, plantFoot(50), { nod: 35 });
    return { props: [createBench(-82, -36), ...BARBELL], ...createRepetition(bottom, top, 0.75, 0.5) };
  },

  'back-squat': () => ({ props: BARBELL, ...createRepetition(BACK_RACK_STAND, BACK_SQUAT, 1, 0.1) }),
  'front-squat': () => ({ props: BARBELL, ...createRepetition(RACK_STAND, FRONT_SQUAT, 1, 0.1) }),
  'overhead-squat': () =>
    setFrontStill(
      { props: BARBELL, ...createRepetition(WIDE_OVERHEAD_STAND, OVERHEAD_SQUAT, 1.1, 0.15) },
      SNATCH_ARM_ANGLE,
    ),
  thruster: () => ({
    props: BARBELL,
    still: OVERHEAD_STAND,
    silhouette: createSilhouette(FRONT_SQUAT),
    keyframes: [[RACK_STAND, 0.2], [FRONT_SQUAT, 0.65, 0.05], ...THRUSTER_DRIVE, [PRESS_MIDPOINT, 0.35]],
  }),

  'strict-press': () => ({
    ...createPress(setArms(FRONT_STAND, aimArm(118, 70)), [
      [PRESS_MIDPOINT, 0.5],
      [OVERHEAD_STAND, 0.55, 0.5],
    ]),
    stillScene: FRONT_BARBELL_SCENE,
  }),
  'push-press': () => setFrontStill(createPress(OVERHEAD_STAND, PUSH_PRESS), PRESS_ARM_ANGLE),
  'shoulder-to-overhead': () =>
    setFrontStill(createPress(JERK_CATCH, PUSH_PRESS, LOWER_TO_RACK, PUSH_JERK), PRESS_ARM_ANGLE),
  'bench-press': () => createBenchPress(BARBELL, offsetHand(17, -10, { depth: 20, swivel: 28 })),

  'overhead-lunge': () => ({ props: BARBELL, ...createWalkingLunge(raiseArms) }),
  'front-rack-lunge': () => ({ props: BARBELL, ...createWalkingLunge(rackBar) }),
  'back-rack-lunge': () => ({ props: BARBELL, ...createWalkingLunge((pose) => setArms(pose, BACK_RACK)) }),
};
