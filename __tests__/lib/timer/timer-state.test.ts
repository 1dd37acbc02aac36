import { createTimer } from '@/__tests__/support/timer';
import { buildLine } from '@/__tests__/support/workouts';
import { getClockPositionMs, readClock } from '@/lib/timer/clock';
import { hasUndoableEvent, isDoubleTap, listClockResetEvents } from '@/lib/timer/events';
import { getResultValues } from '@/lib/timer/result-values';
import { countBlockRounds } from '@/lib/timer/round-counter';
import { canUndoFinish, getElapsedMs, getTimerState } from '@/lib/timer/timer-state';

const AMRAP = { format: 'amrap', settings: { timeCapSec: 600 } };
const EMOM = { format: 'emom', settings: { rounds: 10 }, lines: [buildLine('burpee', { reps: 10 })] };
const HYROX = { format: 'hyrox', settings: {} };
const STRENGTH = { format: 'strength', settings: { rounds: 3 }, lines: [buildLine('deadlift', { reps: 5 })] };
const STOPWATCH = { format: 'free', settings: {}, lines: [] };

test('without any tick, a 10:00 interval lasts exactly 10:00', () => {
  const { getState } = createTimer({ format: 'intervals', settings: { rounds: 1, workSec: 600 } });
  expect(getState(599.999).status).toBe('running');
  expect(getState(5000)).toMatchObject({ status: 'finished', atMs: 600_000 });
  expect(canUndoFinish(getState(5000))).toBe(false);
});

test('a pause keeps the accumulated time', () => {
  const { getState } = createTimer(AMRAP, [
    [30, 'pause'],
    [900, 'resume'],
  ]);
  expect([800, 910].map((second) => getElapsedMs(getState(second)))).toEqual([30_000, 40_000]);
});

test('an undone finish is a pause at the same time', () => {
  const state = createTimer(AMRAP, [
    [30, 'finish'],
    [50, 'undo'],
  ]).getState(60);
  expect([state.status, getElapsedMs(state)]).toEqual(['paused', 30_000]);
});

test('an undone last round leaves the clock running as if it was never tapped', () => {
  const { getState } = createTimer({}, [
    [10, 'completeRound'],
    [20, 'completeRound'],
    [30, 'completeRound'],
    [35, 'undo'],
  ]);
  expect(canUndoFinish(getState(31))).toBe(true);
  expect(getState(40)).toMatchObject({ status: 'running', segment: { round: { number: 3 } } });
  expect(getElapsedMs(getState(40))).toBe(40_000);
});

test('an event that does not fit the segment has no effect', () => {
  const taps = [
    [1, 'skipLeadIn'],
    [2, 'undo'],
    [3, 'skip'],
    [4, 'split'],
    [5, 'start'],
  ];
  expect(createTimer(AMRAP, taps).getState(9)).toMatchObject({ segmentIndex: 0, positionMs: 19_000 });
});

test('skipping the lead-in cannot be undone', () => {
  expect(hasUndoableEvent([{ type: 'skipLeadIn', atMs: 0 }])).toBe(false);
  expect(hasUndoableEvent([{ type: 'split', atMs: 0 }])).toBe(true);
});

test.each([
  ['completeRound', 'completeRound', 300, true],
  ['completeSet', 'skip', 300, true],
  ['pause', 'resume', 300, true],
  ['resume', 'pause', 300, true],
  ['skipLeadIn', 'pause', 300, true],
  ['completeRound', 'pause', 300, false],
  ['completeRound', 'completeRound', 700, false],
  ['completeRound', 'undo', 300, false],
])('%s then %s after %d ms: double tap is %s', (firstType, type, atMs, expected) => {
  expect(isDoubleTap({ type: firstType, atMs: 0 }, { type, atMs })).toBe(expected);
});

test('the timer continues from its position after the clock is set backwards', () => {
  const { timeline } = createTimer(STOPWATCH);
  const events = [{ type: 'start', atMs: 100_000 }];
  expect(getTimerState(timeline, events, 0).positionMs).toBe(0);
  expect(listClockResetEvents(130_000, 129_900)).toEqual([]);
  expect(getTimerState(timeline, [...events, ...listClockResetEvents(130_000, 0)], 5000).positionMs).toBe(
    35_000,
  );
});

