import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ScreenStack } from '@/components/root/screen-stack';
import { SessionEffects } from '@/components/session/session-effects';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppStartup } from '@/hooks/use-app-startup';

export { RootErrorBoundary as ErrorBoundary } from '@/components/root/root-error-boundary';

void preventAutoHideAsync();

export default function RootLayout() {
  const isReady = useAppStartup();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      <ScreenStack />
      <SessionEffects />
      <ConfirmationDialog />
      <ToastHost />
    </>
  );
}
