import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListFocusBoundary } from '@/components/ui/list-focus-boundary';
import { Screen } from '@/components/ui/screen';

import { MovementBrowser } from './movement-browser';

export function MovementsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.movements')} hasBackButton={false} isScrollable={false}>
      <ListFocusBoundary>
        <MovementBrowser
          onSelect={({ id }) => router.navigate({ pathname: '/movements/[id]', params: { id } })}
        />
      </ListFocusBoundary>
    </Screen>
  );
}
