import type { DrawingTable, Point, Pose, Prop } from '@/lib/drawings/types';

import {
  aimArm,
  createGait,
  createPose,
  getCosine,
  getSine,
  liftFoot,
  lockLimb,
  offsetHand,
  pinHand,
  plantFoot,
  setArms,
  shiftPose,
  swapLegs,
  type Limbs,
} from '../builders';
import { createBackdrop, createLink, createProp, createWall } from '../props/equipment';
import { createSled } from '../props/machines';
import { createDisc, createPolygon, createPolyline, createRectangle } from '../shapes';
import { createWalk, createWalkingLunge } from '../shared/gaits';
import { createSilhouette, hangArms, TRIPLE_EXTENSION } from '../shared/lifting';
import {
  FLAT_FOOT,
  JUMP_CROUCH,
  PARALLEL_SQUAT,
  QUARTER_SQUAT,
  STAND,
  TIPTOE,
  UPRIGHT_SQUAT,
} from '../shared/standing';

const BALL_RADIUS = 17;
const SLAM_BALL_RADIUS = 13;
const MEDICINE_BALL = createProp('held', 'implement', createDisc([0, 0], BALL_RADIUS));
const SANDBAG = createProp('back', 'implement', createRectangle([-16, -22], [16, 22], 13));
const BALL_RACK = offsetHand(28, 6, { swivel: 10 });
const BEAR_HUG = offsetHand(29, -20, { swivel: 30 });

const createPickup = (hand: Point) =>
  createPose([-22, 46], 54, lockLimb(pinHand(...hand)), FLAT_FOOT, { nod: -25 });

const TIRE = { diameter: 110, width: 32, pivotX: 142 };

/** Lying left of its anchor and seen slightly from above, so that the sidewall shows as an ellipse. */
function createTire(): Prop[] {
  const { diameter, width } = TIRE;
  const createEllipse = (radiusX: number, radiusY: number) =>
    Array.from({ length: 21 }, (_, index): Point => [
      radiusX * getCosine(index * 18) - diameter / 2,
      width + radiusY * getSine(index * 18),
    ]);
  const treads = [0, 1, 2, 3, 4, 5].map((index) => {
    const left = index * 18.8 - diameter;
    return createRectangle([left, 0], [left + 16, width - 11 * getSine(index * 36)]);
  });
  return [
    createProp(
      'far',
      'implement',
      createPolygon(createEllipse(52, 12), 1),
      createRectangle([2 - diameter, 2], [-2, width]),
    ),
    createProp(
      'back',
      'implement',
      ...treads,
      ...createPolyline(2.5, ...createEllipse(52.5, 12)),
      createPolygon(createEllipse(28, 5.5), 1),
    ),
  ];
}

/** The tire has turned by `angle` around its far edge, and the hands are under its near edge. */
function createTireLift(angle: number, hip: Point, lean: number, legs: Limbs): Pose {
  const hand = pinHand(
    TIRE.pivotX - TIRE.diameter * getCosine(angle),
    Math.max(6, (TIRE.diameter - 4) * getSine(angle)),
  );
  return createPose(hip, lean, hand, legs, { implement: [TIRE.pivotX, 0], spin: -angle, nod: -lean / 2 });
}

