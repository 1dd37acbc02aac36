import * as fc from 'fast-check';

import { buildLine, buildPart } from '@/__tests__/support/workouts';
import { pendingResultSchema } from '@/lib/results/schema';
import { buildTimeline } from '@/lib/timer/build-timeline';
import { getClockPositionMs, readClock } from '@/lib/timer/clock';
import { listCues } from '@/lib/timer/cues';
import { timerEventSchema } from '@/lib/timer/events';
import { getResultValues } from '@/lib/timer/result-values';
import { createStateReader, getPositionMs, getTimerState } from '@/lib/timer/timer-state';
import { getVisibleLines } from '@/lib/timer/visible-lines';
import { LINE_TYPES, partDraftSchema, WORKOUT_FORMATS, WORKOUT_LIMITS } from '@/lib/workout/schema';

const generateCount = (max) => fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max }));
const durationSec = fc.oneof(generateCount(90), generateCount(WORKOUT_LIMITS.durationSec));
const rounds = generateCount(WORKOUT_LIMITS.rounds);
const reps = generateCount(WORKOUT_LIMITS.reps);
const repScheme = fc.array(reps, { minLength: 1, maxLength: 5 });

const lineArbitrary = fc.record(
  {
    rawName: fc.constantFrom('', 'yoke'),
    movementId: fc.constantFrom('run', 'thruster'),
    lineType: fc.constantFrom(...LINE_TYPES),
    reps,
    repScheme,
    durationSec,
    calories: generateCount(50),
    distanceM: generateCount(5000),
    alternateQuantity: reps,
    isMaxEffort: fc.boolean(),
    setPrescriptions: fc.array(fc.record({ loadKg: generateCount(600) }, { requiredKeys: [] })),
    intervalIndex: fc.nat(3),
    groupIndex: fc.nat(1),
    groupRoundCount: rounds,
  },
  { requiredKeys: ['rawName'] },
);

const partArbitrary = fc
  .record({
    label: fc.constant(''),
    format: fc.constantFrom(...WORKOUT_FORMATS),
    lines: fc.array(lineArbitrary, { maxLength: 4 }),
    settings: fc.record(
      {
        timeCapSec: durationSec,
        workSec: durationSec,
        restSec: fc.nat(90),
        rounds,
        repScheme,
        repIncrement: reps,
        repeatCount: rounds,
        repeatRestSec: fc.nat(90),
      },
      { requiredKeys: [] },
    ),
  })
  .map((part) => partDraftSchema.parse(part));

function generateEvents(minDelayMs) {
  const tap = fc.tuple(
    fc.constantFrom(...timerEventSchema.shape.type.options),
    fc.integer({ min: minDelayMs, max: 60_000 }),
  );
  return fc.array(tap, { maxLength: 25 }).map((taps) => {
    let atMs = 0;
    return [{ type: 'start', atMs }, ...taps.map(([type, delayMs]) => ({ type, atMs: (atMs += delayMs) }))];
  });
}

const serializeState = (state, nowMs) =>
  JSON.stringify({
    ...state,
    positionMs: getPositionMs(state, nowMs),
    atMs: state.status === 'finished' && state.atMs,
  });

test('the state is the same for any tick pattern and after a restart at any event', () => {
  const tickFractions = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 6 });
  fc.assert(
    fc.property(partArbitrary, generateEvents(0), tickFractions, (part, events, fractions) => {
      const timeline = buildTimeline(part);
      events.forEach(({ atMs }, index) => {
        const storedEvents = events.slice(0, index + 1);
        const nowMs = events[index + 1]?.atMs ?? atMs + 600_000;
        const readState = createStateReader(timeline, storedEvents);
        for (const fraction of fractions.toSorted((first, second) => first - second))
          readState(Math.round(atMs + fraction * (nowMs - atMs)));

        const restored = JSON.parse(JSON.stringify({ part, storedEvents }));
        const restartedState = getTimerState(buildTimeline(restored.part), restored.storedEvents, nowMs);
        expect(serializeState(readState(nowMs), nowMs)).toBe(serializeState(restartedState, nowMs));
      });
    }),
  );
});

test('any valid part and any events, also with a clock set backwards, give a valid clock, cues and result', () => {
  fc.assert(
    fc.property(
      partArbitrary,
      generateEvents(-60_000),
      fc.integer({ min: -60_000, max: 900_000 }),
      (part, events, nowMs) => {
        const timeline = buildTimeline(part, 'women');
        const state = getTimerState(timeline, events, nowMs);
        const { text, progress } = readClock(
          part.format,
          state,
          getClockPositionMs(part.format, state, nowMs),
        );
        expect(text).toMatch(/^(\d+:)?\d\d:\d\d$/);
        expect(progress >= 0 && progress <= 1).toBe(true);
        expect(
          listCues(timeline, state)
            .map((cue) => cue.text)
            .join(),
        ).not.toMatch(/undefined|NaN|Infinity/);
        expect(getVisibleLines(timeline, state).currentLines).toBe(state.segment.lines);
        expect(
          pendingResultSchema.partial().safeParse(getResultValues(timeline, state)).error,
        ).toBeUndefined();
      },
    ),
    { numRuns: 1000 },
  );
});

describe.each(WORKOUT_FORMATS)('%s', (format) => {
  const { rounds: maxRounds, lineCount } = WORKOUT_LIMITS;
  const largestLine = buildLine('burpee', { durationSec: 1, groupIndex: 0, groupRoundCount: maxRounds });

  test.each([
    ['no settings and no lines', {}, []],
    ['only a rest line', {}, [{ rawName: '', lineType: 'rest' }]],
    ['the maximum size', { rounds: maxRounds, repeatCount: maxRounds }, Array(lineCount).fill(largestLine)],
  ])('a part with %s starts and finishes', (_name, settings, lines) => {
    const timeline = buildTimeline(partDraftSchema.parse(buildPart({ format, settings, lines })));
    const getState = (nowMs) => getTimerState(timeline, [{ type: 'start', atMs: 0 }], nowMs);
    expect(getVisibleLines(timeline, getState(11_000)).nextLines.length).toBeLessThan(1000);
    expect(getState(11_000).status).toBe('running');
    expect(getState(365 * 86_400_000).status).toBe('finished');
  });
});
