import fc from 'fast-check';

import { getFlexion, getSpan, solveChain } from '@/lib/drawings/inverse-kinematics';
import { getDistance } from '@/lib/drawings/vector';

const chain = { upperLength: 30, lowerLength: 40, bendSign: 1 };
const createRange = (limit) => fc.integer({ min: -limit, max: limit });

describe('solveChain', () => {
  it('keeps both lengths for any target, depth and swivel', () => {
    fc.assert(
      fc.property(
        createRange(150),
        createRange(150),
        createRange(60),
        createRange(180),
        (x, y, depth, swivel) => {
          fc.pre(Math.hypot(x, y) >= chain.lowerLength - chain.upperLength);
          const { root, middle, end, middleDepth, endDepth } = solveChain(chain, [0, 0], [x, y], {
            depth,
            swivel,
          });
          expect(Math.hypot(getDistance(root, middle), middleDepth)).toBeCloseTo(30);
          expect(Math.hypot(getDistance(middle, end), endDepth - middleDepth)).toBeCloseTo(40);
        },
      ),
    );
  });

  it.each([1, -1])('reaches the target and bends towards bendSign %i', (bendSign) => {
    const { middle, end } = solveChain({ ...chain, bendSign }, [0, 50], [0, 0], {});
    expect(getDistance(end, [0, 0])).toBeCloseTo(0);
    expect(getDistance(middle, [24 * bendSign, 32])).toBeCloseTo(0);
  });

  it('points straight at an unreachable target', () => {
    expect(getDistance(solveChain(chain, [0, 0], [200, 0], {}).end, [70, 0])).toBeCloseTo(0);
  });
});

it.each([0, 45, 90, 150])('getFlexion inverts getSpan at %i degrees', (flexion) => {
  expect(getFlexion(chain, getSpan(chain, flexion))).toBeCloseTo(flexion);
});
