import { useTranslation } from 'react-i18next';

import { goHome } from '@/services/navigation';

import { Button } from './button';
import { EmptyMessage } from './empty-message';
import { Screen } from './screen';

/** Shown for an unknown route or id. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <EmptyMessage icon="search-off" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('goHome')} variant="secondary" onPress={goHome} />
      </EmptyMessage>
    </Screen>
  );
}
