import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '@/components/ui/empty-message';
import { Column } from '@/components/ui/layout';
import { SearchInput } from '@/components/ui/search-input';
import { SearchResultList } from '@/components/ui/search-result-list';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useDateLabel } from '@/hooks/use-date-label';
import { useToday } from '@/hooks/use-today';
import { getMonth } from '@/lib/history/calendar';
import { filterEntries, insertDateRows, type HistoryEntry, type HistoryRow } from '@/lib/history/entries';
import type { HistoryIndex } from '@/lib/history/history-index';

import { EntryCard } from './entry-card';
import { MonthGrid } from './month-grid';

/** FlashList lays out every row that it is given, so the list receives one more page at each scroll end. */
const PAGE_SIZE = 50;
const VIEWS = ['list', 'calendar', 'saved'] as const;
const ENTRY_TYPE_BY_VIEW = { list: undefined, calendar: 'result', saved: 'workout' } as const;

export function HistoryBrowser({
  index,
  entries,
}: {
  index: HistoryIndex;
  entries: readonly HistoryEntry[];
}) {
  const { t } = useTranslation('history');
  const formatDateLabel = useDateLabel('weekday');
  const today = useToday();
  const [query, setQuery] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  /** The month or the local date that the calendar lists. */
  const [period = getMonth(today), setPeriod] = useState<string>();
  const [entryLimit, setEntryLimit] = useState(PAGE_SIZE);
  // A new result clears the filters that could hide it.
  const [resultCount, setResultCount] = useState(index.results.length);
  if (index.results.length !== resultCount) setResultCount(index.results.length);
  if (index.results.length > resultCount) {
    setQuery('');
    setPeriod(undefined);
    if (view === 'saved') setView('list');
  }
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query, view, resultCount]);

  const matchingEntries = filterEntries(entries, query, ENTRY_TYPE_BY_VIEW[view]);
  const listedEntries =
    view === 'calendar'
      ? matchingEntries.filter(({ localDate }) => localDate.startsWith(period))
      : matchingEntries;
  const emptyKey = query.trim() && matchingEntries.length === 0 ? 'filtered' : view;

  return (
    <>
      <Column style={styles.controls}>
        <SearchInput label={t('filter')} value={query} onChangeText={setQuery} />
        <SegmentedControl
          label={t('view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      <SearchResultList
        ref={listRef}
        data={insertDateRows(listedEntries.slice(0, entryLimit))}
        onEndReached={() => listedEntries.length > entryLimit && setEntryLimit(entryLimit + PAGE_SIZE)}
        onEndReachedThreshold={3}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          view === 'calendar' ? (
            <MonthGrid
              month={getMonth(period)}
              selectedDate={period}
              trainingDates={new Set(matchingEntries.map((entry) => entry.localDate))}
              onChangeMonth={setPeriod}
              onSelectDate={(localDate) => setPeriod(localDate === period ? getMonth(period) : localDate)}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyMessage
            icon={emptyKey === 'filtered' ? 'search-off' : 'history'}
            title={t(`empty.${emptyKey}.title`)}
            message={t(`empty.${emptyKey}.message`)}
          />
        }
        renderItem={({ item: row }) =>
          row.type === 'date' ? (
            <View style={styles.dateRow}>
              <Section label={formatDateLabel(row.localDate)} />
            </View>
          ) : (
            <View style={styles.entryRow}>
              <EntryCard entry={row} index={index} />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  dateRow: { paddingVertical: spacing.sm },
  entryRow: { paddingBottom: spacing.sm },
});
