import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { createCueAudio } from '@/services/cue-audio';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const methods = 'play pause seekTo remove release addListener removeAllListeners setActiveForLockScreen';
    return { playing: true, ...Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()])) };
  }),
}));

const ROUND_CUE = { tone: 'work', text: 'ronda 4' };

const listPlayers = () => createAudioPlayer.mock.results.map(({ value }) => value);
const listPlayedVolumes = () =>
  listPlayers().flatMap((player) => player.play.mock.calls.map(() => player.volume));

async function playCue(cue, settings) {
  const cueAudio = createCueAudio();
  await Promise.all([cueAudio.prepareAudio(), jest.runAllTimersAsync()]);
  cueAudio.playCue(cue, { ...DEFAULT_SETTINGS, ...settings });
  await jest.runAllTimersAsync();
}

async function startTicks() {
  const cueAudio = createCueAudio();
  const onTick = jest.fn();
  await cueAudio.prepareAudio();
  const stopTicks = cueAudio.startBackgroundTicks('Fran', onTick);
  await jest.runAllTimersAsync();
  const loopPlayer = listPlayers().find((player) => player.loop);
  return { onTick, stopTicks, loopPlayer, emitStatus: loopPlayer.addListener.mock.calls[0][1] };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
  getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'paulina', language: 'es-MX' }]);
});

test('creating the service makes no native call', () => {
  createCueAudio();
  for (const nativeFunction of [createAudioPlayer, setAudioModeAsync, getAvailableVoicesAsync])
    expect(nativeFunction).not.toHaveBeenCalled();
});

test('cues mix with music at its volume and play in silent mode, from the first sound', async () => {
  await playCue(ROUND_CUE);
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }],
  ]);
  expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    createAudioPlayer.mock.invocationCallOrder[0],
  );
});

test.each([
  ['ios', 'es-MX'],
  ['android', 'es'],
])('%s speaks with language %s and an explicit voice, beside a beep', async (platform, language) => {
  Platform.OS = platform;
  await playCue(ROUND_CUE, { cueVolume: 0.4 });
  expect(speak.mock.calls).toEqual([['ronda 4', { language, voice: 'paulina', volume: 0.4 }]]);
  expect(listPlayedVolumes()).toEqual([0.4]);
});

test('only an urgent cue interrupts speech', async () => {
  await playCue(ROUND_CUE);
  expect(stop).not.toHaveBeenCalled();
  await playCue({ tone: 'count', text: '3', isUrgent: true });
  expect(stop).toHaveBeenCalledTimes(1);
});

test.each([
  ['has no Spanish voice', async () => [{ identifier: 'alex', language: 'en-US' }]],
  ['fails', () => Promise.reject(new Error('no engine'))],
  ['never settles', () => new Promise(() => {})],
])('when the voice query %s, a cue only beeps', async (_name, queryVoices) => {
  getAvailableVoicesAsync.mockImplementation(queryVoices);
  await playCue(ROUND_CUE);
  expect(speak).not.toHaveBeenCalled();
  expect(listPlayedVolumes()).toEqual([1]);
});

test.each([
  [{ isVoiceEnabled: false }, [1]],
  [{ isMuted: true }, []],
])('with %o nothing is spoken, and the beep volumes are %j', async (settings, expectedVolumes) => {
  await playCue(ROUND_CUE, settings);
  expect(speak).not.toHaveBeenCalled();
  expect(listPlayedVolumes()).toEqual(expectedVolumes);
});

test.each([
  ['android', [[true, { title: 'Fran' }]]],
  ['ios', []],
])('on %s the lock screen calls are %j', async (platform, expectedCalls) => {
  Platform.OS = platform;
  expect((await startTicks()).loopPlayer.setActiveForLockScreen.mock.calls).toEqual(expectedCalls);
});

test('the silent loop ticks, and restarts after an interruption', async () => {
  const { onTick, loopPlayer, emitStatus } = await startTicks();
  emitStatus({ playing: true });
  emitStatus({ playing: false });
  emitStatus({ playing: false });
  expect(onTick).toHaveBeenCalledTimes(3);
  expect(loopPlayer.play).toHaveBeenCalledTimes(2);
});

test('every player is released once the finish cue has had time to play', async () => {
  const { stopTicks, loopPlayer, emitStatus } = await startTicks();
  stopTicks();
  // iOS reports this status at each loop restart.
  emitStatus({ playing: false });
  expect(loopPlayer.release).not.toHaveBeenCalled();
  jest.advanceTimersByTime(3000);
  emitStatus({ playing: true });
  for (const player of listPlayers()) expect(player.release).toHaveBeenCalledTimes(1);
});

test('a paused loop, which sends no status, is also released', async () => {
  const { stopTicks, loopPlayer } = await startTicks();
  stopTicks();
  jest.runAllTimers();
  expect(loopPlayer.release).toHaveBeenCalledTimes(1);
});
