import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSessionActions } from '@/hooks/use-session';
import { useStableCallback } from '@/hooks/use-stable-callback';
import { isLongEnoughToSave } from '@/lib/session/free-timer';
import type { Session } from '@/lib/session/schema';
import { canUndoFinish, getElapsedMs } from '@/lib/timer/timer-state';
import type { TimerState } from '@/lib/timer/types';
import { formatDuration } from '@/lib/units/duration';

/** Offers to save a finished free timer, or discards it when it is too short. */
export function FreeTimerFinish({ session, state }: { session: Session; state: TimerState }) {
  const { t } = useTranslation(['session', 'common']);
  const { saveFreeTimer, discardSession, undoFinish } = useSessionActions(session);
  const canSave = isLongEnoughToSave(state);
  const canUndo = canUndoFinish(state);

  const discardShortSession = useStableCallback(discardSession);
  useEffect(() => {
    if (!canSave) void discardShortSession();
  }, [canSave, discardShortSession]);

  if (!canSave) return null;
  return (
    <Sheet title={t('free.saveTitle')} onClose={canUndo ? undoFinish : () => router.dismissTo('/')}>
      <Card>
        <Text color="secondary" align="center">
          {session.workout.title}
        </Text>
        <Text variant="display" align="center">
          {formatDuration(getElapsedMs(state) / 1000)}
        </Text>
      </Card>
      <Button label={t('common:save')} onPress={saveFreeTimer} />
      <Row>
        {canUndo && <Button isFlexible variant="secondary" label={t('free.return')} onPress={undoFinish} />}
        <Button isFlexible variant="danger" label={t('free.discard')} onPress={discardSession} />
      </Row>
    </Sheet>
  );
}
