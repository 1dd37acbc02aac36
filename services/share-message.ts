import { setStringAsync } from 'expo-clipboard';
import { resolveScheme } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { SHARE_ORIGIN } from '@/constants/build-settings';

export function getShareOrigin(): string {
  return Platform.OS === 'web' ? window.location.origin : (SHARE_ORIGIN ?? `${resolveScheme({})}://`);
}

/** Opens the system share sheet, or copies `message` where no sheet can open. */
export async function shareMessage(message: string): Promise<'presented' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'presented';
  } catch (error) {
    // A browser rejects when the user dismisses the sheet, and when the sheet is open already.
    if (/^(AbortError|InvalidStateError)/.test(String(error))) return 'presented';
    return (await setStringAsync(message).catch(() => false)) ? 'copied' : 'failed';
  }
}