test('the round counter restarts at each set of a repeated AMRAP', () => {
  const taps = [
    [30, 'completeRound'],
    [50, 'completeRound'],
    [100, 'completeRound'],
  ];
  const { timeline, getState } = createTimer(
    { format: 'amrap', settings: { timeCapSec: 60, repeatCount: 2, repeatRestSec: 15 } },
    taps,
  );
  expect(countBlockRounds(getState(110))).toBe(1);
  expect(getResultValues(timeline, getState(135))).toEqual({ rounds: 3, roundSplits: [30, 20, 25] });
});

test.each([
  ['the lead-in', AMRAP, [], -9.5, { text: '00:10', totalSec: undefined }],
  ['an AMRAP', AMRAP, [], 150.9, { text: '07:30', progress: 0.25, totalSec: 150 }],
  ['an EMOM', EMOM, [], 135, { text: '00:45', progress: 0.25, totalSec: 135 }],
  ['For Time', {}, [[20, 'completeRound']], 61, { text: '01:01', progress: 1 / 3, totalSec: undefined }],
  ['a capped chipper', { settings: { timeCapSec: 100 } }, [], 50, { progress: 0.5 }],
  ['Hyrox', HYROX, [], 65, { text: '0:01:05' }],
  ['a stopwatch', STOPWATCH, [], 3630, { text: '1:00:30', progress: 0.5 }],
  [
    'a set every 2:00',
    { ...STRENGTH, settings: { rounds: 3, workSec: 120 } },
    [[20, 'completeSet']],
    20,
    { text: '01:40' },
  ],
])('the clock of %s', (_name, part, taps, second, expected) => {
  const {
    timeline: { format },
    getState,
  } = createTimer(part, taps);
  const state = getState(second);
  expect(readClock(format, state, getClockPositionMs(format, state, second * 1000))).toMatchObject(expected);
});

test.each([
  ['For Time without round taps', {}, [[475.9, 'finish']], { timeSec: 475 }],
  [
    'For Time finished in its last round',
    {},
    [
      [10.6, 'completeRound'],
      [21.2, 'completeRound'],
      [31.8, 'finish'],
    ],
    { timeSec: 31, roundSplits: [10, 11, 10] },
  ],
  [
    'a capped For Time',
    { settings: { repScheme: [21, 15, 9], timeCapSec: 300 } },
    [[200, 'completeRound']],
    { timeSec: 300, isCapped: true, reps: 42, roundSplits: [200] },
  ],
  ['a finish in the lead-in', {}, [[-5, 'finish']], {}],
  ['a forgotten timer', {}, [], {}],
  ['an EMOM with a skipped minute', EMOM, [[30, 'skip']], { timeSec: 570, rounds: 9, reps: 90 }],
  [
    'a max-effort Tabata',
    { format: 'tabata', settings: {}, lines: [buildLine('burpee', { isMaxEffort: true })] },
    [],
    { timeSec: 240, rounds: 8 },
  ],
  [
    'Hyrox',
    HYROX,
    [
      [300, 'split'],
      [550, 'split'],
    ],
    { timeSec: 550, hyroxSplits: [300, 250] },
  ],
  [
    'a stopwatch with a lap',
    STOPWATCH,
    [
      [30, 'completeRound'],
      [70, 'finish'],
    ],
    { timeSec: 70, roundSplits: [30, 40] },
  ],
  [
    'sets with a missed lift',
    STRENGTH,
    [
      [20, 'completeSet', { reps: 5, loadKg: 100 }],
      [60, 'completeSet', { reps: 0, loadKg: 120 }],
      [70, 'finish'],
    ],
    {
      loadKg: 100,
      completedSets: [
        { reps: 5, loadKg: 100 },
        { reps: 0, loadKg: 120 },
      ],
    },
  ],
])('the result of %s', (_name, part, taps, expected) => {
  const { timeline, getState } = createTimer(part, taps);
  expect(getResultValues(timeline, getState(100_000))).toEqual(expected);
});
