import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { selectSpanishVoice } from '@/lib/timer/select-voice';

const VOICE_QUERY_TIMEOUT_MS = 2000;

/** Speaks with the device's Spanish voice. It is silent until `loadVoice` finds one. */
export function createCueSpeech() {
  let voice: ReturnType<typeof selectSpanishVoice>;
  let pendingQuery: Promise<void> | undefined;

  async function queryVoice() {
    voice = selectSpanishVoice(await getAvailableVoicesAsync().catch(() => []));
    pendingQuery = undefined;
  }

  return {
    /** The query never settles without a speech engine, hence the timeout. A later answer still applies. */
    async loadVoice(): Promise<void> {
      pendingQuery ??= queryVoice();
      await Promise.race([
        pendingQuery,
        new Promise((resolve) => setTimeout(resolve, VOICE_QUERY_TIMEOUT_MS)),
      ]);
    },
    hasVoice: () => voice !== undefined,
    speakText(text: string, volume: number, isUrgent = false): void {
      if (!voice) return;
      if (isUrgent) void stop();
      // Android builds an invalid locale from a language tag that has a region.
      const language = Platform.OS === 'android' ? 'es' : voice.language;
      speak(text, { language, voice: voice.identifier, volume });
    },
  };
}
