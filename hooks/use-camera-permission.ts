import { useCameraPermissions } from 'expo-camera';
import { useRef } from 'react';

import { useForegroundEffect } from './use-foreground-effect';

/** Asks for the camera once per mount, and reads the permission again on each return from Settings. */
export function useCameraPermission() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const hasRequestedRef = useRef(false);

  useForegroundEffect(async () => {
    const { granted, canAskAgain } = await getPermission();
    if (granted || !canAskAgain || hasRequestedRef.current) return;
    hasRequestedRef.current = true;
    await requestPermission();
  });

  return { status: permission?.status, requestPermission };
}
