import type { DrawingTable, Keyframe, LimbTarget, Point, Pose } from '@/lib/drawings/types';

import { ARM_LENGTH, BODY, SHOULDER_OFFSET } from '../body';
import {
  aimArm,
  aimLeg,
  alternateSides,
  createGait,
  createPose,
  createRepetition,
  getArcsine,
  getCosine,
  getSine,
  liftFoot,
  lockLimb,
  offsetHand,
  pinHand,
  plantFoot,
  plantPalm,
  plantToe,
  setArms,
  swapSides,
  type Limbs,
} from '../builders';
import { BARBELL, createLink, createProp, createWall } from '../props/equipment';
import { createCapsule, createRing } from '../shapes';
import { createPlank, HIGH_PLANK, KNEELING_LEG, PLANK_TOE_X, QUADRUPED } from '../shared/floor';
import { createRunningDrill, LUNGE_START } from '../shared/gaits';
import { PRESS_RACK, PRESS_START } from '../shared/lifting';
import { createJump, FLAT_FOOT, FRONT_STAND, HAND_ON_HIP, STAND } from '../shared/standing';

const HAND_CIRCLE = { distance: 48, radius: 13 };

/** In front view; the arms stay straight, and foreshorten to follow the circle. */
function createArmCirclePose(angle: number): Pose {
  const x = HAND_CIRCLE.distance + HAND_CIRCLE.radius * getCosine(angle);
  const y = HAND_CIRCLE.radius * getSine(angle);
  const span = Math.min(ARM_LENGTH, Math.hypot(x, y));
  return setArms(
    FRONT_STAND,
    aimArm(90 + getArcsine(y / span), 0, { depth: Math.sqrt(ARM_LENGTH ** 2 - span ** 2) }),
  );
}

/** Feet at x = 0 and straight legs, with the hands walked out to `nearX` and `farX`. */
function createWalkout(nearX: number, farX: number, hip: Point, lean: number, pitch: number): Pose {
  return createPose(hip, lean, [plantPalm(nearX), plantPalm(farX)], lockLimb(plantFoot(0, pitch)), {
    curve: Math.max(0, (lean - 90) * 0.7),
    nod: -15,
  });
}

const LOW_LUNGE_LEGS: Limbs = [plantFoot(42), plantToe(-74, 158)];

