import type { DrawingTable, LimbTarget } from '@/lib/drawings/types';

import { LEG_LENGTH } from '../body';
import {
  aimLeg,
  createPose,
  createRepetition,
  createShoulderPose,
  getCosine,
  getSine,
  lockLimb,
  pinHand,
  plantToe,
} from '../builders';
import { BAR_HEIGHT, createRings } from '../props/rig';
import { createPlank } from '../shared/floor';
import { createDipPoses, createHang, HANG, HIP_TO_BAR, KIP_ARCH, KIP_HOLLOW } from '../shared/hanging';

const HIGH_DIP = createDipPoses(BAR_HEIGHT, aimLeg(10));
const RING_PULL = createShoulderPose([-17, 222], -24, pinHand(0, BAR_HEIGHT, { depth: 6 }), aimLeg(42), {
  curve: 16,
});
const RING_TRANSITION = createShoulderPose([4, 243], 26, pinHand(0, BAR_HEIGHT, { depth: 6 }), aimLeg(34), {
  curve: 30,
  nod: -10,
});

export const RING_DRAWINGS: DrawingTable = {
  'muscle-up': () => ({
    props: createRings(),
    still: RING_TRANSITION,
    keyframes: [
      [HANG, 0.7, 0.4],
      [RING_PULL, 0.8],
      [RING_TRANSITION, 0.45],
      [HIGH_DIP.bottom, 0.2],
      [HIGH_DIP.support, 0.65, 0.5],
      [HIGH_DIP.bottom, 0.55],
      [RING_TRANSITION, 0.15],
      [RING_PULL, 0.35],
    ],
  }),
  'ring-muscle-up': () => ({
    props: createRings(),
    still: HIP_TO_BAR,
    keyframes: [
      [KIP_ARCH, 0.45, 0],
      [createHang(-34, -48, aimLeg(85), { curve: 26 }), 0.35],
      [HIP_TO_BAR, 0.2],
      [RING_TRANSITION, 0.28],
      [HIGH_DIP.bottom, 0.16, 0],
      [HIGH_DIP.support, 0.45, 0.5],
      [RING_TRANSITION, 0.45],
      [RING_PULL, 0.18],
      [KIP_HOLLOW, 0.28],
    ],
  }),
  'ring-dip': () => {
    const { support, bottom } = createDipPoses(135, [aimLeg(12, 20), aimLeg(8, 34)]);
    return { props: createRings(), ...createRepetition(support, bottom, 0.8, 0.1) };
  },
  'ring-row': () => {
    const createRow = (incline: number, hand: LimbTarget) =>
      createPose(
        [-LEG_LENGTH * getCosine(incline), 8 + LEG_LENGTH * getSine(incline)],
        incline - 90,
        hand,
        lockLimb(plantToe(14, -42, 11)),
      );
    const hand = pinHand(-98, 106);
    return {
      props: createRings(-50),
      ...createRepetition(createRow(19, lockLimb(hand)), createRow(41, hand), 0.8),
    };
  },
  'ring-push-up': () => {
    const hand = pinHand(116, 26);
    const top = createPlank(0, 87, lockLimb(hand));
    return {
      props: createRings(116),
      ...createRepetition(top, createPlank(0, 42, hand), 0.8, 0.1),
      still: top,
    };
  },
};
