import type { Keyframe, Pose } from '@/lib/drawings/types';

import {
  aimArm,
  aimLeg,
  createPose,
  liftFoot,
  mirrorLimb,
  offsetHand,
  plantFoot,
  plantToe,
  shiftPose,
  type Limbs,
} from '../builders';

export const FLAT_FOOT = plantFoot(0);
export const RELAXED_ARM = aimArm(-4, 14);
export const HAND_ON_HIP = offsetHand(3, -41, { swivel: 25 });

export const STAND = createPose([1, 93], 0, RELAXED_ARM, FLAT_FOOT);
export const TIPTOE = createPose([6, 101], 0, RELAXED_ARM, plantFoot(0, 35));
/** The knees bend under a vertical torso. */
export const DIP = createPose([-2, 79], 1, RELAXED_ARM, FLAT_FOOT);
export const QUARTER_SQUAT = createPose([-15, 75], 18, RELAXED_ARM, FLAT_FOOT, { curve: -8, nod: -8 });
export const PARALLEL_SQUAT = createPose([-21, 52], 25, RELAXED_ARM, FLAT_FOOT, { curve: -12, nod: -12 });
export const UPRIGHT_SQUAT = createPose([-16, 34], 20, RELAXED_ARM, FLAT_FOOT, { curve: -14, nod: -8 });
export const SQUAT = createPose([-21, 38], 33, aimArm(95), FLAT_FOOT, { curve: -10, nod: -20 });
export const HINGE = createPose([-25, 82], 62, aimArm(-28), FLAT_FOOT, { curve: -8, nod: -20 });

export const JUMP_CROUCH = createPose([-20, 68], 44, aimArm(-55, 10), FLAT_FOOT, { nod: -25 });
export const LANDING = createPose([-16, 70], 30, aimArm(45, 45), FLAT_FOOT, { nod: -18 });

/** Extended in the air, with the toes `height` above the ground. */
export function createJump(height: number, arms: Limbs): Pose {
  return createPose([7, 101 + height], 0, arms, liftFoot(0, 45, height));
}

/** A two-footed jump from x = 0 to `distance`, up by `rise`, with the feet at `clearance` in the middle. */
export function createLeap(distance: number, rise: number, clearance: number) {
  const takeoff = createPose([distance * 0.3, 98], distance * 0.22, aimArm(135, 20), plantFoot(0, 50), {
    nod: -12,
  });
  const flight = createPose(
    [distance * 0.68 - 14, clearance * 0.75 + 78],
    28,
    aimArm(75, 40),
    liftFoot(distance * 0.64, 20, clearance),
    { curve: 12, nod: -15 },
  );
  const keyframes: Keyframe[] = [
    [JUMP_CROUCH, 0.4, 0],
    [takeoff, 0.2],
    [
      createPose(
        [distance * 0.4, clearance * 0.6 + 86],
        24,
        aimArm(120, 30),
        liftFoot(distance * 0.14, 50, clearance * 0.75),
      ),
      0.12,
    ],
    [flight, 0.14],
    [shiftPose({ ...LANDING, hip: [-24, 72] }, distance, rise), 0.2],
    [shiftPose({ ...LANDING, hip: [-18, 58], lean: 36 }, distance, rise), 0.16, 0],
  ];
  return { takeoff, flight, keyframes };
}

const FRONT_FEET = mirrorLimb(plantToe(24, 0, 0, { swivel: 60 }));
export const FRONT_STAND = createPose([0, 93], 0, aimArm(9), FRONT_FEET);

/** In front view, with the toes at ±`toeX` and `height` above the ground. */
export function createFrontJump(height: number, arms: Limbs, toeX = 12): Pose {
  return createPose(
    [0, 95 + height],
    0,
    arms,
    mirrorLimb({ ...plantToe(toeX, 35, height, { swivel: 85 }), isPlanted: false }),
  );
}

export const PISTOL_STAND = createPose([0, 93], 2, aimArm(70), [FLAT_FOOT, aimLeg(28, 4, 15)]);
export const PISTOL_MIDPOINT = createPose([-22, 60], 34, aimArm(86), [FLAT_FOOT, aimLeg(66, 2, 15)], {
  curve: 10,
  nod: -25,
});
export const PISTOL = createPose([-17, 27], 36, aimArm(90), [FLAT_FOOT, aimLeg(90, 0, 15)], {
  curve: 22,
  nod: -35,
});
