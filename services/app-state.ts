import { AppState } from 'react-native';

/** Calls `listener` each time that the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
