import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { setStatusBarStyle } from 'expo-status-bar';
import { Platform } from 'react-native';

let activationCount = 0;

function enterImmersiveMode() {
  const tag = `timer-${activationCount++}`;
  const activation = activateKeepAwakeAsync(tag);
  // A browser can refuse the wake lock, and Android rejects while no activity exists. The timer works without it.
  const ignoreError = () => undefined;
  activation.catch(ignoreError);
  setStatusBarStyle('light');
  if (Platform.OS !== 'web') unlockAsync().catch(ignoreError);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    setStatusBarStyle('dark');
    if (Platform.OS !== 'web') lockAsync(OrientationLock.PORTRAIT_UP).catch(ignoreError);
  };
}

/** While the screen is focused: keeps the display awake, allows rotation and uses a light status bar. */
export function useImmersiveScreen(): void {
  useFocusEffect(enterImmersiveMode);
}
