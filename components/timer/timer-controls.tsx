import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { spacing } from '@/constants/theme';
import { useSessionActions } from '@/hooks/use-session';
import { hasUndoableEvent, type TimerEventType } from '@/lib/timer/events';

import { PrimaryTimerButton, SecondaryTimerButton, type TimerButtonProps } from './timer-button';
import type { TimerProps } from './timer-props';

type Props = TimerProps & { isSingleRow: boolean; onCompleteSet?: () => void };

export function TimerControls({ step, state, isSingleRow, onCompleteSet }: Props) {
  const { t } = useTranslation('session', { keyPrefix: 'controls' });
  const { sendEvent } = useSessionActions(step.session);
  const { format } = step.part;
  const { phase, completionEvent } = state.segment;

  const createControl = (
    icon: TimerButtonProps['icon'],
    label: string,
    type: TimerEventType,
  ): TimerButtonProps => ({
    icon,
    label,
    onPress: () => sendEvent(type),
  });

  /** Returns undefined for a segment that ends on the clock. */
  function getAdvanceControl(): TimerButtonProps | undefined {
    if (phase === 'ready') return createControl('play-arrow', t('skipLeadIn'), 'skipLeadIn');
    // The rests of these formats belong to a fixed schedule, so Pause stays the main control throughout.
    if (phase === 'rest' && (format === 'emom' || format === 'tabata')) return undefined;
    if (phase === 'rest') return createControl('skip-next', t('skipRest'), 'skip');
    if (!completionEvent) return undefined;
    if (completionEvent === 'completeSet' && onCompleteSet)
      return { icon: 'check', label: t('completeSet'), onPress: onCompleteSet };
    if (format === 'hyrox') return createControl('flag', t('split'), completionEvent);
    if (completionEvent === 'split') return createControl('arrow-forward', t('next'), completionEvent);
    if (format === 'free') return createControl('flag', t('lap'), completionEvent);
    return createControl('check', t(format === 'amrap' ? 'addRound' : 'completeRound'), completionEvent);
  }

  const isPaused = state.status === 'paused';
  const pauseControl = createControl('pause', t('pause'), 'pause');
  const advanceControl = getAdvanceControl();
  const Layout = isSingleRow ? Row : Column;
  return (
    <Layout style={[styles.controls, isSingleRow && styles.singleRow]}>
      <Row isFlexible={isSingleRow}>
        <SecondaryTimerButton
          {...createControl('undo', t('undo'), 'undo')}
          disabled={!hasUndoableEvent(step.events)}
        />
        <SecondaryTimerButton
          {...(advanceControl ? pauseControl : createControl('skip-next', t('next'), 'skip'))}
          disabled={isPaused}
        />
        <SecondaryTimerButton {...createControl('stop', t('finish'), 'finish')} />
      </Row>
      <Column isFlexible={isSingleRow}>
        <PrimaryTimerButton
          {...(isPaused
            ? createControl('play-arrow', t('resume'), 'resume')
            : (advanceControl ?? pauseControl))}
        />
      </Column>
    </Layout>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  singleRow: { paddingTop: 0, paddingBottom: spacing.sm },
});
