import { useTranslation } from 'react-i18next';

import { PendingResultEntry } from '@/components/results/pending-result-entry';
import { Button } from '@/components/ui/button';
import { useSessionActions } from '@/hooks/use-session';
import type { PendingResult } from '@/lib/results/schema';
import type { Session } from '@/lib/session/schema';
import { canUndoFinish } from '@/lib/timer/timer-state';
import type { TimerState } from '@/lib/timer/types';

type Props = { session: Session; state: TimerState; pendingResult: PendingResult };

export function ResultStep({ session, state, pendingResult }: Props) {
  const { t } = useTranslation('session');
  const { leaveStep, undoFinish } = useSessionActions(session);
  return (
    <PendingResultEntry pendingResult={pendingResult} onDone={leaveStep} onSkip={leaveStep}>
      {canUndoFinish(state) && (
        <Button variant="secondary" icon="undo" label={t('controls.undoFinish')} onPress={undoFinish} />
      )}
    </PendingResultEntry>
  );
}
