import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timer/timer-screen';
import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useSessionActions } from '@/hooks/use-session';
import { useTimerState } from '@/hooks/use-timer-state';
import { createPendingResult, type SessionStep } from '@/lib/session/session';

import { FreeTimerFinish } from './free-timer-finish';
import { ResultStep } from './result-step';
import { PartPreview, WarmupPreview } from './step-previews';

/** Shows the preview, the timer or the result of `step`, according to its timer state. */
export function SessionStepScreen({ step }: { step: SessionStep }) {
  const { t } = useTranslation('session');
  const { session } = step;
  const state = useTimerState(step);
  const { sendEvent, discardSession } = useSessionActions(session);
  const pendingResult = createPendingResult(step, state);

  async function closeSession() {
    if (session.isFreeTimer) return sendEvent('finish');
    const options = { ...t('discard', { returnObjects: true }), isDestructive: true };
    if (session.events.length === 0 || (await requestConfirmation(options))) await discardSession();
  }

  function renderContent() {
    if (state.status === 'idle') {
      const Preview = step.isWarmup ? WarmupPreview : PartPreview;
      return <Preview step={step} onClose={closeSession} />;
    }
    if (pendingResult && !session.isFreeTimer)
      return <ResultStep session={session} state={state} pendingResult={pendingResult} />;
    return <TimerScreen step={step} state={state} onClose={closeSession} />;
  }

  return (
    <>
      {renderContent()}
      {pendingResult && session.isFreeTimer && <FreeTimerFinish session={session} state={state} />}
      <DoubleTapGuard key={state.status === 'paused' ? 'running' : state.status} />
    </>
  );
}
