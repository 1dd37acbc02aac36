import * as fc from 'fast-check';

import { getScaledLoads, scaleLoad } from '@/lib/workout/scaling';

test.each([
  [60, 'beginner', 30],
  [60, 'intermediate', 45],
  [43.09, 'intermediate', 32.5],
  [43.09, 'advanced', 43.09],
  [2, 'beginner', 2],
])('%d kg at level %s scales to %d kg', (loadKg, level, expected) => {
  expect(scaleLoad(loadKg, level)).toBe(expected);
});

test('a scaled load is positive and never exceeds the Rx load', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0.1, max: 600, noNaN: true }),
      fc.constantFrom('beginner', 'intermediate'),
      (loadKg, level) => {
        expect(scaleLoad(loadKg, level)).toBeGreaterThan(0);
        expect(scaleLoad(loadKg, level)).toBeLessThanOrEqual(loadKg);
      },
    ),
  );
});

test('scaling follows the load category, and skips fixed loads and percentages', () => {
  const line = { loadKg: 60, alternateLoadKg: 40 };
  expect(getScaledLoads(line, {}, { level: 'beginner' })).toEqual([30, 20]);
  expect(getScaledLoads(line, {}, { level: 'beginner', loadCategory: 'women' })).toEqual([20]);
  expect(getScaledLoads(line, { isLoadFixed: true }, { level: 'beginner' })).toEqual([]);
  expect(getScaledLoads({ loadPercent: 80 }, {}, { level: 'beginner' })).toEqual([]);
  expect(getScaledLoads({ ...line, scaledLoadKg: 35 }, {}, { level: 'advanced' })).toEqual([35]);
});
