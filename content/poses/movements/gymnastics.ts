import type { Drawing, DrawingTable, Keyframe, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  createPose,
  createRepetition,
  createShoulderPose,
  lockLimb,
  pinHand,
  plantFoot,
  setArms,
  setLegs,
  shiftPose,
} from '../builders';
import { BELT_DUMBBELL } from '../props/equipment';
import { BAR_HEIGHT, createDipBars, createPullUpBar, PULL_UP_BAR, WIDE_PULL_UP_BAR } from '../props/rig';
import { BURPEE_SILHOUETTE, createBurpeePhases } from '../shared/floor';
import {
  BAR_MUSCLE_UP,
  BAR_SUPPORT,
  BAR_TRANSITION,
  BENT_GRIP,
  createDipPoses,
  createFrontPull,
  createHang,
  createStrictPull,
  FRONT_HANG,
  HANG,
  KIP_ARCH,
  KIP_HOLLOW,
  KIP_RISE,
  PULL_UP_MIDPOINT,
  PULL_UP_TOP,
  PUSH_AWAY,
} from '../shared/hanging';
import { LANDING, STAND, TIPTOE } from '../shared/standing';
import { HANDSTAND_DRAWINGS } from './handstands';
import { RING_DRAWINGS } from './rings';
import { ROPE_CLIMB_DRAWINGS } from './rope-climbs';

function createKippingPullUp(top: Pose): Drawing {
  return {
    props: PULL_UP_BAR,
    still: top,
    keyframes: [
      [KIP_ARCH, 0.35, 0],
      [KIP_HOLLOW, 0.35],
      [KIP_RISE, 0.16],
      [top, 0.26, 0.1],
      [PUSH_AWAY, 0.3],
      [KIP_HOLLOW, 0.15],
    ],
  };
}

function createKippingLegRaise(midpoint: Pose, top: Pose): Drawing {
  return {
    props: PULL_UP_BAR,
    still: top,
    keyframes: [
      [KIP_ARCH, 0.42, 0],
      [midpoint, 0.42],
      [top, 0.32, 0.08],
      [midpoint, 0.35],
    ],
  };
}

/** A burpee under the bar, a jump to it, `keyframes`, and a drop to the ground. */
function createBurpeeToBar(still: Pose, keyframes: readonly Keyframe[]): Drawing {
  const takeoff = setArms(TIPTOE, aimArm(170, 10));
  return {
    props: PULL_UP_BAR,
    still,
    keyframes: [
      [STAND, 0.35, 0.2],
      ...createBurpeePhases().keyframes,
      [LANDING, 0.22],
      [takeoff, 0.18],
      [HANG, 0.14],
      ...keyframes,
      [HANG, 0.25],
      [takeoff, 0.14],
      [LANDING, 0.25, 0],
    ],
  };
}

export const GYMNASTICS_DRAWINGS: DrawingTable = {
  ...HANDSTAND_DRAWINGS,
  ...RING_DRAWINGS,
  ...ROPE_CLIMB_DRAWINGS,

  'pull-up': () => createKippingPullUp(PULL_UP_TOP),
  'chest-to-bar-pull-up': () =>
    createKippingPullUp(createShoulderPose([-19, 231], -24, BENT_GRIP, aimLeg(8, 14), { curve: -24 })),
  'strict-pull-up': () => ({
    view: 'front',
    props: WIDE_PULL_UP_BAR,
    ...createRepetition(FRONT_HANG, createFrontPull(219), 1),
    still: createFrontPull(212),
  }),
  'weighted-pull-up': () => ({
    ...createStrictPull(aimLeg(8, 24)),
    props: [...PULL_UP_BAR, BELT_DUMBBELL],
  }),
  'chin-up': () => createStrictPull([aimLeg(10, 70), aimLeg(4, 82)], pinHand(0, BAR_HEIGHT)),
  'l-pull-up': () => createStrictPull(aimLeg(92)),
  'jumping-pull-up': () => {
    const offsetY = -42;
    const top = shiftPose(setLegs(PULL_UP_TOP, aimLeg(4, 16)), 0, offsetY);
    const foot = plantFoot(-16);
    const drive = createPose([-14, 100], -6, top.nearArm, { ...foot, pitch: 35 });
    return {
      props: createPullUpBar(BAR_HEIGHT + offsetY),
      still: drive,
      keyframes: [
        [setLegs(shiftPose(createHang(-8, 8, foot), 0, offsetY), foot), 0.3, 0.2],
        [drive, 0.25],
        [top, 0.25, 0.1],
        [drive, 0.3],
      ],
    };
  },
  'dead-hang': () => ({
    view: 'front',
    props: WIDE_PULL_UP_BAR,
    ...createRepetition({ ...FRONT_HANG, shrug: 4 }, { ...FRONT_HANG, shrug: 6 }, 1.5),
  }),
  'kip-swing': () => ({
    props: PULL_UP_BAR,
    still: KIP_ARCH,
    keyframes: [
      [KIP_HOLLOW, 0.6, 0],
      [KIP_ARCH, 0.6, 0],
    ],
  }),

  'toes-to-bar': () =>
    createKippingLegRaise(
      createHang(-24, -26, aimLeg(95, 14), { curve: 32 }),
      createHang(-18, -42, aimLeg(182, 8, 20), { curve: 50, nod: -24 }),
    ),
  'knees-to-elbow': () =>
    createKippingLegRaise(
      createHang(-24, -28, aimLeg(95, 80), { curve: 32 }),
      createHang(-13, -88, aimLeg(236, 128), { curve: 64, nod: -22 }),
    ),
  'hanging-knee-raise': () => ({
    props: PULL_UP_BAR,
    ...createRepetition(HANG, createHang(-10, -12, aimLeg(122, 118), { curve: 26 }), 0.7),
  }),

  'bar-muscle-up': () => ({ props: PULL_UP_BAR, still: BAR_TRANSITION, keyframes: BAR_MUSCLE_UP }),
  'burpee-pull-up': () => ({
    ...createBurpeeToBar(PULL_UP_MIDPOINT, [
      [PULL_UP_MIDPOINT, 0.18],
      [PULL_UP_TOP, 0.3, 0.2],
      [PULL_UP_MIDPOINT, 0.3],
    ]),
    silhouette: BURPEE_SILHOUETTE,
  }),
  'burpee-muscle-up': () => createBurpeeToBar(BAR_SUPPORT, BAR_MUSCLE_UP),

  dip: () => {
    const { support, bottom } = createDipPoses(112, [aimLeg(4, 70), aimLeg(-2, 84)]);
    return { props: createDipBars(112, 42), ...createRepetition(support, bottom, 0.8, 0.1) };
  },
  'l-sit': () => {
    const createSit = (legAngle: number) =>
      createShoulderPose([-2, 95], 10, lockLimb(pinHand(0, 34)), aimLeg(legAngle), { curve: 20, nod: -16 });
    return { props: createDipBars(34, 24), ...createRepetition(createSit(89), createSit(94), 1.2) };
  },
};
