import type { DrawingTable, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  alternateSides,
  createPose,
  createRepetition,
  createShoulderPose,
  lockLimb,
  mirrorLimb,
  offsetHand,
  pinHand,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
  shiftPose,
} from '../builders';
import { BOX_HEIGHT, createBox, createLink, createWall } from '../props/equipment';
import { BAR_HEIGHT, createPullUpBar, createRings, PULL_UP_BAR, WIDE_PULL_UP_BAR } from '../props/rig';
import { KNEELING_LEG } from '../shared/floor';
import {
  BAR_MUSCLE_UP,
  BAR_SUPPORT,
  BAR_TRANSITION,
  createFrontPull,
  createStrictPull,
  FRONT_HANG,
  HIP_TO_BAR,
  KIP_HOLLOW,
  PULL_UP_TOP,
} from '../shared/hanging';
import { createFrontJump, PISTOL, PISTOL_MIDPOINT, PISTOL_STAND } from '../shared/standing';
import { createWallClimb, HANDSTAND, HANDSTAND_WALL, HEADSTAND } from './handstands';

export const SKILL_DRAWINGS: DrawingTable = {
  'scapular-pull-up': () => ({
    view: 'front',
    props: WIDE_PULL_UP_BAR,
    ...createRepetition({ ...FRONT_HANG, shrug: 8 }, { ...FRONT_HANG, shrug: -3 }, 0.6, 0.5),
  }),
  'negative-pull-up': () => ({
    view: 'front',
    props: WIDE_PULL_UP_BAR,
    still: createFrontPull(182),
    isOneWay: true,
    keyframes: [
      [createFrontPull(219), 0.5, 0.6],
      [FRONT_HANG, 3.2, 0.4],
    ],
  }),
  'chin-over-bar-hold': () => ({
    view: 'front',
    props: WIDE_PULL_UP_BAR,
    ...createRepetition(createFrontPull(218.5), createFrontPull(220), 1.2),
  }),
  'banded-pull-up': () => ({
    ...createStrictPull(aimLeg(14, 0, 10)),
    props: [...PULL_UP_BAR, createLink('held', ['world', [0, BAR_HEIGHT]], ['nearToe', [-4, -3]], 2.2)],
  }),
  'hip-to-bar': () => ({
    props: PULL_UP_BAR,
    still: HIP_TO_BAR,
    keyframes: [...BAR_MUSCLE_UP.slice(0, 2), [HIP_TO_BAR, 0.3, 0.1], [KIP_HOLLOW, 0.45]],
  }),
  'jumping-bar-muscle-up': () => {
    const offsetY = -22;
    const lowerPose = (pose: Pose) => shiftPose(pose, 0, offsetY);
    const foot = plantFoot(-22, 0, BOX_HEIGHT);
    const grip = lowerPose(PULL_UP_TOP).nearArm;
    const crouch = createShoulderPose([-20, 146], 16, grip, foot);
    const drive = createPose([-20, 150], 0, grip, { ...foot, pitch: 35 });
    const transition = lowerPose(BAR_TRANSITION);
    return {
      props: [...createPullUpBar(BAR_HEIGHT + offsetY), createBox(-44)],
      still: crouch,
      keyframes: [
        [crouch, 0.45, 0.3],
        [drive, 0.3],
        [transition, 0.28],
        [lowerPose(BAR_SUPPORT), 0.45, 0.5],
        [transition, 0.45],
        [drive, 0.35],
      ],
    };
  },

  'ring-support-hold': () => {
    const createSupport = (handX: number) =>
      createShoulderPose([0, 168], 0, mirrorLimb(lockLimb(pinHand(handX, 108))), aimLeg(-2, 0, 35), {
        shrug: -2,
      });
    return {
      view: 'front',
      props: [...createRings(32), ...createRings(-32, 'farHand')],
      ...createRepetition(createSupport(28), createSupport(30), 1.1),
    };
  },
  'false-grip-hang': () => {
    // The flexed wrist lies over the bottom of the ring.
    const grip = pinHand(0, BAR_HEIGHT, { fingerLength: 9 });
    const createGripHang = (height: number) =>
      createShoulderPose([-8, height], -4, grip, aimLeg(18), { curve: 18 });
    return { props: createRings(), ...createRepetition(createGripHang(166), createGripHang(168), 1.3) };
  },
  'low-ring-transition': () => {
    const gripRing = (height: number) => pinHand(2, height, { depth: 5 });
    const hang = createPose([-34, 32.5], -25, gripRing(96), KNEELING_LEG, { nod: 15 });
    const pull = createPose([-10, 49], -12, gripRing(88), KNEELING_LEG, { nod: 8 });
    const catchPose = createPose([-4, 49], 24, gripRing(76), KNEELING_LEG, { nod: -10 });
    return {
      props: createRings(40),
      still: hang,
      keyframes: [
        [hang, 0.7, 0.3],
        [pull, 0.75],
        [catchPose, 0.5, 0.5],
        [pull, 0.6],
      ],
    };
  },
  'assisted-pistol': () => {
    const hand = pinHand(38, 116);
    return {
      props: createRings(70),
      ...createRepetition(
        setArms(PISTOL_STAND, hand),
        setArms(PISTOL, hand, { lean: 18, curve: 10, nod: -18 }),
        1.1,
        0.15,
      ),
    };
  },
  'box-pistol': () => ({
    props: [createBox(-68, 40, 48)],
    ...createRepetition(
      PISTOL_STAND,
      { ...PISTOL_MIDPOINT, hip: [-30, 51], farLeg: aimLeg(78, 0, 15) },
      1.05,
      0.25,
    ),
  }),

  'pike-push-up': () => {
    const feet = lockLimb(plantToe(0, 50));
    const palm = plantPalm(76);
    return createRepetition(
      createPose([28, 96], 140, lockLimb(palm), feet),
      createPose([58, 78], 150, palm, { ...feet, pitch: 68 }, { nod: -12 }),
      0.85,
      0.1,
    );
  },
  'negative-handstand-push-up': () => ({
    props: HANDSTAND_WALL,
    still: createShoulderPose([0, 50], 185, HEADSTAND.nearArm, aimLeg(-187)),
    isOneWay: true,
    keyframes: [
      [HANDSTAND, 0.5, 0.6],
      [HEADSTAND, 3.2, 0.4],
    ],
  }),
  'handstand-shoulder-tap': () => {
    const hold = createWallClimb([36, 36], [203.5, 203.5]);
    const tap = { ...hold, nearArm: offsetHand(10, 4, { depth: 8 }) };
    return {
      props: [createWall(-3, -1)],
      still: tap,
      keyframes: alternateSides([
        [hold, 0.3, 0.25],
        [tap, 0.3, 0.1],
      ]),
    };
  },
  'penguin-jump': () => {
    const open = aimArm(30);
    const tap = aimArm(3);
    const landing = { ...createFrontJump(0, open), hip: [0, 87] as const };
    return {
      view: 'front',
      still: createFrontJump(20, aimArm(22)),
      keyframes: [
        [landing, 0.14, 0],
        [createFrontJump(0, open), 0.14],
        [createFrontJump(15, tap), 0.13],
        [createFrontJump(20, aimArm(22)), 0.12],
        [createFrontJump(15, tap), 0.12],
        [createFrontJump(0, open), 0.13],
      ],
    };
  },
};
