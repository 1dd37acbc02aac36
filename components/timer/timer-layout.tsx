import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardAvoider } from '@/components/ui/keyboard-avoider';
import { Column } from '@/components/ui/layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useLanguage } from '@/hooks/use-language';
import { getShortTitle } from '@/lib/results/part-title';

import { SoundButton } from './sound-button';
import { TimerIconButton } from './timer-button';
import { TimerClock } from './timer-clock';
import { TimerControls } from './timer-controls';
import { TimerLines, TimerLineSummary } from './timer-lines';
import type { TimerProps } from './timer-props';
import { TimerStatus } from './timer-status';

const PHASE_COLORS = { ready: colors.phaseReady, work: colors.phaseWork, rest: colors.phaseRest };
/** Sizes as fractions of the window width. */
const CLOCK_WIDTH_RATIOS = { portrait: 0.91, landscape: 0.81 };
/** Sizes as fractions of the shorter window side. */
const RING_RATIO = 0.18;
const COMPACT_RING_RATIO = 0.13;
const SUMMARY_FONT_RATIO = 0.064;
/** The smaller of the two products is the font size of a movement. */
const LINE_FONT_RATIOS = { width: 0.095, height: 0.047 };
/** Above this aspect ratio the clock leaves no room for a list. */
const COMPACT_ASPECT_RATIO = 1.5;
/** From this height, a compact window has room for the sets and the Close button. */
const LARGE_WINDOW_HEIGHT = 600;
/** Above this ratio of height to width, a single movement has room for a large drawing. */
const TALL_ASPECT_RATIO = 2;
/** The fraction of the height beyond a square that is left above the clock of a part without movements. */
const BARE_CLOCK_OFFSET_RATIO = 0.22;

type Props = TimerProps & {
  onClose: () => void;
  onCompleteSet?: () => void;
  /** False when `children` already show the movements. */
  hasLines?: boolean;
  children?: ReactNode;
};

export function TimerLayout({ onClose, onCompleteSet, hasLines = true, children, ...timerProps }: Props) {
  const { t } = useTranslation(['session', 'common']);
  const { step, state } = timerProps;
  const { width, height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFocused = useIsFocused();
  const language = useLanguage();
  const isLandscape = width > height;
  const isCompact = width > height * COMPACT_ASPECT_RATIO;
  const shortSide = Math.min(width, height);
  const backgroundColor = state.status === 'running' ? PHASE_COLORS[state.segment.phase] : colors.phasePaused;
  const isPhoneLandscape = isCompact && height < LARGE_WINDOW_HEIGHT;
  const compactRingSize = shortSide * COMPACT_RING_RATIO;
  const paddingTop = step.part.lines.length > 0 ? 0 : (height - shortSide) * BARE_CLOCK_OFFSET_RATIO;
  const clock = (
    <TimerClock {...timerProps} width={width * CLOCK_WIDTH_RATIOS[isLandscape ? 'landscape' : 'portrait']} />
  );

  return (
    <SafeAreaView testID="timer-screen" style={[styles.flexible, { backgroundColor }]}>
      {isFocused && <StatusBar style="light" hidden={isCompact} />}
      <KeyboardAvoider style={styles.flexible}>
        <View style={[styles.header, isCompact && { minHeight: compactRingSize + spacing.lg }]}>
          <TimerIconButton
            icon="expand-more"
            label={t('controls.minimize')}
            onPress={() => router.dismissTo('/')}
          />
          {isCompact ? (
            <>
              <TimerStatus {...timerProps} isCompact ringSize={compactRingSize} />
              <TimerLineSummary {...timerProps} fontSize={shortSide * SUMMARY_FONT_RATIO} />
            </>
          ) : (
            <Text
              role="heading"
              variant="cardTitle"
              color="inverse"
              numberOfLines={2}
              style={styles.flexible}
            >
              {step.isWarmup ? t('warmup.title') : getShortTitle(step.title, step.part, language)}
            </Text>
          )}
          <SoundButton />
          {!isPhoneLandscape && <TimerIconButton icon="close" label={t('common:close')} onPress={onClose} />}
        </View>
        {isPhoneLandscape || (isCompact && hasLines) ? (
          <View style={styles.centered}>{clock}</View>
        ) : (
          <>
            {!isKeyboardVisible && (
              <Column gap="md" style={[styles.readout, { paddingTop }]}>
                {!isCompact && (
                  <View style={styles.status}>
                    <TimerStatus {...timerProps} ringSize={shortSide * RING_RATIO} />
                  </View>
                )}
                {clock}
              </Column>
            )}
            <ScreenScrollView>
              <Column gap="md" style={styles.content}>
                {hasLines && (
                  <TimerLines
                    {...timerProps}
                    fontSize={Math.min(width * LINE_FONT_RATIOS.width, height * LINE_FONT_RATIOS.height)}
                    isTall={height > width * TALL_ASPECT_RATIO}
                  />
                )}
                {children}
                {step.part.note ? <Text color="inverse">{step.part.note}</Text> : null}
              </Column>
            </ScreenScrollView>
          </>
        )}
        <TimerControls {...timerProps} isSingleRow={isLandscape} onCompleteSet={onCompleteSet} />
      </KeyboardAvoider>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center' },
  centered: { flex: 1, justifyContent: 'center' },
  readout: { paddingBottom: spacing.sm },
  // The controls have their own top padding.
  content: { flexGrow: 1, marginBottom: -spacing.lg },
  status: { paddingHorizontal: spacing.lg },
});
