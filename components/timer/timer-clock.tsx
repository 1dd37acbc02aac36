import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, tabularFigures } from '@/constants/theme';
import { useClock } from '@/hooks/use-timer-state';
import { formatDuration } from '@/lib/units/duration';

import { ClockText, FittedClock } from './clock-text';
import type { TimerProps } from './timer-props';

// Only the components of this file re-render on a tick.

export function TimerClock({ step, state, width }: TimerProps & { width: number }) {
  return <FittedClock role="timer" text={useClock(step.part.format, state).text} width={width} />;
}

/** The progress of the current countdown around the round counter. */
export function RoundRing({ step, state, size, count }: TimerProps & { size: number; count?: number }) {
  const { progress } = useClock(step.part.format, state);
  return (
    <View aria-hidden testID="round-ring">
      <CircularProgress
        size={size}
        width={size / 11}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.inverse}
        backgroundColor={colors.phaseTrack}
      >
        {() =>
          count === undefined ? (
            <Icon name="timer" size={size / 2} color="inverse" />
          ) : (
            <ClockText fontSize={size * (count < 100 ? 0.56 : 0.42)}>{count}</ClockText>
          )
        }
      </CircularProgress>
    </View>
  );
}

export function TotalTime({ step, state }: TimerProps) {
  const { t } = useTranslation('session');
  const { totalSec } = useClock(step.part.format, state);
  const { capMs } = state.block;
  const text =
    totalSec === undefined
      ? capMs && t('status.cap', { time: formatDuration(capMs / 1000) })
      : t('status.total', { time: formatDuration(totalSec) });
  return text ? (
    <Text
      testID="total-time"
      variant="label"
      color="inverse"
      maxFontSizeMultiplier={1.2}
      style={tabularFigures}
    >
      {text}
    </Text>
  ) : null;
}
