import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyMessage } from '@/components/ui/empty-message';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useHistoryEntries } from '@/hooks/use-history';

import { HistoryBrowser } from './history-browser';

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common', 'home']);
  const { index, entries, isLoaded } = useHistoryEntries();
  return (
    <Screen title={t('common:tabs.history')} hasBackButton={false} isScrollable={false}>
      {!isLoaded ? (
        <LoadingIndicator />
      ) : entries.length > 0 ? (
        <HistoryBrowser index={index} entries={entries} />
      ) : (
        <EmptyMessage icon="history" title={t('empty.list.title')} message={t('empty.list.message')}>
          <Button
            variant="secondary"
            label={t('home:actions.scan.title')}
            onPress={() => router.navigate('/scan')}
          />
        </EmptyMessage>
      )}
    </Screen>
  );
}
