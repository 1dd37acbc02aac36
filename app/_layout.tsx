import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { ScreenStack } from '@/components/root/screen-stack';
import { SessionEffects } from '@/components/session/session-effects';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { ToastHost } from '@/components/ui/toast-host';
import { useAppStartup } from '@/hooks/use-app-startup';
import { useEntitlementRefresh } from '@/hooks/use-billing';

export { RootErrorBoundary as ErrorBoundary } from '@/components/root/root-error-boundary';

void preventAutoHideAsync();
// The app config allows every orientation because the timer unlocks rotation while it is focused.
if (Platform.OS !== 'web') void lockAsync(OrientationLock.PORTRAIT_UP);

export default function RootLayout() {
  const isReady = useAppStartup();
  useEntitlementRefresh();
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
