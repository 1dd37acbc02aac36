import { speak } from 'expo-speech';

import type { Settings } from '@/lib/settings/schema';

export type CueAudio = { playSoundTest(settings: Settings): Promise<void> };

export function createCueAudio(): CueAudio {
  return {
    playSoundTest: async ({ cueVolume }) => speak('3, 2, 1, ya', { language: 'es', volume: cueVolume }),
  };
}
