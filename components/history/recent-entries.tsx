import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyMessage } from '@/components/ui/empty-message';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { useDateLabel } from '@/hooks/use-date-label';
import { useHistoryEntries } from '@/hooks/use-history';

import { EntryCard } from './entry-card';

const RECENT_ENTRY_COUNT = 3;

export function RecentEntries() {
  const { t } = useTranslation('history');
  const formatDateLabel = useDateLabel('short');
  const { index, entries, isLoaded } = useHistoryEntries();
  if (!isLoaded) return <LoadingIndicator />;
  if (entries.length === 0) {
    return (
      <Card>
        <EmptyMessage icon="history" title={t('recent.empty')} />
      </Card>
    );
  }
  return (
    <>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <EntryCard key={entry.id} entry={entry} index={index} dateLabel={formatDateLabel(entry.localDate)} />
      ))}
      {entries.length >= RECENT_ENTRY_COUNT && (
        <Button variant="plain" label={t('recent.seeAll')} onPress={() => router.navigate('/history')} />
      )}
    </>
  );
}
