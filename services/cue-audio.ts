import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Settings } from '@/lib/settings/schema';
import type { Cue, CueTone } from '@/lib/timer/cues';

import { subscribeToForeground } from './app-state';
import { createBackgroundTicker, disposePlayer } from './background-ticker';
import { createCueSpeech } from './cue-speech';

export type CueAudio = {
  /** Looks up the voice and preloads the beeps, so that the first cue is on time. */
  prepareAudio(): Promise<void>;
  /** Calls `onTick` about five times a second, also with the screen locked, until the result is called. */
  startBackgroundTicks(title: string, onTick: () => void): () => void;
  playCue(cue: Omit<Cue, 'positionMs'>, settings: Settings): void;
  playSoundTest(settings: Settings): Promise<{ hasSpanishVoice: boolean }>;
};

function createTonePlayers(): Record<CueTone, AudioPlayer> {
  const options = { keepAudioSessionActive: true };
  return {
    count: createAudioPlayer(require('@/assets/sounds/count.wav'), options),
    work: createAudioPlayer(require('@/assets/sounds/work.wav'), options),
    rest: createAudioPlayer(require('@/assets/sounds/rest.wav'), options),
    notice: createAudioPlayer(require('@/assets/sounds/notice.wav'), options),
    finish: createAudioPlayer(require('@/assets/sounds/finish.wav'), options),
  };
}

/** Omitted fields reset to their native defaults, so every call passes all three. */
const applyAudioMode = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });

/** Audio can fail, for example during a phone call. The timer continues without it. */
const reportAudioError = (error: unknown) => console.warn('Cue audio failed:', error);

/** Loads no native module and no sound until a method is called. */
export function createCueAudio(): CueAudio {
  let tonePlayers: Record<CueTone, AudioPlayer> | undefined;
  let audioModeRequest: Promise<void> | undefined;
  const speech = createCueSpeech();
  const ticker = createBackgroundTicker(() => {
    Object.values(tonePlayers ?? {}).forEach(disposePlayer);
    tonePlayers = undefined;
    audioModeRequest = undefined;
  }, reportAudioError);

  /** A sound that starts before the mode is set would pause the athlete's music. */
  const ensureAudioMode = () => (audioModeRequest ??= applyAudioMode().catch(reportAudioError));

  async function prepareAudio() {
    await ensureAudioMode();
    tonePlayers ??= createTonePlayers();
    await speech.loadVoice();
  }

  async function playSounds({ tone, text, isUrgent }: Omit<Cue, 'positionMs'>, settings: Settings) {
    // A browser rejects playback until the first gesture after a page load.
    if (settings.isMuted || (Platform.OS === 'web' && !navigator.userActivation.hasBeenActive)) return;
    await ensureAudioMode();
    if (text && settings.isVoiceEnabled) speech.speakText(text, settings.cueVolume, isUrgent);
    const player = (tonePlayers ??= createTonePlayers())[tone];
    player.volume = settings.cueVolume;
    await player.seekTo(0);
    player.play();
  }

  return {
    prepareAudio: () => prepareAudio().catch(reportAudioError),
    playCue: (cue, settings) => void playSounds(cue, settings).catch(reportAudioError),
    async playSoundTest(settings) {
      await prepareAudio();
      await playSounds({ tone: 'work', text: '3, 2, 1, ya', isUrgent: true }, settings);
      return { hasSpanishVoice: speech.hasVoice() };
    },
    startBackgroundTicks(title, onTick) {
      if (Platform.OS === 'web') return () => {};
      let isActive = true;
      const startTicker = () =>
        ensureAudioMode()
          .then(() => isActive && ticker.start(title, onTick))
          .catch(reportAudioError);
      void startTicker();
      const unsubscribe = subscribeToForeground(startTicker);
      return () => {
        isActive = false;
        unsubscribe();
        ticker.stop();
      };
    },
  };
}
