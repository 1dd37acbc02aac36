import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { Text } from '@/components/ui/text';
import { colors, tabularFigures } from '@/constants/theme';
import { useClock } from '@/hooks/use-timer-state';
import { formatDuration } from '@/lib/units/duration';

import { ClockText, LINE_HEIGHT_EM } from './clock-text';
import type { TimerProps } from './timer-props';

// Only the components of this file re-render on a tick.

/** Metrics of the clock font's tabular figures, in em. */
const DIGIT_WIDTH_EM = 0.498;
const COLON_WIDTH_EM = 0.275;
const TOP_BEARING_EM = 0.26;
const BOTTOM_BEARING_EM = 0.17;

/** Scales the digits to fill `width`. */
export function TimerClock({ step, state, width }: TimerProps & { width: number }) {
  const { text } = useClock(step.part.format, state);
  const colonCount = text.split(':').length - 1;
  const fontSize = width / ((text.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM);
  return (
    <View
      style={[
        styles.clock,
        { marginTop: -fontSize * TOP_BEARING_EM, marginBottom: -fontSize * BOTTOM_BEARING_EM },
      ]}
    >
      <ClockText role="timer" fontSize={fontSize} style={{ height: fontSize * LINE_HEIGHT_EM }}>
        {text}
      </ClockText>
    </View>
  );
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
        {() => <ClockText fontSize={size * ((count ?? 0) < 100 ? 0.56 : 0.42)}>{count}</ClockText>}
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

const styles = StyleSheet.create({
  clock: { alignItems: 'center', pointerEvents: 'none' },
});
