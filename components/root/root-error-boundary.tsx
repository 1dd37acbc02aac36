import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyMessage } from '@/components/ui/empty-message';
import { Screen } from '@/components/ui/screen';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyMessage icon="error-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={retry} />
      </EmptyMessage>
    </Screen>
  );
}
