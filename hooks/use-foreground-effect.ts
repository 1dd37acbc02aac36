import { useEffect } from 'react';

import { subscribeToForeground } from '@/services/app-state';

import { useStableCallback } from './use-stable-callback';

/** Calls the latest `callback` on mount and each time that the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const runCallback = useStableCallback(callback);
  useEffect(() => {
    runCallback();
    return subscribeToForeground(runCallback);
  }, [runCallback]);
}
