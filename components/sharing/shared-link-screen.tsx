import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyMessage } from '@/components/ui/empty-message';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useLinkImport } from '@/hooks/use-link-import';
import { goBack } from '@/services/navigation';

/** Imports a share link and replaces itself with Review, leaving the screens below it mounted. */
export function SharedLinkScreen() {
  const { t } = useTranslation(['sharing', 'common']);
  const params = useLocalSearchParams();
  const { outcome, retryImport } = useLinkImport(String(params['#'] ?? params.payload ?? ''));

  if (outcome?.status === 'imported') {
    return <Redirect href={{ pathname: '/workout/[id]', params: { id: outcome.workoutId } }} />;
  }
  return (
    <Screen title={t('title')}>
      {!outcome ? (
        <LoadingIndicator />
      ) : outcome.status === 'failed' ? (
        <EmptyMessage icon="error-outline" title={t(`common:storage.${outcome.cause}`)}>
          <Button label={t('common:retry')} onPress={retryImport} />
        </EmptyMessage>
      ) : (
        <EmptyMessage
          icon="link-off"
          title={t(`${outcome.status}.title`)}
          message={t(`${outcome.status}.message`)}
        >
          <Button variant="secondary" label={t('common:close')} onPress={goBack} />
        </EmptyMessage>
      )}
    </Screen>
  );
}
