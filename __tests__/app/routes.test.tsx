import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';
import { act, fireEvent, getMockContext, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal } from 'react-native';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import { advanceClock, pressButton, renderApp, settleApp } from '@/__tests__/support/render-app';
import { generateSampleBackup, generateSampleHistory } from '@/dev/sample-history';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createFreeTimerSession } from '@/lib/session/free-timer';
import { advanceSession, createSession } from '@/lib/session/session';
import { createShareLink } from '@/lib/sharing/link';
import { createWorkout } from '@/lib/workout/create-workout';
import { WORKOUT_FORMATS } from '@/lib/workout/schema';
import { importBackup } from '@/storage/backup-import';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';
import { sessionDefinition } from '@/storage/definitions/session';
import { workoutDefinition } from '@/storage/definitions/workout';

jest.mock('expo-camera', () => {
  const permission = { status: 'granted', granted: true };
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [permission, undefined, async () => permission],
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///board.jpg' }] }),
}));
jest.mock('@/services/photo-editor', () => ({
  loadPhoto: async (uri) => ({ uri, previewUri: uri, width: 4000, height: 3000 }),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener() {},
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

// With a cold cache, the first render also transforms most of the app.
jest.setTimeout(180_000);

const NOW_MS = Date.now();
const SAMPLE_RESULT_COUNT = 30;
const createSampleWorkout = (draft) =>
  createWorkout(draft, { source: 'text', createdAt: new Date(NOW_MS).toISOString() }, randomUUID);
const WORKOUT = createSampleWorkout({ ...CLASS_DRAFT, unparsedLines: ['20 cosas raras'] });
const [, , METCON] = WORKOUT.parts;
const [RESULT] = generateSampleHistory(SAMPLE_RESULT_COUNT, NOW_MS).results;
const PENDING_RESULT = {
  id: randomUUID(),
  workoutId: WORKOUT.id,
  workoutTitle: WORKOUT.title,
  partId: METCON.id,
  partSnapshot: METCON,
  timeSec: 510,
  finishedAt: WORKOUT.createdAt,
  remindedCount: 0,
};

async function seedDatabase(database) {
  await importBackup(database, generateSampleBackup(SAMPLE_RESULT_COUNT, NOW_MS));
  await database.getCollection(workoutDefinition).save(WORKOUT.id, WORKOUT);
  await database.getCollection(pendingResultDefinition).save(PENDING_RESULT.id, PENDING_RESULT);
}

const renderSession = (session) =>
  renderApp('/session', {
    seedDatabase: (database) => database.getDocument(sessionDefinition).save(session),
  });

/** Each route, with a text that it shows once its data is loaded. */
const ROUTES = [
  { route: '/', text: 'Log result' },
  { route: '/+not-found', text: 'Not found' },
  { route: '/build', text: 'Generate' },
  { route: '/free-timer', text: 'Stopwatch' },
  { route: '/history', text: RESULT.workoutTitle },
  { route: '/history/[id]', id: RESULT.id, text: RESULT.workoutTitle },
  { route: '/library', text: 'Angie' },
  { route: '/meals', text: 'Swap dish' },
  { route: '/movement/[id]', id: 'thruster', text: 'Common faults' },
  { route: '/movements', text: 'Air squat' },
  { route: '/movements/[id]', id: 'pull-up', text: 'Common faults' },
  { route: '/onboarding', isOnboarded: false, text: 'Pizarrón' },
  { route: '/paste', text: 'Read' },
  { route: '/paywall', text: 'MX$699.00' },
  { route: '/plans', text: 'Double unders' },
  { route: '/plans/[id]', id: 'double-unders', text: 'Session 1' },
  { route: '/plans/movement/[id]', id: 'ring-row', text: 'Common faults' },
  { route: '/privacy', text: /^Privacy/ },
  { route: '/result/edit/[id]', id: RESULT.id, text: 'Save result' },
  { route: '/result/new', query: `?workoutId=${WORKOUT.id}&partIndex=0`, text: 'Save result' },
  { route: '/result/pending/[id]', id: PENDING_RESULT.id, text: 'Save result' },
  { route: '/scan', text: 'Scan board' },
  { route: '/settings', text: 'Delete all data' },
  { route: '/settings/profile', text: 'Beginner' },
  { route: '/terms', text: /^Terms/ },
  { route: '/w', query: '#damaged', text: 'This link is damaged.' },
  { route: '/workout/[id]', id: WORKOUT.id, text: '20 cosas raras' },
  { route: '/workout/[id]/details', id: WORKOUT.id, text: 'Done' },
  { route: '/workout/[id]/line', id: WORKOUT.id, query: '?partIndex=0&lineIndex=0', text: 'Back squat' },
  { route: '/workout/[id]/part', id: WORKOUT.id, query: '?partIndex=1', text: 'EMOM' },
  { route: '/workout/new', text: 'Start session' },
];

// React reports duplicate keys and invalid props through console.error.
beforeEach(() => jest.spyOn(console, 'error').mockClear());
afterEach(() => expect(console.error).not.toHaveBeenCalled());

test('every route file is covered', () => {
  const routes = getMockContext('./app')
    .keys()
    .filter((path) => !path.includes('_layout'))
    .map((path) => path.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect(routes.sort()).toEqual([...ROUTES.map(({ route }) => route), '/session'].sort());
});

test.each(ROUTES)('$route renders on a cold start', async ({ route, id, query = '', text, isOnboarded }) => {
  await renderApp(route.replace('[id]', id) + query, { seedDatabase, isOnboarded });
  expect(screen.getAllByText(text)[0]).toBeVisible();
});

test.each([
  { url: '/free-timer', buttonNames: ['Tabata'], text: '0:20' },
  { url: '/history', buttonNames: ['Calendar'], text: '28' },
  { url: '/library', buttonNames: ['Hyrox'], text: /^Sled push/ },
  { url: '/meals', buttonNames: [/^Swap/], text: 'Swap dish', role: 'heading' },
  { url: '/scan', buttonNames: [/gallery/i], text: 'Rotate' },
  { url: '/settings', buttonNames: [/^Training time/], text: '55' },
  { url: '/build', buttonNames: ['Generate'], text: 'Edit manually' },
  { url: `/result/new?workoutId=${WORKOUT.id}&partIndex=0`, buttonNames: ['By sets', /^Date/], text: '27' },
  { url: `/workout/${WORKOUT.id}`, buttonNames: ['Reorder'], text: 'Done' },
  { url: `/workout/${WORKOUT.id}`, buttonNames: ['Add movement'], text: 'Most common' },
  {
    url: `/workout/${WORKOUT.id}`,
    buttonNames: ['Start session', 'Start warm-up', 'Start now'],
    text: 'Pause',
  },
  {
    url: `/workout/${WORKOUT.id}`,
    buttonNames: ['Start session', 'Skip to workout', 'Start now'],
    text: '80%',
  },
])('pressing $buttonNames shows $text', async ({ url, buttonNames, text, role }) => {
  await renderApp(url, { seedDatabase });
  for (const name of buttonNames) await pressButton(name);
  expect(role ? screen.getByRole(role, { name: text }) : screen.getByText(text)).toBeVisible();
});

test.each(WORKOUT_FORMATS)('the %s timer runs and opens Result entry', async (format) => {
  const workout = createSampleWorkout({ title: 'Metcon', parts: [{ ...CLASS_DRAFT.parts[2], format }] });
  await renderSession(
    advanceSession(createSession(workout, DEFAULT_PROFILE_VALUES, randomUUID), Date.now() - 15_000),
  );
  expect(screen.getByRole('timer')).toBeVisible();
  await pressButton('Finish');
  expect(screen.getByText('Save result')).toBeVisible();
});

test('a pasted text becomes a session and a result in History', async () => {
  const workout = createSampleWorkout({ title: 'Metcon', parts: [CLASS_DRAFT.parts[2]] });
  await renderApp('/', { parseClient: { parseWorkout: async () => workout } });
  await pressButton(/^Paste text/);
  fireEvent.changeText(screen.getByLabelText(/coach/), 'Por tiempo: 800 m, 15 thrusters');
  for (const name of ['Read', 'Start session', 'Skip to workout', 'Start now', 'Finish'])
    await pressButton(name);
  fireEvent.changeText(screen.getByLabelText('Time'), '830');
  await pressButton('Save result');
  await pressButton('Done');
  expect(screen).toHavePathname('/history');
  expect(screen.getByText('8:30')).toBeVisible();
});

test('system back asks before it discards an edited form', async () => {
  await renderApp('/settings');
  await pressButton(/^Edit profile/);
  await pressButton('Beginner');
  act(() => router.back());
  await settleApp();
  expect(screen).toHavePathname('/settings/profile');
  await pressButton('Discard');
  expect(screen).toHavePathname('/settings');
});

test('a share link opens its workout on the first launch', async () => {
  await renderApp(createShareLink(CLASS_DRAFT, 'https://pizarron.example'), { isOnboarded: false });
  expect(screen.getByText(CLASS_DRAFT.title)).toBeVisible();
});

test('a reminder that launches the app opens Result entry above Home', async () => {
  const notifications = { subscribeToReminderTaps: (onTap) => onTap(PENDING_RESULT.id) };
  await renderApp('/', { seedDatabase, notifications });
  await pressButton('Skip');
  expect(screen).toHavePathname('/');
});

test('the save sheet of a free timer waits for an open sheet to close', async () => {
  const options = { title: 'AMRAP', format: 'amrap', settings: { timeCapSec: 60 } };
  await renderSession(createFreeTimerSession(options, Date.now() - 60_000, randomUUID));
  await pressButton('Sound');
  await advanceClock(10_000);
  await settleApp();
  expect(screen.queryByText('Save what you trained?', { includeHiddenElements: true })).toBeNull();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await settleApp();
  expect(screen.getByText('Save what you trained?')).toBeVisible();
});

test('a form clears the keyboard, and regains its full height afterwards', async () => {
  await renderApp('/settings/profile');
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const emitKeyboardEvents = (name, screenY) =>
    act(async () => {
      for (const phase of ['Will', 'Did'])
        DeviceEventEmitter.emit(`keyboard${phase}${name}`, { endCoordinates: { screenY } });
    });
  // An 800 px window with a 40 px status bar. Android's hide event carries the height below the status bar.
  await act(() => frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 40, height: 760 } } }));
  await emitKeyboardEvents('Show', 500);
  expect(frame).toHaveStyle({ paddingBottom: 300 });
  await emitKeyboardEvents('Hide', 760);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});
