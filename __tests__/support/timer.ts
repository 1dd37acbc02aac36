import { buildTimeline } from '@/lib/timer/build-timeline';
import { createCueDispatcher } from '@/lib/timer/cue-dispatcher';
import { getTimerState } from '@/lib/timer/timer-state';

import { buildPart } from './workouts';

/** Returns a timer whose lead-in ends at second 0. Each of `taps` is `[second, event type, set values?]`. */
export function createTimer(partFields, taps = []) {
  const timeline = buildTimeline(buildPart(partFields));
  const startMs = -timeline.leadIn.durationMs;
  const events = [
    { type: 'start', atMs: startMs },
    ...taps.map(([second, type, values]) => ({ type, atMs: second * 1000, ...values })),
  ];
  const getState = (second) =>
    getTimerState(
      timeline,
      events.filter(({ atMs }) => atMs <= second * 1000),
      second * 1000,
    );

  /** Ticks at each of `seconds`, and returns the cues as `<second> <text>`. */
  function listCuesAt(seconds) {
    const dispatchDueCue = createCueDispatcher();
    const cues = [];
    for (const second of seconds)
      dispatchDueCue(timeline, getState(second), second * 1000, ({ text }) => cues.push(`${second} ${text}`));
    return cues;
  }

  const listCuesUntil = (lastSecond) =>
    listCuesAt(Array.from({ length: 2 * (lastSecond + 10) + 1 }, (_, index) => index / 2 - 10));
  const listPhrasesUntil = (lastSecond) => listCuesUntil(lastSecond).filter((cue) => /[a-z]/.test(cue));

  return { timeline, getState, listCuesAt, listCuesUntil, listPhrasesUntil };
}
