import fc from 'fast-check';

import { findPlan, listPlansForMovement } from '@/lib/plans/catalog';
import { formatExerciseVolume } from '@/lib/plans/format-exercise';
import { summarizePlan } from '@/lib/plans/progress';
import { getPlanProgressId } from '@/lib/plans/schema';

const plan = findPlan('rope-climb');
const allIndexes = plan.sessions.map(({ index }) => index);

/** Creates records for `sessionIndexes`, completed in that order. */
function createRecords(sessionIndexes, planId = plan.id) {
  return new Map(
    sessionIndexes.map((sessionIndex, order) => [
      getPlanProgressId(planId, sessionIndex),
      { planId, sessionIndex, doneAt: new Date(Date.UTC(2027, 0, order + 1)).toISOString() },
    ]),
  );
}

test.each([
  { doneIndexes: [], status: 'notStarted', nextSession: { index: 0, weekNumber: 1 } },
  { doneIndexes: [0, 1], status: 'inProgress', nextSession: { index: 2, weekNumber: 2 } },
  { doneIndexes: [0, 4], status: 'inProgress', nextSession: { index: 5 } },
  { doneIndexes: [4, 0], status: 'inProgress', nextSession: { index: 1 } },
  { doneIndexes: [0, 7], status: 'inProgress', nextSession: { index: 1 } },
  { doneIndexes: allIndexes, status: 'completed', nextSession: undefined },
])('after sessions $doneIndexes the next session is $nextSession', ({ doneIndexes, ...expected }) => {
  expect(summarizePlan(plan, createRecords(doneIndexes))).toMatchObject(expected);
});

test('records of another plan or of a session that does not exist are not counted', () => {
  const records = new Map([...createRecords([0], 'pistol'), ...createRecords([99])]);
  expect(summarizePlan(plan, records).status).toBe('notStarted');
});

test('in any completion order, the next session is an open one until all are done', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(allIndexes), (doneIndexes) => {
      const { doneAtByIndex, nextSession } = summarizePlan(plan, createRecords(doneIndexes));
      expect(doneAtByIndex.size).toBe(doneIndexes.length);
      expect(doneIndexes).not.toContain(nextSession?.index);
      expect(nextSession === undefined).toBe(doneIndexes.length === allIndexes.length);
    }),
  );
});

test.each([
  ['pistol', ['pistol']],
  ['pull-up', ['first-pull-up']],
  ['muscle-up', ['bar-muscle-up', 'ring-muscle-up']],
  ['push-up', []],
])('the plans for %s are %j', (movementId, expectedIds) => {
  expect(listPlansForMovement(movementId).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [{ reps: 8 }, '3 × 8'],
  [{ durationSec: 20 }, '3 × 20 s'],
  [{ distanceM: 5 }, '3 × 5 m'],
])('three sets of %j read as %s', (quantity, expectedText) => {
  expect(formatExerciseVolume({ setCount: 3, ...quantity }, 'es')).toBe(expectedText);
});
