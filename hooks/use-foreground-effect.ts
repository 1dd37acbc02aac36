import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls the latest `callback` on mount and each time that the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  useEffect(() => {
    callbackRef.current();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callbackRef.current();
    });
    return () => subscription.remove();
  }, []);
}
