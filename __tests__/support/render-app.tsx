import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesProvider } from '@/components/root/services-provider';
import { createFakeBilling } from '@/dev/fake-billing';
import { createMemoryStorage } from '@/dev/memory-storage';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createParseClient } from '@/services/parse-client';
import { createDatabase } from '@/storage/database';
import { profileDefinition } from '@/storage/definitions/profile';

/** Longer than the double-tap guards. */
const SETTLE_DURATION_MS = 800;
const PROFILE = {
  ...DEFAULT_PROFILE_VALUES,
  id: 'profile',
  createdAt: '2027-01-01T00:00:00.000Z',
  language: 'en',
};

/** A string outside `<Text>` is an error on a phone, but not in the test renderer or in a browser. */
function listStringsOutsideText({ type, children }) {
  if (type === 'Text') return [];
  return (children ?? []).flatMap((child) =>
    typeof child === 'string' ? child : listStringsOutsideText(child),
  );
}

export const advanceClock = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Effects run only when an `act` ends, so the time passes in several steps. */
export async function settleApp() {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) await advanceClock(SETTLE_DURATION_MS / 4);
  expect(listStringsOutsideText({ children: [screen.toJSON() ?? []].flat() })).toEqual([]);
}

/** Mounts the real routes at `initialUrl`, in English. `seedDatabase` stores records before the launch. */
export async function renderApp(initialUrl, { seedDatabase, isOnboarded = true, ...overrides } = {}) {
  const keyValueStorage = createMemoryStorage();
  const database = createDatabase(keyValueStorage);
  if (isOnboarded) await database.getDocument(profileDefinition).save(PROFILE);
  await seedDatabase?.(database);
  const services = {
    parseClient: createParseClient(undefined),
    keyValueStorage,
    billing: createFakeBilling(keyValueStorage).billing,
    cueAudio: { prepareAudio: async () => {}, playCue() {}, startBackgroundTicks: () => () => {} },
    ...overrides,
    notifications: {
      isSupported: true,
      hasPermission: async () => false,
      cancelAllReminders: async () => {},
      subscribeToReminderTaps: () => () => {},
      ...overrides.notifications,
    },
  };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await settleApp();
}

export async function pressButton(name) {
  await act(async () => void fireEvent.press(screen.getAllByRole(/button|radio/, { name })[0]));
  await settleApp();
}
