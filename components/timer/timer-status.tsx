import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { countBlockRounds } from '@/lib/timer/result-values';

import { ClockText } from './clock-text';
import { RoundRing, TotalTime } from './timer-clock';
import type { TimerProps } from './timer-props';

/** Returns the number inside the ring and the sentence that explains it. */
function useRoundCounter({ step, state }: TimerProps): { count?: number; label?: string } {
  const { t } = useTranslation('session', { keyPrefix: 'status' });
  const { format, lines } = step.part;
  const { round, section } = state.segment;
  if (!round) return { label: section && t(section) };
  if (step.isWarmup) {
    const number = state.segmentIndex + 1;
    return { count: number, label: t('ordinalOf', { unit: t('drill'), number, total: lines.length }) };
  }
  if (format === 'amrap') {
    const count = countBlockRounds(state);
    return { count, label: t('completedRounds', { count }) };
  }
  if (format === 'hyrox' || (format === 'forTime' && round.count === 1)) {
    const number = state.completedSegments.length + 1;
    return { count: number, label: lines.length > 1 ? `${t('segment')} ${number}` : undefined };
  }
  const unit = t(format === 'strength' ? 'set' : format === 'free' ? 'lap' : 'round');
  const { number, count: total } = round;
  return {
    count: number,
    label: total < Infinity ? t('ordinalOf', { unit, number, total }) : `${unit} ${number}`,
  };
}

/** The ring, the phase as a word, and the position in the workout. */
export function TimerStatus({
  ringSize,
  isCompact,
  ...props
}: TimerProps & { ringSize: number; isCompact?: boolean }) {
  const { t } = useTranslation('session');
  const { status, segment, block } = props.state;
  const { count, label } = useRoundCounter(props);
  const details = [
    block.repeat && `${t('status.block')} ${block.repeat.number}/${block.repeat.count}`,
    label,
    segment.innerRound && `${t('status.lap')} ${segment.innerRound.number}/${segment.innerRound.count}`,
  ].filter(Boolean);
  return (
    <Row gap="md">
      <RoundRing {...props} size={ringSize} count={count} />
      <View style={!isCompact && styles.flexible}>
        <Row style={styles.heading}>
          <ClockText testID="timer-phase" aria-live="polite" fontSize={ringSize / 2} style={styles.phase}>
            {t(`phase.${status === 'paused' || status === 'finished' ? status : segment.phase}`)}
          </ClockText>
          {!isCompact && <TotalTime {...props} />}
        </Row>
        {details.length > 0 && (
          <Text variant={isCompact ? 'label' : 'header'} color="inverse" maxFontSizeMultiplier={1.2}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  heading: { justifyContent: 'space-between' },
  phase: { textTransform: 'uppercase' },
});
