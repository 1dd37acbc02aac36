import { useMemo } from 'react';

import type { Session } from '@/lib/session/schema';
import { getSessionStep } from '@/lib/session/session';
import type { TimerEventType } from '@/lib/timer/events';
import type { SetValues } from '@/lib/timer/types';
import { sessionDefinition } from '@/storage/definitions/session';
import {
  appendSessionEvents,
  discardSession,
  leaveSessionStep,
  saveFreeTimer,
  undoFinish,
} from '@/storage/session-writes';

import { useServices } from './use-services';
import { useDocument } from './use-storage';
import { useStorageWrite, useWriteErrorHandler } from './use-storage-write';

/** Returns the current step of the session in progress. */
export function useSessionStep() {
  const { value: session, isLoaded } = useDocument(sessionDefinition);
  const step = useMemo(() => session && getSessionStep(session), [session]);
  return { step, isLoaded };
}

/** Each action shows a toast when it fails. */
export function useSessionActions(session: Session) {
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const handleWriteError = useWriteErrorHandler();
  return {
    // `runWrite` would drop a tap made during a slow write; `appendEvent` discards double taps by their timestamps.
    sendEvent: (type: TimerEventType, values?: SetValues) =>
      appendSessionEvents(database, session, [{ ...values, type, atMs: Date.now() }]).catch(handleWriteError),
    leaveStep: () => runWrite(() => leaveSessionStep(database, session)),
    startNextPart: () => runWrite(() => leaveSessionStep(database, session, Date.now())),
    undoFinish: () => runWrite(() => undoFinish(database, session)),
    saveFreeTimer: () => runWrite(() => saveFreeTimer(database, session)),
    discardSession: () => runWrite(() => discardSession(database, session)),
    replaceSession: (nextSession: Session) =>
      runWrite(() => database.getDocument(sessionDefinition).save(nextSession)),
  };
}
