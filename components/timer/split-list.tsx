import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing, tabularFigures } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useCollection } from '@/hooks/use-storage';
import { formatScoreChange } from '@/lib/results/format-score';
import { findBestResult } from '@/lib/results/records';
import { getSplitSec, listRoundSplits } from '@/lib/timer/result-values';
import { formatDuration } from '@/lib/units/duration';
import { formatLine } from '@/lib/workout/format-line';
import { resultDefinition } from '@/storage/definitions/result';

import type { TimerProps } from './timer-props';

const MAX_VISIBLE_SPLIT_COUNT = 100;

type Split = { name: string; durationSec: number; difference?: string };

/** Lists the latest split first. */
function SplitList({ title, splits }: { title?: string; splits: Split[] }) {
  if (splits.length === 0) return null;
  const rows = splits.map(({ name, durationSec, difference }, index) => (
    <Row key={index} testID="split" gap="md">
      <Text variant="label" color="inverse" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="figure" color="inverse">
        {formatDuration(durationSec)}
      </Text>
      {difference ? (
        <Text variant="header" color="inverse" style={tabularFigures}>
          {difference}
        </Text>
      ) : null}
    </Row>
  ));
  return (
    <Column gap="xs" style={styles.list}>
      {title ? (
        <Text variant="sectionLabel" color="inverse">
          {title}
        </Text>
      ) : null}
      {rows.slice(-MAX_VISIBLE_SPLIT_COUNT).reverse()}
    </Column>
  );
}

export function RoundSplits({ step, state }: TimerProps) {
  const { t } = useTranslation('session');
  const unit = t(step.part.format === 'free' ? 'status.lap' : 'status.round');
  return (
    <SplitList
      splits={listRoundSplits(state).map((durationSec, index) => ({
        name: `${unit} ${index + 1}`,
        durationSec,
      }))}
    />
  );
}

/** Compares each split, and their sum, with the athlete's best attempt, in which 0 means not recorded. */
export function HyroxSplits({ step, state }: TimerProps) {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const { records } = useCollection(resultDefinition);
  const bestSplits = findBestResult(records.values(), step.title, step.part)?.hyroxSplits ?? [];
  const formatDifference = (durationSec: number, bestSec: number) =>
    formatScoreChange(
      { type: 'time', value: durationSec },
      { type: 'time', value: bestSec },
      { language, loadUnit: 'kg' },
    );

  const splits = state.completedSegments.map((completed, index) => {
    const durationSec = getSplitSec(state, completed);
    const bestSec = bestSplits[index];
    return {
      name: `${index + 1}. ${completed.segment.lines.map((line) => formatLine(line, language)).join()}`,
      durationSec,
      difference: bestSec ? formatDifference(durationSec, bestSec) : undefined,
    };
  });
  const totalDifferenceSec = splits.reduce(
    (total, { durationSec }, index) => total + durationSec - (bestSplits[index] ?? 0),
    0,
  );
  const title = t('splits.comparison', { difference: formatDifference(totalDifferenceSec, 0) });
  return (
    <SplitList title={splits.every(({ difference }) => difference) ? title : undefined} splits={splits} />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.phaseControl,
  },
  name: { flex: 1 },
});
