import { suggestMovement } from '@/lib/movements/suggest-movement';

test.each([
  [{ rawName: 'gorilla thrusters', reps: 10 }, 'thruster'],
  [{ rawName: 'gorilla double unders', reps: 10 }, 'double-under'],
  [{ rawName: 'gorilla row', calories: 10 }, 'row'],
  [{ rawName: 'gorilla rows', reps: 10 }, undefined],
])('the suggestion for %j is %s', (line, expectedId) => {
  expect(suggestMovement(line)?.id).toBe(expectedId);
});
