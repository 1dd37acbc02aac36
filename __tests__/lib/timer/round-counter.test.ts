import { AMRAP_PART, FREE_PART, HYROX_PART, STRENGTH_PART } from '@/__tests__/support/results';
import { createTimer } from '@/__tests__/support/timer';
import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { getRoundCounter } from '@/lib/timer/round-counter';

const BURPEE_LINE = buildLine('burpee', { reps: 50 });
const BUY_IN_LINE = buildLine('run', { lineType: 'buyIn', distanceM: 400 });

const createOrdinal = (unit, number, total) => ({ type: 'ordinal', unit, number, total });

/** Returns the counter at 0:40, after an optional event at 0:30. */
function readCounter(partFields, { eventType, isWarmup = false }) {
  const { timeline, getState } = createTimer(partFields, eventType ? [[30, eventType]] : []);
  return getRoundCounter({ part: buildPart(partFields), timeline, isWarmup }, getState(40));
}

test.each([
  ['a rep scheme', {}, 'completeRound', createOrdinal('round', 2, 3)],
  ['an AMRAP', AMRAP_PART, 'completeRound', { type: 'completedRounds', count: 1 }],
  ['the rest between sets', STRENGTH_PART, 'completeSet', createOrdinal('set', 2, 3)],
  ['a Hyrox part', HYROX_PART, 'split', createOrdinal('segment', 2, 4)],
  [
    'a part of 400 segments',
    { ...HYROX_PART, settings: { rounds: 200 } },
    'split',
    createOrdinal('segment', 2, Infinity),
  ],
  ['a stopwatch', FREE_PART, 'completeRound', createOrdinal('lap', 2, Infinity)],
  ['a buy-in', { lines: [BUY_IN_LINE, BURPEE_LINE] }, undefined, { type: 'uncounted', section: 'buyIn' }],
  ['a single line', { settings: {}, lines: [BURPEE_LINE] }, undefined, { type: 'uncounted' }],
])('the counter of %s', (_description, partFields, eventType, expectedCounter) => {
  expect(readCounter(partFields, { eventType })).toEqual(expectedCounter);
});

test('the warm-up counts its drills', () => {
  const lines = ['jumping-jack', 'inchworm', 'air-squat'].map((id) => buildLine(id, { durationSec: 30 }));
  expect(readCounter({ format: 'intervals', settings: {}, lines }, { isWarmup: true })).toEqual(
    createOrdinal('drill', 2, 3),
  );
});
