import type { DrawingTable, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  createPose,
  getCosine,
  getSine,
  offsetHand,
  pinHand,
  plantFoot,
  plantToe,
  type Limbs,
} from '../builders';
import { AIR_BIKE, BIKE_CRANK, ROWER, SKI_ERG } from '../props/machines';
import { FLAT_FOOT } from '../shared/standing';

function createPedalPose(crankAngle: number): Pose {
  const createFoot = (angle: number) => ({
    ...plantToe(
      BIKE_CRANK[0] + 16 * getSine(angle),
      16 - 12 * getSine(angle),
      BIKE_CRANK[1] + 16 * getCosine(angle),
    ),
    isPlanted: false,
  });
  const createHand = (angle: number) => pinHand(38 - 13 * getSine(angle), 122);
  return createPose(
    [-25, 99],
    22,
    [createHand(crankAngle), createHand(crankAngle + 180)],
    [createFoot(crankAngle), createFoot(crankAngle + 180)],
    { nod: -14, curve: 8 },
  );
}

export const ERGOMETER_DRAWINGS: DrawingTable = {
  row: () => {
    const createStroke = (hipX: number, lean: number, arms: Limbs) =>
      createPose([hipX, 48], lean, arms, plantToe(44, -42, 36), { curve: 8, nod: -lean / 2 });
    const legDrive = createStroke(-42, 18, aimArm(68));
    const layback = createStroke(-52, -18, aimArm(68));
    return {
      props: ROWER,
      still: createStroke(-32, 14, aimArm(68)),
      keyframes: [
        [createStroke(-10, 26, aimArm(70)), 0.7, 0.05],
        [legDrive, 0.4],
        [layback, 0.18],
        [createStroke(-52, -24, offsetHand(17, -20, { swivel: 20 })), 0.25, 0.05],
        [layback, 0.3],
        [createStroke(-51, 22, aimArm(68)), 0.3],
      ],
    };
  },
  bike: () => ({
    props: AIR_BIKE,
    still: createPedalPose(70),
    keyframes: Array.from({ length: 12 }, (_, index) => [createPedalPose(index * 30), 0.09]),
  }),
  'ski-erg': () => {
    const reach = createPose([6, 97], 8, aimArm(118, 42), plantFoot(0, 18), { nod: -10 });
    const pull = createPose([-14, 82], 42, aimArm(35, 70), FLAT_FOOT, { curve: 18, nod: -20 });
    const finish = createPose([-23, 74], 60, aimArm(-22, 10), FLAT_FOOT, { curve: 18, nod: -25 });
    return {
      props: SKI_ERG,
      still: pull,
      keyframes: [
        [reach, 0.45, 0.05],
        [pull, 0.32],
        [finish, 0.26, 0],
        [createPose([-8, 88], 26, aimArm(50, 35), FLAT_FOOT), 0.45],
      ],
    };
  },
};
