import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

type DevCommands = Record<string, () => unknown>;

const registeredCommands: DevCommands = {};

/** Exposes `commands` as `pizarronDev.<name>()` in a browser, and in the developer menu on a phone. */
export function registerDevCommands(commands: DevCommands): void {
  Object.assign(globalThis, { pizarronDev: Object.assign(registeredCommands, commands) });
  if (Platform.OS === 'web') return;
  void registerDevMenuItems(
    Object.entries(registeredCommands).map(([name, callback]) => ({ name, callback })),
  );
}
