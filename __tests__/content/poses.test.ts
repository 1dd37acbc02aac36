import { BODY, HAND_HEIGHT, TOE_HEIGHT } from '@/content/poses/body';
import { createFrameRenderer } from '@/lib/drawings/animation';
import { getFigureShapes } from '@/lib/drawings/figure-shapes';
import { LIMB_NAMES, LIMBS } from '@/lib/drawings/limbs';
import { getBounds } from '@/lib/drawings/shape-geometry';
import { getDistance } from '@/lib/drawings/vector';
import { getFramedShapes } from '@/lib/drawings/view-box';
import { MOVEMENTS } from '@/lib/movements/catalog';

import { sampleMovement } from '../support/drawings';

// Lengths are centimetres; one centimetre is about one pixel on the detail screen.

/** Fails with the worst frame when `getError` exceeds `tolerance` in any frame. */
function expectWithin(frames, tolerance, getError) {
  const failures = frames
    .map((frame, index) => ({ label: frame.label, error: getError(frame, index) }))
    .filter(({ error }) => !(error <= tolerance))
    .sort((first, second) => second.error - first.error);
  expect(failures[0]).toBeUndefined();
}

const getLimbMaximum = (getError) => Math.max(...LIMB_NAMES.map(getError));

describe.each(MOVEMENTS.map(({ id }) => id))('%s', (movementId) => {
  const { drawing, timeline, frames } = sampleMovement(movementId);
  const limbs = LIMBS[drawing.view ?? 'side'];

  it('keeps the length of every limb segment', () => {
    expectWithin(frames, 0.001, ({ skeleton }) =>
      getLimbMaximum((name) => {
        const { root, middle, end, middleDepth, endDepth } = skeleton[name];
        const [upperLength, lowerLength] = limbs[name].isArm
          ? [BODY.upperArm, BODY.forearm]
          : [BODY.thigh, BODY.shin];
        return Math.max(
          Math.abs(Math.hypot(getDistance(root, middle), middleDepth) - upperLength),
          Math.abs(Math.hypot(getDistance(middle, end), endDepth - middleDepth) - lowerLength),
        );
      }),
    );
  });

  it('keeps hands and feet on their contacts', () => {
    expectWithin(frames, 0.6, ({ skeleton }) =>
      getLimbMaximum((name) => {
        const target = skeleton.pose[name];
        return target.kind === 'world' && target.contact !== 'free'
          ? getDistance(skeleton[name].tip, target.point)
          : 0;
      }),
    );
  });

  it('slides no hand or foot along the ground', () => {
    expectWithin(frames, 1, ({ skeleton, segment }, index) =>
      getLimbMaximum((name) => {
        if (frames[index + 1]?.segment !== segment) return 0;
        const tips = [skeleton[name].tip, frames[index + 1].skeleton[name].tip];
        const restingHeight = limbs[name].isArm ? HAND_HEIGHT : TOE_HEIGHT;
        return tips.every(([, y]) => y < restingHeight + 0.1) ? getDistance(...tips) : 0;
      }),
    );
  });

  it('bends no knee backwards', () => {
    expectWithin(frames, 0.01, ({ skeleton }) =>
      getLimbMaximum((name) => {
        const { root, middle, end } = skeleton[name];
        const crossProduct =
          (middle[0] - root[0]) * (end[1] - root[1]) - (middle[1] - root[1]) * (end[0] - root[0]);
        return limbs[name].isArm ? 0 : crossProduct * limbs[name].bendSign;
      }),
    );
  });

  it('stays above the ground', () => {
    expectWithin(frames, 2.5, ({ skeleton }) => -getBounds(getFramedShapes(skeleton, drawing.props)).bottom);
  });

  it('stays out of boxes and benches', () => {
    const obstacles = (drawing.props ?? [])
      .filter(({ anchor, layer }) => anchor === 'world' && layer === 'back')
      .flatMap(({ shapes: [shape] }) => (shape.kind === 'polygon' ? [getBounds([shape])] : []));
    const getDepth = ([x, y]) =>
      Math.max(
        0,
        ...obstacles.map(({ left, right, bottom, top }) =>
          Math.min(x - left, right - x, y - bottom, top - y),
        ),
      );
    expectWithin(frames, 0, ({ skeleton }) =>
      Math.max(
        ...getFigureShapes(skeleton).flatMap(({ from, to }) => (from ? [from, to].map(getDepth) : [])),
      ),
    );
  });

  it('stays inside the view box', () => {
    const renderFrame = createFrameRenderer(drawing);
    const [x, y, width, height] = renderFrame(0).viewBox.split(' ').map(Number);
    expectWithin(frames, 0, ({ skeleton, cameraX }) => {
      const { left, right, bottom, top } = getBounds(getFramedShapes(skeleton, drawing.props));
      return Math.max(x + cameraX - left, right - x - cameraX - width, top + y, -bottom - y - height);
    });
  });

  it('is continuous at every keyframe and where the loop restarts', () => {
    expectWithin(frames, 1.5, ({ skeleton, segment }, index) => {
      const isLast = index === frames.length - 1;
      const nextFrame = frames[isLast ? 0 : index + 1];
      if (isLast ? drawing.isOneWay : nextFrame.segment === segment) return 0;
      const getJump = (name, joint) => {
        const [x, y] = nextFrame.skeleton[name][joint];
        return getDistance(skeleton[name][joint], [x + (isLast ? timeline.travel : 0), y]);
      };
      return getLimbMaximum((name) => Math.max(getJump(name, 'middle'), getJump(name, 'tip')));
    });
  });
});
