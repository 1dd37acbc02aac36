import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { MeasuredArea } from '@/components/ui/measured-area';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { findMovement } from '@/lib/movements/catalog';
import { formatAthleteLoad, formatGroupedLine, getVisibleLines } from '@/lib/timer/visible-lines';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import { ClockText } from './clock-text';
import { LineDrawing } from './line-drawing';
import type { TimerProps } from './timer-props';

/** Sizes relative to the font size of a line in progress. */
const SINGLE_LINE_SCALE = 1.25;
const NEXT_LINE_SCALE = 0.8;
const LOAD_SCALE = 0.75;
const LONG_SUMMARY_SCALE = 0.75;
const THUMBNAIL_SCALE = 1.45;
const ANIMATION_SCALE = 4.2;
/** A longer list has smaller text and no thumbnails, so that it fits without scrolling. */
const MAX_FULL_SIZE_LINE_COUNT = 4;
const MAX_TWO_ROW_SUMMARY_LENGTH = 60;

type LineProps = { line: LineDraft; part: PartDraft; fontSize: number; drawing: ReactNode };

function TimerLine({ line, part, fontSize, drawing }: LineProps) {
  const language = useLanguage();
  const load = formatAthleteLoad(line, part, useProfile().profile);
  const { note } = line;
  return (
    <Row gap="md">
      {drawing}
      <View style={styles.flexible}>
        <View style={styles.prescription}>
          <ClockText fontSize={fontSize} numberOfLines={3} style={styles.name}>
            {formatGroupedLine(line, language)}
          </ClockText>
          {load ? <ClockText fontSize={fontSize * LOAD_SCALE}>{load}</ClockText> : null}
        </View>
        {note ? (
          <Text variant="label" color="inverse" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

type LinesProps = TimerProps & {
  fontSize: number;
  /** True when a single movement has room for its drawing above its name. */
  isTall: boolean;
};

/** The movements in progress and the next ones, with this round's reps and the athlete's own load. */
export function TimerLines({ step, state, fontSize, isTall }: LinesProps) {
  const { t } = useTranslation('session');
  const { currentLines, nextLines } = getVisibleLines(step.timeline, state);
  const [firstLine, ...otherLines] = currentLines.length > 0 ? currentLines : nextLines;
  const hasLargeDrawing =
    isTall && firstLine && otherLines.length === 0 && findMovement(firstLine.movementId) !== undefined;

  function renderLines(lines: readonly LineDraft[], isMain: boolean) {
    const isFullSize = isMain && lines.length <= MAX_FULL_SIZE_LINE_COUNT;
    const scale = !isFullSize
      ? NEXT_LINE_SCALE
      : lines.length === 1 && (hasLargeDrawing || !step.isWarmup)
        ? SINGLE_LINE_SCALE
        : 1;
    const drawingScale = step.isWarmup ? ANIMATION_SCALE : THUMBNAIL_SCALE;
    const drawingSize = Math.max(sizes.touchTarget, Math.round(fontSize * scale * drawingScale));
    return lines.map((line, index) => (
      <TimerLine
        key={index}
        line={line}
        part={step.part}
        fontSize={fontSize * scale}
        drawing={
          isFullSize &&
          !hasLargeDrawing && <LineDrawing line={line} size={drawingSize} isAnimated={step.isWarmup} />
        }
      />
    ));
  }

  return (
    <>
      {hasLargeDrawing && (
        <MeasuredArea style={styles.drawingArea}>
          {({ width, height }) => (
            <View style={styles.drawingPanel}>
              <LineDrawing
                line={firstLine}
                size={Math.floor(Math.min(width, height))}
                isAnimated={step.isWarmup}
              />
            </View>
          )}
        </MeasuredArea>
      )}
      {currentLines.length > 0 && (
        <Column testID="current-lines" gap="xs">
          {renderLines(currentLines, true)}
        </Column>
      )}
      {nextLines.length > 0 && (
        <Column testID="next-lines" gap={currentLines.length > 0 ? 'xxs' : 'xs'}>
          <Text variant="sectionLabel" color="inverse">
            {t('lines.next')}
          </Text>
          {renderLines(nextLines, currentLines.length === 0)}
        </Column>
      )}
    </>
  );
}

/** `TimerLines` as running text, for a phone in landscape. */
export function TimerLineSummary({ step, state, fontSize }: TimerProps & { fontSize: number }) {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const { profile } = useProfile();
  const { currentLines, nextLines } = getVisibleLines(step.timeline, state);
  const formatLines = (lines: readonly LineDraft[]) =>
    lines
      .map((line) =>
        `${formatGroupedLine(line, language)} ${formatAthleteLoad(line, step.part, profile)}`.trim(),
      )
      .join(' · ');
  const rows = [
    formatLines(currentLines),
    nextLines.length > 0 && `${t('lines.next')}: ${formatLines(nextLines)}`,
  ];
  const text = rows.filter(Boolean).join('\n');
  const rowCount = text.length > MAX_TWO_ROW_SUMMARY_LENGTH ? 3 : 2;
  return (
    <ClockText
      testID="current-lines"
      fontSize={fontSize * (rowCount > 2 ? LONG_SUMMARY_SCALE : 1)}
      numberOfLines={rowCount}
      style={styles.summary}
    >
      {text}
    </ClockText>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  drawingArea: { minHeight: 96, maxHeight: 320 },
  drawingPanel: { alignItems: 'center', borderRadius: radii.card, backgroundColor: colors.inset },
  prescription: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  summary: { flex: 1, marginLeft: spacing.xl },
});
