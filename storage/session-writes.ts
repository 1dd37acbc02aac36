import { createFreeResult } from '@/lib/session/free-timer';
import type { Session } from '@/lib/session/schema';
import { advanceSession, appendEvent, createPendingResult, getSessionStep } from '@/lib/session/session';
import type { TimerEvent } from '@/lib/timer/events';
import { getTimerState } from '@/lib/timer/timer-state';

import type { Database } from './database';
import { pendingResultDefinition } from './definitions/pending-result';
import { resultDefinition } from './definitions/result';
import { sessionDefinition } from './definitions/session';
import { workoutDefinition } from './definitions/workout';

// Each function is idempotent and writes the session last, so it can be repeated after a failure or a kill.

/** Applies `getNext` only while the stored session is still at the step of `session`. */
function updateStep(
  database: Database,
  session: Session,
  getNext: (current: Session) => Session | undefined,
) {
  return database
    .getDocument(sessionDefinition)
    .update((current) =>
      current?.id === session.id && current.partIndex === session.partIndex ? getNext(current) : current,
    );
}

function derivePendingResult(session: Session) {
  const step = getSessionStep(session);
  return createPendingResult(step, getTimerState(step.timeline, step.events, Date.now()));
}

export function appendSessionEvents(
  database: Database,
  session: Session,
  events: TimerEvent[],
): Promise<void> {
  return updateStep(database, session, (current) => events.reduce(appendEvent, current));
}

/** Stores the pending result of the current part, if that part is finished and has no result. */
export async function recordPendingResult(database: Database, session: Session): Promise<void> {
  const pendingResult = session.isFreeTimer ? undefined : derivePendingResult(session);
  if (!pendingResult || (await database.getCollection(resultDefinition).load(pendingResult.id))) return;
  await database
    .getCollection(pendingResultDefinition)
    .update(pendingResult.id, (current) =>
      current?.finishedAt === pendingResult.finishedAt ? current : pendingResult,
    );
}

/** Leaves the current step, and removes the session after the last one. `startAtMs` starts the next part. */
export async function leaveSessionStep(
  database: Database,
  session: Session,
  startAtMs?: number,
): Promise<void> {
  await recordPendingResult(database, session);
  await updateStep(database, session, (current) => advanceSession(current, startAtMs));
}

/** Leaves the stored session's current part if it is finished, so that only its pending result remains. */
export async function leaveFinishedPart(database: Database): Promise<void> {
  const session = await database.getDocument(sessionDefinition).load();
  if (session && !session.isFreeTimer && derivePendingResult(session))
    await leaveSessionStep(database, session);
}

export async function undoFinish(database: Database, session: Session): Promise<void> {
  const pendingResult = derivePendingResult(session);
  if (pendingResult) await database.getCollection(pendingResultDefinition).remove(pendingResult.id);
  await updateStep(database, session, (current) =>
    derivePendingResult(current) ? appendEvent(current, { type: 'undo', atMs: Date.now() }) : current,
  );
}

/** Stores a finished free timer as a workout with its result, and removes the session. */
export async function saveFreeTimer(database: Database, session: Session): Promise<void> {
  const pendingResult = derivePendingResult(session);
  if (!pendingResult) return;
  // The result goes first: without it, History would list an empty workout.
  await database.getCollection(resultDefinition).save(pendingResult.id, createFreeResult(pendingResult));
  await database.getCollection(workoutDefinition).save(session.workout.id, session.workout);
  await discardSession(database, session);
}

export function discardSession(database: Database, session: Session): Promise<void> {
  return updateStep(database, session, () => undefined);
}

/** Stores `session` unless the timer of another session has been started. Resolves to true when it did. */
export async function startSessionIfIdle(database: Database, session: Session): Promise<boolean> {
  await leaveFinishedPart(database);
  const document = database.getDocument(sessionDefinition);
  await document.update((current) => (current?.events.length ? current : session));
  return (await document.load())?.id === session.id;
}
