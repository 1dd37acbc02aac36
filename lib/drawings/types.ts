/** Centimetres; the ground is y = 0, y points up, and a figure in side view faces +x. */
export type Point = readonly [x: number, y: number];

/** In front view the near limbs are on the right, and the far limbs mirror their angles and offsets. */
export type View = 'side' | 'front';

export type LimbStyle = {
  /** Distance of the hand or ankle towards the viewer, which foreshortens the limb (a wide grip). */
  depth?: number;
  /** Degrees that the elbow or knee turns around the limb's axis: 0 is in the picture plane, 90 out of it. */
  swivel?: number;
  /** Degrees that the toes point down: from the horizontal for a world target, otherwise from neutral. */
  pitch?: number;
  /** Horizontal extent of the fingers of a flat hand; 0 is a fist. */
  fingerLength?: number;
};

export type WorldTarget = LimbStyle & {
  kind: 'world';
  /** Position of the hand or the toe. */
  point: Point;
  /** `held` moves the torso into reach of `point`, `locked` also straightens the limb, `free` does neither. */
  contact: 'free' | 'held' | 'locked';
  /** Rests on a surface, so it moves to another such target in an arc. */
  isPlanted?: boolean;
};

export type AngleTarget = LimbStyle & {
  kind: 'angle';
  /** Direction of the upper arm or thigh in degrees: 0 is down, 90 is +x, 180 is up. */
  angle: number;
  /** Degrees that the elbow or knee is bent. */
  flexion: number;
};

export type TorsoTarget = LimbStyle & {
  kind: 'torso';
  /** Position of the hand from the shoulder; x is out of the chest and y is along the spine. */
  offset: Point;
};

export type LimbTarget = WorldTarget | AngleTarget | TorsoTarget;

export type LimbName = 'nearArm' | 'farArm' | 'nearLeg' | 'farLeg';

export type Pose = Record<LimbName, LimbTarget> & {
  hip: Point;
  /** Direction from hip to shoulder in degrees: 0 is upright, 90 is prone, -90 is supine. */
  lean: number;
  /** Degrees of spinal flexion: positive is hollow, negative is arched. */
  curve?: number;
  /** Degrees that the torso leans towards the viewer, which foreshortens it in a front view. */
  tilt?: number;
  /** Degrees of neck flexion. */
  nod?: number;
  /** Shoulder displacement along the spine. */
  shrug?: number;
  /** Shoulder displacement towards the chest. */
  protraction?: number;
  /** Counterclockwise rotation of the implement in degrees. */
  spin?: number;
  /** Position of a released implement; by default it is in the near hand. */
  implement?: Point;
};

/**
 * `durationSec` is the time from the previous keyframe (for the first, from the last).
 * The figure stops for `holdSec`; without `holdSec` it passes through the pose at speed.
 */
export type Keyframe = readonly [pose: Pose, durationSec: number, holdSec?: number];

export type Shape =
  | { kind: 'capsule'; from: Point; to: Point; fromRadius: number; toRadius: number }
  | { kind: 'ring'; center: Point; radius: number; thickness: number }
  | { kind: 'polygon'; points: readonly Point[]; cornerRadius: number };

export type Anchor =
  'world' | 'nearHand' | 'farHand' | 'hands' | 'implement' | 'chest' | 'hip' | 'nearToe' | 'farToe';

export type AnchoredPoint = readonly [anchor: Anchor, offset: Point];

/** From back to front: light and accent behind the figure, between torso and near arm, in front of all. */
export type PropLayer = 'far' | 'back' | 'held' | 'front';

export type Prop = {
  layer: PropLayer;
  /** May extend past the view box, as a wall or a strap does. */
  isCroppable?: boolean;
} & (
  | { kind: 'rigid'; anchor: Anchor; shapes: readonly Shape[] }
  | { kind: 'link'; from: AnchoredPoint; to: AnchoredPoint; radius: number }
  /** A jump rope in front view: overhead when the pose's `spin` equals `lag`. */
  | { kind: 'jumpRope'; lag: number }
);

export type Scene = { view?: View; props?: readonly Prop[] };

export type Drawing = Scene & {
  /** The most characteristic pose: the thumbnail, and the picture under reduced motion. */
  still: Pose;
  /** The scene of `still` where it differs, such as a front view of a lockout that is too thin from the side. */
  stillScene?: Scene;
  /** An earlier phase, drawn light behind `still`, for a movement that no single pose identifies. */
  silhouette?: Pose;
  keyframes: readonly Keyframe[];
  /** Distance that the figure advances in one loop; the camera follows it. */
  travel?: number;
  /** The figure fades from the last keyframe to the first instead of moving there. */
  isOneWay?: boolean;
};

/** Drawings by movement id, each built on first use. */
export type DrawingTable = Readonly<Record<string, () => Drawing>>;
