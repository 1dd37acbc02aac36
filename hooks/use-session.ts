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
import { useStorageWrite } from './use-storage-write';

/** Returns the current step of the session in progress. */
export function useSessionStep() {
  const { value: session, isLoaded } = useDocument(sessionDefinition);
  const step = useMemo(() => session && getSessionStep(session), [session]);
  return { step, isLoaded };
}

/** Each action resolves to true when it is stored, and shows a toast when it fails. */
export function useSessionActions(session: Session) {
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  return {
    sendEvent: (type: TimerEventType, values?: SetValues) =>
      runWrite(() => appendSessionEvents(database, session, [{ ...values, type, atMs: Date.now() }])),
    leaveStep: () => runWrite(() => leaveSessionStep(database, session)),
    startNextPart: () => runWrite(() => leaveSessionStep(database, session, Date.now())),
    undoFinish: () => runWrite(() => undoFinish(database, session)),
    saveFreeTimer: () => runWrite(() => saveFreeTimer(database, session)),
    discardSession: () => runWrite(() => discardSession(database, session)),
    replaceSession: (nextSession: Session) =>
      runWrite(() => database.getDocument(sessionDefinition).save(nextSession)),
  };
}
