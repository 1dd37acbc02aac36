import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { getRoundCounter } from '@/lib/timer/round-counter';

import { ClockText } from './clock-text';
import { RoundRing, TotalTime } from './timer-clock';
import type { TimerProps } from './timer-props';

/** Returns the number inside the ring and the sentence that explains it. */
function useRoundCounter({ step, state }: TimerProps): { count?: number; label?: string } {
  const { t } = useTranslation('session', { keyPrefix: 'status' });
  const counter = getRoundCounter(step, state);
  switch (counter.type) {
    case 'uncounted':
      return { label: counter.section && t(counter.section) };
    case 'completedRounds':
      return { count: counter.count, label: t('completedRounds', { count: counter.count }) };
    case 'ordinal': {
      const { number, total } = counter;
      const unit = t(counter.unit);
      return {
        count: number,
        label: total < Infinity ? t('ordinalOf', { unit, number, total }) : `${unit} ${number}`,
      };
    }
  }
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
