import { randomUUID } from 'node:crypto';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';

import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { ServicesProvider } from '@/components/root/services-provider';
import { SessionEffects } from '@/components/session/session-effects';
import { TimerScreen } from '@/components/timer/timer-screen';
import { createMemoryStorage } from '@/dev/memory-storage';
import { useSessionStep } from '@/hooks/use-session';
import { useTimerState } from '@/hooks/use-timer-state';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { advanceSession, createSession } from '@/lib/session/session';

import { createEntries } from '../support/storage-fixture';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { PORTRAIT_UP: 'portrait' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

function StepTimer({ step }) {
  return <TimerScreen step={step} state={useTimerState(step)} />;
}

function CurrentStep() {
  const { step } = useSessionStep();
  return step ? <StepTimer step={step} /> : null;
}

/** Renders `children` five seconds into a 2:00 AMRAP. */
async function renderRunningSession(children) {
  const workout = buildWorkout({ parts: [buildPart({ format: 'amrap', settings: { timeCapSec: 120 } })] });
  const session = advanceSession(
    createSession(workout, DEFAULT_PROFILE_VALUES, randomUUID),
    Date.now() - 15_000,
  );
  const entries = createEntries({ 'session:0': session });
  const stopTicks = jest.fn();
  const cueAudio = {
    prepareAudio: jest.fn(),
    playCue: jest.fn(),
    startBackgroundTicks: jest.fn(() => stopTicks),
  };
  const notifications = {
    subscribeToReminderTaps: jest.fn(),
    cancelAllReminders: jest.fn(),
    hasPermission: jest.fn(),
  };
  render(
    <ServicesProvider services={{ keyValueStorage: createMemoryStorage(entries), cueAudio, notifications }}>
      <SessionEffects />
      {children}
    </ServicesProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(500));
  return { entries, cueAudio, stopTicks };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a tick re-renders only the clocks and the ring', async () => {
  await renderRunningSession(<CurrentStep />);
  const listNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(listNodes().map((node) => node.props));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('01:54')).toBeTruthy();

  // A component that renders gives its children new props objects.
  const renderRoots = listNodes().filter(
    (node) => !previousProps.has(node.props) && previousProps.has(node.parent.props),
  );
  expect(renderRoots.map((node) => node.parent.type.name).sort()).toEqual([
    'RoundRing',
    'TimerClock',
    'TotalTime',
  ]);
});

test('the screen stays awake and can rotate only while the timer is open', async () => {
  await renderRunningSession(<CurrentStep />);
  expect(unlockAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await screen.unmountAsync();
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.calls[0]]);
  expect(lockAsync.mock.calls).toEqual([['portrait']]);
});

test('+1 round gives one haptic', async () => {
  await renderRunningSession(<CurrentStep />);
  await act(async () => fireEvent.press(screen.getByText('+1 ronda')));
  expect(screen.getByText('1 ronda hecha')).toBeTruthy();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a tap made while the previous one is being written is stored too', async () => {
  await renderRunningSession(<CurrentStep />);
  await act(async () => {
    fireEvent.press(screen.getByText('+1 ronda'));
    fireEvent.press(screen.getByText('Pausar'));
  });
  expect(screen.getByText('1 ronda hecha')).toBeTruthy();
  expect(screen.getByText('Reanudar')).toBeTruthy();
});

test('with JS timers suspended, background ticks play the cues and store the pending result', async () => {
  const { entries, cueAudio, stopTicks } = await renderRunningSession();
  const runBackgroundTick = cueAudio.startBackgroundTicks.mock.calls[0][1];
  await act(async () => {
    for (let tickIndex = 0; tickIndex < 600; tickIndex++) {
      jest.setSystemTime(Date.now() + 200);
      runBackgroundTick();
    }
  });
  expect(cueAudio.playCue.mock.calls.map(([cue]) => cue.text).join('|')).toBe(
    'mitad del tiempo, último minuto|10|9|8|7|6|5|4|3|2|1|tiempo',
  );
  expect([...entries.keys()]).toContainEqual(expect.stringContaining('pendingResult'));
  expect(stopTicks).toHaveBeenCalled();
});
