import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * On web, a covered screen has `display: none`, so a FlashList in it measures every row as 0 px and loses its
 * scroll position. This suspends the effects of `children` until the screen is focused again.
 */
export function ListFocusBoundary({ children }: { children: ReactNode }) {
  const isSuspended = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isSuspended ? 'hidden' : 'visible'}>{children}</Activity>;
}
