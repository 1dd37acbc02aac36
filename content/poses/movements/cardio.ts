import type { Drawing, DrawingTable, Point, Pose, Shape } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  createGait,
  createPose,
  getSine,
  liftFoot,
  mapPoses,
  offsetHand,
  pinHand,
  plantFoot,
  setArms,
  setLegs,
  shiftKeyframes,
  swapSides,
} from '../builders';
import { createProp } from '../props/equipment';
import { createPolygon, createPolyline, createRectangle } from '../shapes';
import { createRunningDrill, createWalk, RUN_STEP, RUN_STEP_LENGTH, RUN_TOE_OFF } from '../shared/gaits';
import { createFrontJump } from '../shared/standing';
import { ERGOMETER_DRAWINGS } from './ergometers';

const ROPE_ARMS = offsetHand(20, -46, { depth: 22, swivel: -40 });
const ROPE_LAGS = [0, 28, 42];

/** One jump in which the rope passes `turnCount` times; each extra turn adds a trail to the rope. */
function createRopeJump(turnCount: number): Drawing {
  const height = 11 * turnCount - 2;
  const createTurn = (spin: number, toeHeight: number) => ({
    ...createFrontJump(toeHeight, ROPE_ARMS),
    spin,
  });
  const createLanding = (spin: number): Pose => ({ ...createTurn(spin, 0), hip: [0, 89] });
  const fullSpin = 360 * turnCount;
  const airSec = 0.15 * (turnCount - 1);
  return {
    view: 'front',
    props: ROPE_LAGS.slice(0, turnCount).map((lag) => ({
      kind: 'jumpRope',
      layer: lag === 0 ? 'back' : 'far',
      lag,
    })),
    still: createTurn(0, height),
    keyframes: [
      [createLanding(0), 0],
      [createTurn(80, 0), 0.15],
      [createTurn(180, Math.min(height, 14)), 0.14],
      [createTurn(fullSpin / 2, height), airSec],
      [createTurn(fullSpin - 180, Math.min(height, 14)), airSec],
      [createTurn(fullSpin - 80, 0), 0.14],
      [createLanding(fullSpin), 0.15],
    ],
  };
}

const WATER_HEIGHT = 200;

function createWave(height: number, left: number, pointCount: number): Shape[] {
  return createPolyline(
    2,
    ...Array.from({ length: pointCount }, (_, index): Point => [
      left + index * 5,
      height + 2.5 * getSine(index * 45),
    ]),
  );
}

/** Freestyle arm positions at each sixth of a stroke: entry, catch, pull, exit, recovery, reach. */
const STROKE_ANGLES: readonly Point[] = [
  [90, 0],
  [62, 30],
  [-25, 55],
  [-88, 8],
  [-150, 80],
  [-228, 60],
];

function createStrokePose(index: number): Pose {
  const createArm = (phase: number) => {
    const [angle, flexion] = STROKE_ANGLES[phase % STROKE_ANGLES.length] ?? [0, 0];
    return aimArm(angle - 360 * Math.floor(phase / STROKE_ANGLES.length) - flexion, flexion, { swivel: 150 });
  };
  const kick = index % 2 === 0 ? 9 : -9;
  return createPose(
    [0, WATER_HEIGHT - 8],
    84,
    [createArm(index), createArm(index + 3)],
    [aimLeg(-82 + kick, 12 + kick, 70), aimLeg(-82 - kick, 12 - kick, 70)],
    { nod: -10 },
  );
}

export const CARDIO_DRAWINGS: DrawingTable = {
  ...ERGOMETER_DRAWINGS,

  run: () => ({
    still: setLegs(RUN_TOE_OFF, [aimLeg(-32, 42), aimLeg(68, 72, 10)], { hip: [80, 92], lean: 14 }),
    ...createGait(RUN_STEP, RUN_STEP_LENGTH),
  }),
  'shuttle-run': () => {
    const touch = createPose(
      [186, 46],
      68,
      [pinHand(250, 6), aimArm(-100, 30)],
      [plantFoot(218), plantFoot(126, 60)],
      { curve: 16, nod: -35 },
    );
    const brake = createPose(
      [176, 80],
      16,
      [aimArm(10, 60), aimArm(-30, 70)],
      [plantFoot(218), plantFoot(126, 45)],
    );
    return {
      props: [
        createProp(
          'back',
          'world',
          createPolygon(
            [
              [260, 0],
              [284, 0],
              [272, 34],
            ],
            3,
          ),
        ),
      ],
      still: touch,
      isOneWay: true,
      keyframes: [
        [RUN_TOE_OFF, 0.5],
        ...RUN_STEP.slice(3),
        ...shiftKeyframes(mapPoses(RUN_STEP.slice(0, 2), swapSides), RUN_STEP_LENGTH),
        [setLegs(brake, [liftFoot(196, 0, 14), plantFoot(126, 30)], { hip: [160, 86] }), 0.12],
        [brake, 0.1],
        [touch, 0.35, 0.2],
        [{ ...brake, hip: [166, 78], lean: -4 }, 0.4, 0],
      ],
    };
  },
  ruck: () => ({
    props: [
      createProp(
        'held',
        'chest',
        createRectangle([-31, -38], [-9, 6], 8),
        ...createPolyline(1.8, [-12, 4], [0, 8], [10, 0], [8, -18], [-10, -30]),
      ),
    ],
    ...createWalk((pose) => ({ ...pose, lean: 9, nod: -6 })),
  }),
  'high-knee': () => createRunningDrill(aimLeg(100, 100, 20), 0.17),
  'jumping-jack': () => {
    const closed = { ...createFrontJump(0, aimArm(8)), hip: [0, 91] as const };
    const airborne = createFrontJump(7, aimArm(85, 8), 28);
    const open = { ...createFrontJump(0, aimArm(168, 44), 46), hip: [0, 86] as const };
    return {
      view: 'front',
      still: setArms(open, aimArm(135, 12), { hip: [0, 90] }),
      keyframes: [
        [closed, 0.22, 0.03],
        [airborne, 0.22],
        [open, 0.22, 0.03],
        [airborne, 0.22],
      ],
    };
  },

  'single-under': () => createRopeJump(1),
  'double-under': () => createRopeJump(2),
  'triple-under': () => createRopeJump(3),

  swim: () => ({
    props: [
      createProp('back', 'world', ...createWave(WATER_HEIGHT, -102, 44)),
      createProp('far', 'world', ...createWave(WATER_HEIGHT - 42, -82, 36)),
    ],
    still: createStrokePose(4),
    keyframes: Array.from({ length: STROKE_ANGLES.length + 1 }, (_, index) => [
      createStrokePose(index),
      index === 0 ? 0 : 0.3,
    ]),
  }),
};
