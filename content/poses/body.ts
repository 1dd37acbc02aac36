/** Segment lengths of the figure, in centimetres. The forearm ends at the centre of the grip. */
export const BODY = { spine: 50, upperArm: 30, forearm: 31, thigh: 43, shin: 42, foot: 15 } as const;

export const ARM_LENGTH = BODY.upperArm + BODY.forearm;
export const LEG_LENGTH = BODY.thigh + BODY.shin;

/** Heights of the joint centres above the surface that a flat foot or palm rests on. */
export const ANKLE_HEIGHT = 7.5;
export const TOE_HEIGHT = 3;
export const HAND_HEIGHT = 4;

/** Distance from the spine to each shoulder joint in front view. */
export const SHOULDER_OFFSET = 18;
