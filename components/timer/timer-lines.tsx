import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MovementAnimation } from '@/components/drawings/movement-animation';
import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { findMovement } from '@/lib/movements/catalog';
import { formatAthleteLoad, formatGroupedLine, getVisibleLines } from '@/lib/timer/visible-lines';
import { formatLineName } from '@/lib/workout/format-line';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import { ClockText } from './clock-text';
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

type LineProps = { line: LineDraft; part: PartDraft; fontSize: number; drawing?: 'thumbnail' | 'animation' };

function TimerLine({ line, part, fontSize, drawing }: LineProps) {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const load = formatAthleteLoad(line, part, useProfile().profile);
  const id = findMovement(line.movementId)?.id;
  const { note } = line;
  return (
    <Row gap="md">
      {drawing && id ? (
        <Touchable
          aria-label={t('lines.showMovement', { name: formatLineName(line, language) })}
          onPress={() => router.navigate({ pathname: '/movement/[id]', params: { id } })}
        >
          {drawing === 'animation' ? (
            <MovementAnimation movementId={id} size={Math.round(fontSize * ANIMATION_SCALE)} />
          ) : (
            <MovementThumbnail
              movementId={id}
              size={Math.max(sizes.touchTarget, Math.round(fontSize * THUMBNAIL_SCALE))}
            />
          )}
        </Touchable>
      ) : null}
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

/** The movements in progress and the next ones, with this round's reps and the athlete's own load. */
export function TimerLines({ step, state, fontSize }: TimerProps & { fontSize: number }) {
  const { t } = useTranslation('session');
  const { currentLines, nextLines } = getVisibleLines(step.timeline, state);
  const drawing = step.isWarmup ? 'animation' : 'thumbnail';

  function renderLines(lines: readonly LineDraft[], isMain: boolean) {
    const isFullSize = isMain && lines.length <= MAX_FULL_SIZE_LINE_COUNT;
    const scale = !isFullSize
      ? NEXT_LINE_SCALE
      : lines.length === 1 && !step.isWarmup
        ? SINGLE_LINE_SCALE
        : 1;
    return lines.map((line, index) => (
      <TimerLine
        key={index}
        line={line}
        part={step.part}
        fontSize={fontSize * scale}
        drawing={isFullSize ? drawing : undefined}
      />
    ));
  }

  return (
    <>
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
