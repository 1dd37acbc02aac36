import { useEffect, useRef, useState } from 'react';

import type { SessionStep } from '@/lib/session/session';
import { createCueDispatcher } from '@/lib/timer/cue-dispatcher';
import type { Cue } from '@/lib/timer/cues';
import { listClockResetEvents } from '@/lib/timer/events';
import { createStateReader } from '@/lib/timer/timer-state';
import { playHaptic } from '@/services/haptics';
import { scheduleTicks } from '@/services/schedule-ticks';
import { appendSessionEvents, leaveSessionStep, recordPendingResult } from '@/storage/session-writes';

import { useServices } from './use-services';
import { useSettings } from './use-settings';
import { useStableCallback } from './use-stable-callback';
import { useWriteErrorHandler } from './use-storage-write';

/** Plays the cues of `step` and records its finish, without rendering, so that both work with the screen locked. */
export function useTimerRunner({ session, isWarmup, title, timeline, events }: SessionStep): void {
  const { cueAudio, database } = useServices();
  const { settings } = useSettings();
  const handleWriteError = useWriteErrorHandler();
  const [dispatchDueCue] = useState(createCueDispatcher);
  const lastTickMsRef = useRef(0);

  const playCue = useStableCallback((cue: Cue) => {
    cueAudio.playCue(cue, settings);
    if (cue.tone !== 'count' && cue.tone !== 'notice') playHaptic();
  });

  const recordFinish = useStableCallback(() => {
    (isWarmup ? leaveSessionStep : recordPendingResult)(database, session).catch(handleWriteError);
  });

  const compensateClockReset = useStableCallback((nowMs: number) => {
    const resetEvents = listClockResetEvents(
      Math.max(lastTickMsRef.current, events.at(-1)?.atMs ?? 0),
      nowMs,
    );
    if (resetEvents.length > 0) appendSessionEvents(database, session, resetEvents).catch(handleWriteError);
  });

  useEffect(() => void cueAudio.prepareAudio(), [cueAudio]);

  useEffect(() => {
    const readState = createStateReader(timeline, events);
    let stopBackgroundTicks: (() => void) | undefined;
    let isStopped = false;

    function runTick(): number {
      if (isStopped) return Infinity;
      const nowMs = Date.now();
      const state = readState(nowMs);
      const delayMs = dispatchDueCue(timeline, state, nowMs, playCue);
      if (state.status === 'running') {
        compensateClockReset(nowMs);
        stopBackgroundTicks ??= cueAudio.startBackgroundTicks(title, runTick);
      } else {
        isStopped = true;
        if (state.status === 'finished') recordFinish();
        stopBackgroundTicks?.();
      }
      lastTickMsRef.current = nowMs;
      return delayMs;
    }

    const cancelTicks = scheduleTicks(runTick);
    return () => {
      cancelTicks();
      stopBackgroundTicks?.();
    };
  }, [timeline, events, title, cueAudio, dispatchDueCue, playCue, recordFinish, compensateClockReset]);
}
