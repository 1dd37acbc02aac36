import type { DrawingTable, Point } from '@/lib/drawings/types';

import { HAND_HEIGHT } from '../body';
import {
  aimArm,
  aimLeg,
  alternateSides,
  createPose,
  createRepetition,
  createShoulderPose,
  liftFoot,
  lockLimb,
  offsetHand,
  pinHand,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
  setLegs,
  swapSides,
  type Limbs,
} from '../builders';
import { createGhd } from '../props/machines';
import { createPlank, HIGH_PLANK, HOLLOW, PLANK_TOE_X, SUPINE } from '../shared/floor';

const CROSSED_ARMS = offsetHand(14, -4, { swivel: 10 });
const GHD_LEGS = aimLeg(-90, 0, 5);

export const CORE_DRAWINGS: DrawingTable = {
  'sit-up': () => {
    const feet = plantFoot(56);
    const lying = createPose([0, 11], -90, aimArm(262), feet);
    const midpoint = createPose([0, 12], -42, aimArm(118), feet, { curve: 34, nod: 6 });
    const top = createPose([0, 12], 20, aimArm(58), feet, { curve: 28, nod: -15 });
    return {
      still: midpoint,
      keyframes: [
        [lying, 0.5, 0.1],
        [midpoint, 0.45],
        [top, 0.35, 0.15],
        [midpoint, 0.45],
      ],
    };
  },
  'v-up': () =>
    createRepetition(
      setArms(SUPINE, aimArm(264)),
      createPose([0, 13], -32, aimArm(122), aimLeg(142), { curve: 24 }),
      0.55,
      0.1,
    ),
  'leg-raise': () => ({
    ...createRepetition(setLegs(SUPINE, aimLeg(93)), setLegs(SUPINE, aimLeg(178)), 1, 0.1),
    still: setLegs(SUPINE, aimLeg(152)),
  }),
  'hollow-hold': () => createRepetition(setLegs(HOLLOW, aimLeg(104), { lean: -75 }), HOLLOW, 1.2),
  'hollow-rock': () => {
    const createRock = (angle: number, hip: Point) =>
      createPose(hip, HOLLOW.lean - angle, aimArm(242 + angle), aimLeg(110 + angle), {
        curve: HOLLOW.curve,
        nod: HOLLOW.nod,
      });
    const back = createRock(20, [-4, 20]);
    const level = createRock(0, [0, 13]);
    return {
      still: back,
      keyframes: [
        [createRock(-17, [4, 12]), 0.28, 0],
        [level, 0.28],
        [back, 0.28, 0],
        [level, 0.28],
      ],
    };
  },
  'dead-bug': () => {
    const start = createPose([0, 11], -90, aimArm(180), aimLeg(178, 88, 15));
    const reach = { ...start, nearArm: aimArm(256), farLeg: aimLeg(98, 0, 20) };
    return {
      still: swapSides(reach),
      keyframes: alternateSides([
        [start, 0.8, 0.1],
        [reach, 0.9, 0.25],
      ]),
    };
  },
  'glute-bridge': () => {
    const palm = plantPalm(10, 0, { swivel: 90 });
    return createRepetition(
      createShoulderPose([-50, 11], -90, palm, plantFoot(44)),
      createShoulderPose([-50, 12], -119, palm, plantFoot(44), { nod: 36 }),
      0.75,
      0.6,
    );
  },
  superman: () =>
    createRepetition(
      createPose([0, 11], 87, aimArm(84), aimLeg(-87, 0, 70), { nod: -12 }),
      createPose([0, 11], 74, aimArm(106), aimLeg(-108, 0, 65), { curve: -42, nod: -14 }),
      0.7,
      0.9,
    ),
  'russian-twist': () => {
    const createTwist = (arms: Limbs, protraction: number) =>
      createPose([0, 12], -36, arms, aimLeg(132, 62, 25), { curve: 14, nod: 18, protraction });
    const center = createTwist(pinHand(16, 60, { swivel: 30 }), 2);
    const nearSide = createTwist([pinHand(-12, 12, { depth: 10 }), pinHand(-12, 12, { depth: 38 })], -5);
    const farSide = createTwist([pinHand(2, 32, { depth: 46 }), pinHand(-14, 22, { depth: 4 })], 5);
    return {
      still: center,
      keyframes: [
        [nearSide, 0.35, 0.05],
        [center, 0.35],
        [farSide, 0.35, 0.05],
        [center, 0.35],
      ],
    };
  },

  plank: () => {
    const hold = createPlank(0, 34.5, pinHand(165, HAND_HEIGHT + 0.4));
    return createRepetition({ ...hold, curve: 7 }, hold, 1.4);
  },
  'side-plank': () => {
    const createHold = (hipHeight: number) =>
      createPose(
        [80, hipHeight],
        75,
        [pinHand(158, 4.6, { depth: 18, swivel: -28 }), aimArm(182)],
        [lockLimb(plantToe(0, 50)), aimLeg(69, 0, 0)],
      );
    return { view: 'front', ...createRepetition(createHold(39), { ...createHold(42), lean: 78.5 }, 1.3) };
  },
  'shoulder-tap': () => {
    const tap = { ...HIGH_PLANK, nearArm: offsetHand(10, 3, { depth: 18, swivel: -35 }) };
    return {
      still: tap,
      keyframes: alternateSides([
        [HIGH_PLANK, 0.35, 0.1],
        [tap, 0.35, 0.15],
      ]),
    };
  },
  'mountain-climber': () => {
    const drive = createPose(
      [-4, 58],
      82,
      HIGH_PLANK.nearArm,
      [liftFoot(-32, 85, 10), plantToe(PLANK_TOE_X, 70)],
      { curve: 14, nod: -22 },
    );
    const exchange = setLegs(drive, liftFoot(-66, 80, 12), { hip: [-6, 65], lean: 90 });
    return {
      still: drive,
      keyframes: alternateSides([
        [drive, 0.18, 0.04],
        [exchange, 0.18],
      ]),
    };
  },

  'ghd-sit-up': () => {
    const feet = plantToe(74, -75, 113);
    const back = createPose([-14, 103], -130, aimArm(340), feet, { curve: -30, nod: -8 });
    const midpoint = createPose([-14, 105], -58, aimArm(160, 10), feet, { curve: 10, nod: 10 });
    const top = createPose([-16, 105], 32, aimArm(66), feet, { curve: 26, nod: -20 });
    return {
      props: createGhd(62),
      still: midpoint,
      keyframes: [
        [top, 0.4, 0.15],
        [midpoint, 0.55],
        [back, 0.5, 0.05],
        [midpoint, 0.38],
      ],
    };
  },
  'hip-extension': () => {
    const createExtension = (lean: number) =>
      createPose([22, 104], lean, CROSSED_ARMS, GHD_LEGS, { curve: -8 });
    return { props: createGhd(-58), ...createRepetition(createExtension(165), createExtension(86), 1, 0.4) };
  },
  'back-extension': () => {
    const createExtension = (curve: number) =>
      createPose([2, 106], 92 + curve * 0.55, CROSSED_ARMS, aimLeg(-88, 0, 5), { curve, nod: curve / 4 });
    return {
      props: createGhd(-78),
      ...createRepetition(createExtension(85), createExtension(-22), 1.3, 0.4),
      still: createExtension(55),
    };
  },
};