export const OBJECT_DRAWINGS: DrawingTable = {
  'wall-ball': () => {
    const stand = setArms(STAND, BALL_RACK, { nod: -12 });
    const release = setArms(TIPTOE, offsetHand(26, 54), { nod: -25 });
    const followThrough = setArms(STAND, offsetHand(28, 48), { nod: -30, implement: [53, 268] });
    return {
      props: [createWall(75, 1), createBackdrop(createRectangle([70, 250], [80, 286])), MEDICINE_BALL],
      still: { ...release, implement: [48, 214] },
      silhouette: createSilhouette(setArms(UPRIGHT_SQUAT, BALL_RACK)),
      keyframes: [
        [setArms(UPRIGHT_SQUAT, offsetHand(27, 12, { swivel: 10 })), 0.5, 0.05],
        [stand, 0.4],
        [release, 0.15],
        [followThrough, 0.4, 0],
        [setArms(STAND, offsetHand(28, 46), { nod: -22 }), 0.42],
        [stand, 0.16],
      ],
    };
  },
  'medicine-ball-clean': () => {
    const floor = createPickup([32, BALL_RADIUS]);
    const bottom = setArms(UPRIGHT_SQUAT, BALL_RACK);
    return {
      props: [MEDICINE_BALL],
      still: bottom,
      keyframes: [
        [floor, 0.7, 0.3],
        [hangArms(TRIPLE_EXTENSION, 30), 0.5],
        [setArms(QUARTER_SQUAT, offsetHand(30, -12, { swivel: 30 })), 0.16],
        [bottom, 0.26, 0.15],
        [setArms(STAND, BALL_RACK), 0.7, 0.4],
        [hangArms(STAND, 27), 0.45, 0],
      ],
    };
  },
  'ball-slam': () => {
    const floor = createPickup([38, SLAM_BALL_RADIUS]);
    const top = setArms(TIPTOE, aimArm(168, 25), { curve: -14, nod: 10 });
    return {
      props: [createProp('held', 'implement', createDisc([0, 0], SLAM_BALL_RADIUS))],
      still: setArms(JUMP_CROUCH, aimArm(32), { implement: [54, 22], curve: 14 }),
      keyframes: [
        [floor, 0.3, 0.1],
        [setArms(STAND, aimArm(20, 85)), 0.55],
        [top, 0.4, 0.1],
        [setArms(QUARTER_SQUAT, aimArm(65), { lean: 32, curve: 18 }), 0.22],
        [
          setArms(JUMP_CROUCH, aimArm(0), { hip: [-22, 58], lean: 52, implement: [38, SLAM_BALL_RADIUS] }),
          0.12,
          0.1,
        ],
      ],
    };
  },

  'sandbag-carry': () => ({
    props: [SANDBAG],
    ...createWalk((pose) => setArms(pose, BEAR_HUG, { lean: -5, nod: 5 })),
  }),
  'sandbag-lunge': () => ({
    props: [createProp('back', 'chest', createRectangle([-38, -10], [-3, 25], 15))],
    ...createWalkingLunge((pose) => setArms(pose, offsetHand(-8, 8, { depth: 24, swivel: 140 }), { nod: 8 })),
  }),
  'sandbag-clean': () => {
    const lap = setArms(PARALLEL_SQUAT, offsetHand(28, -12, { swivel: 30 }), { spin: 30 });
    const shoulder = setArms(STAND, offsetHand(-4, 22, { depth: 20, swivel: 60 }), {
      lean: -6,
      spin: 95,
      nod: 8,
    });
    const extension = setArms(TRIPLE_EXTENSION, offsetHand(27, 2, { swivel: 10 }), { spin: 30, lean: -12 });
    const floor = { ...createPickup([40, 16]), spin: 90 };
    return {
      props: [SANDBAG],
      still: lap,
      keyframes: [
        [floor, 0.55, 0.3],
        [lap, 0.7, 0.2],
        [extension, 0.35],
        [shoulder, 0.3, 0.55],
        [setArms(STAND, BEAR_HUG, { spin: 20 }), 0.45],
      ],
    };
  },

  'sled-push': () => {
    const createPush = (x: number, legs: Limbs) =>
      createPose([x, 74], 66, pinHand(x + 102, 88), legs, { nod: -28 });
    const stride = createPush(0, [plantFoot(-2, 22), plantFoot(-62, 62)]);
    return {
      props: [createSled('nearHand', 88)],
      still: stride,
      ...createGait(
        [
          [stride, 0.3],
          [createPush(30, [plantFoot(-2, 42), liftFoot(0, 55, 12)]), 0.3],
        ],
        60,
      ),
    };
  },
  'sled-pull': () => {
    const reach = createPose([-22, 70], 42, pinHand(62, 76), [plantFoot(24), plantFoot(-16)], {
      implement: [140, 26],
      nod: -28,
    });
    const pull = createPose([-20, 78], -22, pinHand(14, 96), [plantFoot(24), plantFoot(-16)], {
      implement: [88, 26],
      nod: 16,
    });
    return {
      props: [
        createSled('implement', 26),
        createLink('held', ['nearHand', [0, 0]], ['implement', [0, 0]], 1.5),
        createLink('far', ['nearHand', [0, 0]], ['world', [-8, 2]], 1.5),
      ],
      still: pull,
      isOneWay: true,
      keyframes: [
        [reach, 0.5, 0.2],
        [pull, 0.7],
        [shiftPose(swapLegs(pull), -40), 0.6, 0.3],
      ],
    };
  },
  'tire-flip': () => {
    const { width, pivotX } = TIRE;
    const lift = createTireLift(28, [-12, 72], 46, plantFoot(-14, 15));
    const upright = createTireLift(90, [74, 86], 24, [plantFoot(40, 35), plantFoot(92)]);
    return {
      props: createTire(),
      still: lift,
      isOneWay: true,
      keyframes: [
        [createTireLift(0, [-30, 42], 62, plantFoot(-14)), 0.5, 0.3],
        [lift, 0.7],
        [createTireLift(52, [22, 86], 24, [plantFoot(40), plantFoot(-14, 40)]), 0.45],
        [upright, 0.6],
        [
          setArms(upright, aimArm(80), {
            implement: [pivotX + width * (1 - getCosine(35)), width * getSine(35) + 2],
            spin: -125,
          }),
          0.4,
        ],
      ],
    };
  },
};
