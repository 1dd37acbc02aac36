import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';

import { MovementBrowser } from './movement-browser';

export function MovementsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.movements')} hasBackButton={false} isScrollable={false}>
      <MovementBrowser
        onSelect={({ id }) => router.navigate({ pathname: '/movements/[id]', params: { id } })}
      />
    </Screen>
  );
}
