import * as fc from 'fast-check';

import { AMRAP_PART, buildResult, STRENGTH_PART } from '@/__tests__/support/results';
import { buildPart } from '@/__tests__/support/workouts';
import { computeChartGeometry, selectChartAttempts } from '@/lib/history/chart-geometry';
import { rankAttempts } from '@/lib/results/records';

function computeChart(attemptFields, partSnapshot = buildPart(), unit = 'kg') {
  const attempts = rankAttempts(
    attemptFields.map((fields, index) => buildResult({ day: index + 1, partSnapshot, ...fields })),
  );
  return computeChartGeometry(selectChartAttempts(attempts, attempts.at(-1)), unit, {
    width: 328,
    height: 170,
  });
}

test('the chart omits capped attempts and the other Rx status, and marks one best point', () => {
  const { points, ticks } = computeChart([
    { isCapped: true },
    { timeSec: 100, rx: false },
    { timeSec: 560 },
    { timeSec: 400 },
    { timeSec: 480 },
  ]);
  expect(points.map(({ attempt }) => attempt.isBest)).toEqual([false, true, false]);
  expect(points[1].y).toBeGreaterThan(points[0].y);
  expect(ticks).toContainEqual({ label: '8:00', y: points[2].y });
});

test('the chart plots extra reps as a fraction of a round, and loads in the profile unit', () => {
  const [low, middle, high] = computeChart(
    [{ rounds: 5 }, { rounds: 5, reps: 10 }, { rounds: 6 }],
    AMRAP_PART,
  ).points;
  expect(middle.y).toBeCloseTo((low.y + high.y) / 2);
  const { points, ticks } = computeChart([{ loadKg: 100 }, { loadKg: 110 }], STRENGTH_PART, 'lb');
  expect(ticks).toContainEqual({ label: '220', y: points[0].y });
});

test('the chart keeps every point inside the plot, with 2 to 7 ticks', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 2, maxLength: 30 }), (timesSec) => {
      const { points, bounds, ticks } = computeChart(timesSec.map((timeSec) => ({ timeSec })));
      expect(
        points.every(({ x, y }) => x >= bounds.left && x <= bounds.right && y > 0 && y <= bounds.bottom),
      ).toBe(true);
      expect(ticks.length).toBeGreaterThanOrEqual(2);
      expect(ticks.length).toBeLessThanOrEqual(7);
    }),
    { examples: [[[300, 300]]] },
  );
});
