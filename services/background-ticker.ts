import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

const TICK_INTERVAL_MS = 200;
/** Lets the finish cue end before the audio session is released. */
const RELEASE_DELAY_MS = 3000;
const RESTART_INTERVAL_MS = 1000;

/** `remove` only unregisters a player, and `release` only frees it. */
export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/**
 * Loops a silent track, which keeps the process running while the screen is locked. Its status events come from
 * native code and replace the JS timers that Android suspends. `onRelease` runs when the track is released.
 */
export function createBackgroundTicker(onRelease: () => void, onError: (error: unknown) => void) {
  let player: AudioPlayer | undefined;
  let onTick: (() => void) | undefined;
  let stoppedAtMs = 0;
  let restartedAtMs = 0;

  function releasePlayer() {
    if (!player) return;
    player.removeAllListeners('playbackStatusUpdate');
    if (Platform.OS === 'android') player.setActiveForLockScreen(false);
    disposePlayer(player);
    player = undefined;
    onRelease();
  }

  function releaseIfIdle() {
    if (!onTick && Math.abs(Date.now() - stoppedAtMs) >= RELEASE_DELAY_MS) releasePlayer();
  }

  function handleStatus({ playing }: { playing: boolean }) {
    if (!onTick) return releaseIfIdle();
    const nowMs = Date.now();
    // A phone call or a headphone disconnection pauses every player. On iOS, `play` throws during the call.
    if (!playing && Math.abs(nowMs - restartedAtMs) >= RESTART_INTERVAL_MS) {
      restartedAtMs = nowMs;
      try {
        player?.play();
      } catch (error) {
        onError(error);
      }
    }
    onTick();
  }

  return {
    /** Idempotent. Android permits the foreground service to start only while the app is visible. */
    start(title: string, listener: () => void): void {
      onTick = listener;
      if (!player) {
        player = createAudioPlayer(require('@/assets/sounds/silence.wav'), {
          updateInterval: TICK_INTERVAL_MS,
          keepAudioSessionActive: true,
        });
        player.loop = true;
        player.addListener('playbackStatusUpdate', handleStatus);
        if (Platform.OS === 'android') player.setActiveForLockScreen(true, { title });
      }
      player.play();
    },
    stop(): void {
      onTick = undefined;
      stoppedAtMs = Date.now();
      // A paused player sends no status. `playing` cannot identify one: on iOS it is also false at each loop restart.
      setTimeout(releaseIfIdle, RELEASE_DELAY_MS + TICK_INTERVAL_MS);
    },
  };
}
