import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform } from 'react-native';

let activationCount = 0;

function enterImmersiveMode() {
  const tag = `timer-${activationCount++}`;
  const activation = activateKeepAwakeAsync(tag);
  // A browser can refuse the wake lock, and Android rejects while no activity exists. The timer works without it.
  const ignoreError = () => undefined;
  activation.catch(ignoreError);
  if (Platform.OS !== 'web') unlockAsync().catch(ignoreError);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    if (Platform.OS !== 'web') lockAsync(OrientationLock.PORTRAIT_UP).catch(ignoreError);
  };
}

/** While the screen is focused: keeps the display awake and allows rotation. */
export function useImmersiveScreen(): void {
  useFocusEffect(enterImmersiveMode);
}
