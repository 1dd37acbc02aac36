import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttemptSummary } from '@/components/results/attempt-summary';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import type { Attempt } from '@/lib/results/records';

import { AttemptBreakdown } from './attempt-breakdown';
import { AttemptCard } from './attempt-card';
import { PrescriptionSection } from './prescription-section';

type Props = { attempt: Attempt; attempts: readonly Attempt[]; onSelect: (resultId: string) => void };

/** The details of the selected `attempt`, above all `attempts`, newest first. */
export function AttemptList({ attempt, attempts, onSelect }: Props) {
  const { t } = useTranslation('history');
  const listRef = useRef<FlashListRef<Attempt>>(null);
  const listedAttempts = attempts.length > 1 ? attempts.toReversed() : [];

  function selectAttempt({ result }: Attempt) {
    onSelect(result.id);
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <FlashList
      ref={listRef}
      data={listedAttempts}
      keyExtractor={({ result }) => result.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="lg">
          <AttemptSummary attempt={attempt} attempts={attempts} />
          <AttemptBreakdown attempt={attempt} attempts={attempts} />
          <PrescriptionSection result={attempt.result} />
          {listedAttempts.length > 0 && (
            <Section
              label={t('detail.attempts')}
              trailing={<Tag tone="neutral" label={String(attempts.length)} />}
            />
          )}
        </Column>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <AttemptCard
            attempt={item}
            isSelected={item.result === attempt.result}
            onPress={() => selectAttempt(item)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.sm },
  row: { paddingTop: spacing.sm },
});