export const MOBILITY_DRAWINGS: DrawingTable = {
  inchworm: () => {
    const pike = createWalkout(92, 66, [30, 92], 126, 18);
    const walk = [
      createWalkout(38, 38, [-8, 92], 128, 0),
      createWalkout(38, 66, [8, 93], 130, 5),
      pike,
      createWalkout(92, 118, [58, 82], 112, 42),
      createWalkout(138, 118, [82, 62], 88, 65),
    ].map((pose, index): Keyframe => [pose, index === 0 ? 0.7 : 0.35, 0]);
    return {
      still: pike,
      keyframes: [
        [STAND, 0.8, 0.25],
        ...walk,
        [createPlank(BODY.foot, 64.5, plantPalm(138)), 0.35, 0.4],
        ...[...walk].reverse(),
      ],
    };
  },
  'down-dog': () =>
    createRepetition(
      HIGH_PLANK,
      createPose([-40, 82], 132, HIGH_PLANK.nearArm, lockLimb(plantToe(PLANK_TOE_X, 14)), {
        curve: -8,
        nod: 12,
      }),
      1.1,
      1.2,
    ),
  'scapular-push-up': () =>
    createRepetition(
      { ...HIGH_PLANK, protraction: -5, curve: -6 },
      { ...HIGH_PLANK, protraction: 6, curve: 18 },
      0.6,
    ),
  'cat-cow': () =>
    createRepetition({ ...QUADRUPED, curve: -48, nod: -18 }, { ...QUADRUPED, curve: 70, nod: 28 }, 1.2, 0.4),
  'bird-dog': () => {
    const reach = { ...QUADRUPED, nearArm: aimArm(96), farLeg: aimLeg(-92, 0, 30) };
    const lift = { ...QUADRUPED, nearArm: aimArm(20, 30), farLeg: aimLeg(-25, 82, 60) };
    return {
      still: swapSides(reach),
      keyframes: alternateSides([
        [QUADRUPED, 0.3, 0.1],
        [lift, 0.3],
        [reach, 0.55, 0.7],
        [lift, 0.5],
      ]),
    };
  },
  'wrist-rock': () => {
    const arm = lockLimb(plantPalm(42));
    return createRepetition(
      setArms(QUADRUPED, arm, { hip: [-12, 47.5] }),
      setArms(QUADRUPED, arm, { hip: [14, 47] }),
      0.9,
      0.4,
    );
  },
  'lat-stretch': () => {
    const palm = lockLimb(plantPalm(88));
    return createRepetition(
      createPose([4, 49], 84, palm, KNEELING_LEG),
      createPose([-16, 46], 114, palm, KNEELING_LEG, { curve: -22, nod: -8 }),
      1.2,
      1.4,
    );
  },
  'ankle-rock': () => {
    const legs: Limbs = [plantFoot(44), KNEELING_LEG];
    return createRepetition(
      createPose([0, 49], 6, pinHand(36, 60), legs),
      createPose([23, 42.5], 16, pinHand(59, 53), legs),
      0.75,
      0.4,
    );
  },
  'samson-stretch': () =>
    createRepetition(
      createPose([-8, 48], 2, aimArm(80), LOW_LUNGE_LEGS),
      createPose([10, 40], -6, aimArm(190), LOW_LUNGE_LEGS, { curve: -26, shrug: 3, nod: 22 }),
      1.1,
      1.3,
    ),
  'lunge-with-rotation': () => {
    const createRotation = (arm: LimbTarget, nod: number) =>
      createPose([0, 44], 66, [arm, lockLimb(plantPalm(48))], [plantFoot(40), plantToe(-78, 70)], { nod });
    const open = createRotation(aimArm(180), -35);
    const turning = createRotation(aimArm(90, 0, { depth: 52 }), -20);
    return {
      still: open,
      keyframes: [
        [createRotation(aimArm(-8, 30), 0), 0.55, 0.3],
        [turning, 0.55],
        [open, 0.55, 0.8],
        [turning, 0.55],
      ],
    };
  },

  'arm-circle': () => ({
    view: 'front',
    props: [-1, 1].map((sign) =>
      createProp(
        'far',
        'chest',
        createRing([sign * (SHOULDER_OFFSET + HAND_CIRCLE.distance), 0], HAND_CIRCLE.radius + 2, 4),
      ),
    ),
    still: createArmCirclePose(60),
    keyframes: Array.from({ length: 12 }, (_, index) => [createArmCirclePose(index * 30), 0.08]),
  }),
  'pvc-pass-through': () => {
    // The offset is past the reach of the arms, which keeps them straight between keyframes.
    const createPass = (angle: number) =>
      setArms(FRONT_STAND, offsetHand(40, -65 * getCosine(angle), { depth: 52 * getSine(angle) }));
    const arc = Array.from({ length: 15 }, (_, index): Keyframe => [createPass(40 + index * 20), 0.1]);
    return {
      view: 'front',
      props: [createProp('held', 'hands', createCapsule([-76, 0], [76, 0], 2.6))],
      still: createPass(180),
      keyframes: [[createPass(20), 0.16, 0.25], ...arc, [createPass(340), 0.16, 0.25], ...[...arc].reverse()],
    };
  },
  'band-pull-apart': () => {
    const createPull = (depth: number) => setArms(FRONT_STAND, aimArm(78, 0, { depth }));
    return {
      view: 'front',
      props: [createLink('front', ['nearHand', [0, 0]], ['farHand', [0, 0]], 2.2)],
      ...createRepetition(createPull(60.4), createPull(16), 0.9, 0.4),
    };
  },
  'elbow-rotation': () => {
    const lift = { ...PRESS_START, nearArm: { ...PRESS_RACK, swivel: -78 } };
    return {
      props: BARBELL,
      still: lift,
      keyframes: alternateSides([
        [PRESS_START, 0.4, 0],
        [lift, 0.4, 0.2],
      ]),
    };
  },
  'leg-swing': () => {
    const createSwing = (leg: LimbTarget, lean: number) =>
      createPose([1, 93], lean, [HAND_ON_HIP, pinHand(48, 136)], [leg, FLAT_FOOT]);
    const forward = createSwing(aimLeg(82, 4, 15), -6);
    const passing = createSwing(aimLeg(24, 48, -22), 2);
    return {
      props: [createWall(46, 1)],
      still: forward,
      keyframes: [
        [createSwing(aimLeg(-30, 30, 5), 12), 0.28, 0],
        [passing, 0.26],
        [forward, 0.34, 0],
        [passing, 0.34],
      ],
    };
  },

  'calf-raise': () =>
    createRepetition(LUNGE_START, createPose([9, 103], 0, HAND_ON_HIP, plantFoot(0, 48)), 0.6, 0.5),
  'pogo-jump': () => {
    const arms = aimArm(-8, 90);
    const apex = createJump(13, arms);
    return {
      still: apex,
      keyframes: [
        [createPose([3, 92], 2, arms, plantFoot(0, 12)), 0.09, 0],
        [createJump(0, arms), 0.09],
        [apex, 0.17, 0],
        [createJump(0, arms), 0.17],
      ],
    };
  },
  'butt-kick': () => createRunningDrill(aimLeg(-4, 142, 40), 0.18),
  'a-skip': () => {
    const { still: drive } = createRunningDrill(aimLeg(88, 92, -5), 0.2);
    const hop = { ...drive, hip: [22, 110] as const, farLeg: liftFoot(12, 40, 10) };
    const landing = createPose([34, 95], 3, aimArm(-10, 90), [aimLeg(42, 55, 0), plantFoot(26, 18)]);
    const exchange = createPose([48, 93], 3, aimArm(-10, 90), [plantFoot(56, 15), plantFoot(26, 35)]);
    return {
      still: hop,
      ...createGait(
        [
          [drive, 0.17],
          [hop, 0.16],
          [landing, 0.16],
          [exchange, 0.14],
        ],
        56,
      ),
    };
  },
};
