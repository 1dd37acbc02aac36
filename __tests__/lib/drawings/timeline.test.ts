import { plantFoot, setLegs } from '@/content/poses/builders';
import { HIGH_PLANK, LOW_PLANK } from '@/content/poses/shared/floor';
import { STAND } from '@/content/poses/shared/standing';
import { compileTimeline, sampleTimeline } from '@/lib/drawings/timeline';
import { getDistance } from '@/lib/drawings/vector';

const high = { ...STAND, hip: [0, 80] };
const low = { ...STAND, hip: [0, 40] };

const createTimeline = (keyframes, options = {}) => compileTimeline({ still: STAND, keyframes, ...options });
const getHipHeight = (timeline, elapsedSec) =>
  Math.round(sampleTimeline(timeline, elapsedSec).skeleton.pose.hip[1]);

describe('sampleTimeline', () => {
  it('moves, holds, returns and repeats', () => {
    const timeline = createTimeline([
      [high, 1, 0],
      [low, 2, 1],
    ]);
    expect([0, 1, 2, 2.9, 3.5, 4, 5].map((elapsedSec) => getHipHeight(timeline, elapsedSec))).toEqual([
      80, 60, 40, 40, 60, 80, 60,
    ]);
  });

  it('accelerates from a stop, and keeps its speed through a keyframe without a hold', () => {
    expect(
      getHipHeight(
        createTimeline([
          [high, 1, 0],
          [low, 1, 0],
        ]),
        0.1,
      ),
    ).toBe(79);
    expect(
      getHipHeight(
        createTimeline([
          [high, 1],
          [low, 1],
        ]),
        0.1,
      ),
    ).toBe(76);
  });

  it('fades a one-way movement back to its first pose', () => {
    const timeline = createTimeline(
      [
        [high, 1, 0],
        [low, 1, 0],
      ],
      { isOneWay: true },
    );
    expect(
      [1, 1.25, 1.5, 1.75].map((elapsedSec) => [
        getHipHeight(timeline, elapsedSec),
        sampleTimeline(timeline, elapsedSec).opacity,
      ]),
    ).toEqual([
      [40, 1],
      [40, 0.5],
      [80, 0],
      [80, 0.5],
    ]);
  });

  it('moves the camera by travel in each loop', () => {
    expect(
      sampleTimeline(
        createTimeline(
          [
            [high, 1],
            [low, 1],
          ],
          { travel: 100 },
        ),
        2.5,
      ).cameraX,
    ).toBe(25);
  });

  it('lifts a planted foot that changes position', () => {
    const timeline = createTimeline([
      [high, 1],
      [setLegs(high, [plantFoot(20), plantFoot(0)]), 1],
    ]);
    const { nearLeg, farLeg } = sampleTimeline(timeline, 0.5).skeleton;
    expect(nearLeg.tip[1]).toBeGreaterThan(farLeg.tip[1] + 5);
  });

  it('keeps a locked limb straight between keyframes', () => {
    const { root, end } = sampleTimeline(
      createTimeline([
        [HIGH_PLANK, 1],
        [LOW_PLANK, 1],
      ]),
      0.5,
    ).skeleton.nearLeg;
    expect(getDistance(root, end)).toBeCloseTo(85, 1);
  });
});

it('compileTimeline rejects a drawing without keyframes', () => {
  expect(() => createTimeline([])).toThrow('keyframes must not be empty');
});
