import { Stack } from 'expo-router';

import { colors } from '@/constants/theme';

/** A native stack without navigator headers: `Screen` renders the header inside its phone-width column. */
export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.screen } }} />;
}
