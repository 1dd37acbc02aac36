import { useEffect } from 'react';

import { useReminderSync } from '@/hooks/use-reminder-sync';
import { useServices } from '@/hooks/use-services';
import { useSessionStep } from '@/hooks/use-session';
import { useTimerRunner } from '@/hooks/use-timer-runner';
import type { SessionStep } from '@/lib/session/session';
import { removeLoggedPendingResults } from '@/storage/result-repository';

function TimerRunner({ step }: { step: SessionStep }) {
  useTimerRunner(step);
  return null;
}

/** Mounted at the root, so that cues, the finish and reminders do not depend on the visible screen. */
export function SessionEffects() {
  const { step } = useSessionStep();
  const { database } = useServices();
  // The next launch repeats a failed clean-up.
  useEffect(() => void removeLoggedPendingResults(database).catch(() => undefined), [database]);
  useReminderSync();
  return step ? <TimerRunner key={`${step.session.id}:${step.session.partIndex}`} step={step} /> : null;
}
