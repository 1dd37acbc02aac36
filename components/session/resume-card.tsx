import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimerProps } from '@/components/timer/timer-props';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing, tabularFigures } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useWriteErrorHandler } from '@/hooks/use-storage-write';
import { useClock, useTimerState } from '@/hooks/use-timer-state';
import type { SessionStep } from '@/lib/session/session';
import { leaveFinishedPart } from '@/storage/session-writes';

function ResumeStatus({ step, state }: TimerProps) {
  const { t } = useTranslation('session');
  const { text } = useClock(step.part.format, state);
  return (
    <Row gap="xs">
      <Icon name={state.status === 'paused' ? 'pause-circle' : 'timer'} size={16} color="inverse" />
      <Text variant="chip" color="inverse" style={tabularFigures}>
        {t(`resume.status.${state.status}`, { time: text })}
      </Text>
    </Row>
  );
}

export function ResumeCard({ step }: { step: SessionStep }) {
  const { t } = useTranslation('session');
  const { database } = useServices();
  const handleWriteError = useWriteErrorHandler();
  const state = useTimerState(step);
  const isFinished = state.status === 'finished';
  const { workout, partIndex } = step.session;
  const total = workout.parts.length;

  // On Home, the pending-result banner represents a finished part.
  useFocusEffect(
    useCallback(() => {
      if (isFinished) leaveFinishedPart(database).catch(handleWriteError);
    }, [isFinished, database, handleWriteError]),
  );

  return (
    <Card testID="resume-card" style={styles.card}>
      <ResumeStatus step={step} state={state} />
      <Text variant="header" color="inverse" numberOfLines={2}>
        {step.title}
      </Text>
      {(step.isWarmup || total > 1) && (
        <Text variant="footnote" color="inverse">
          {step.isWarmup ? t('warmup.title') : t('part.ordinal', { number: partIndex + 1, total })}
        </Text>
      )}
      <Button
        variant="inverse"
        icon="play-arrow"
        label={t('resume.open')}
        onPress={() => router.navigate('/session')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderColor: colors.accent, backgroundColor: colors.accent },
});
