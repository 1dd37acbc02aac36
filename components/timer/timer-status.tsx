import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { countBlockRounds } from '@/lib/timer/result-values';
import { listUpcomingWork } from '@/lib/timer/upcoming-segments';

import { ClockText } from './clock-text';
import { RoundRing, TotalTime } from './timer-clock';
import type { TimerProps } from './timer-props';

const MAX_COUNTED_SEGMENTS = 200;

/** Returns the number inside the ring and the sentence that explains it. */
function useRoundCounter({ step, state }: TimerProps): { count?: number; label?: string } {
  const { t } = useTranslation('session', { keyPrefix: 'status' });
  const { format, lines } = step.part;
  // Between sets, the athlete loads the bar for the next one.
  const isBetweenSets = format === 'strength' && state.segment.phase === 'rest';
  const segment = (isBetweenSets && listUpcomingWork(step.timeline, state, 1)[0]) || state.segment;
  const { round, section } = segment;
  const describeOrdinal = (unit: string, number: number, total: number) => ({
    count: number,
    label: total < Infinity ? t('ordinalOf', { unit, number, total }) : `${unit} ${number}`,
  });

  if (!round) return { label: section && t(section) };
  if (step.isWarmup) return describeOrdinal(t('drill'), state.segmentIndex + 1, lines.length);
  if (format === 'amrap') {
    const count = countBlockRounds(state);
    return { count, label: t('completedRounds', { count }) };
  }
  if (format === 'hyrox' || (format === 'forTime' && round.count === 1)) {
    const number = state.completedSegments.length + (segment.phase === 'work' ? 1 : 0);
    const remainingCount = listUpcomingWork(step.timeline, state, MAX_COUNTED_SEGMENTS).length;
    const total = remainingCount < MAX_COUNTED_SEGMENTS ? number + remainingCount : Infinity;
    return total > 1 ? describeOrdinal(t('segment'), number, total) : {};
  }
  const unitKey = format === 'strength' ? 'set' : format === 'free' ? 'lap' : 'round';
  return describeOrdinal(t(unitKey), round.number, round.count);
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
      <View style={isCompact ? styles.compact : styles.flexible}>
        <Row style={styles.heading}>
          <ClockText testID="timer-phase" aria-live="polite" fontSize={ringSize / 2} style={styles.phase}>
            {t(`phase.${status === 'paused' || status === 'finished' ? status : segment.phase}`)}
          </ClockText>
          {!isCompact && <TotalTime {...props} />}
        </Row>
        {details.length > 0 && (
          <Text
            variant={isCompact ? 'label' : 'header'}
            color="inverse"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={1.2}
          >
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  compact: { maxWidth: 230 },
  heading: { justifyContent: 'space-between' },
  phase: { textTransform: 'uppercase' },
});
