// expo-router is imported first, because its testing library would replace the URL listener with a no-op.
import { router } from 'expo-router';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { CLASS_DRAFT } from '@/__tests__/support/class-draft';
import SharedLinkRoute from '@/app/w';
import { ScreenStack } from '@/components/root/screen-stack';
import { ServicesProvider } from '@/components/root/services-provider';
import { createMemoryStorage } from '@/dev/memory-storage';
import { createShareLink } from '@/lib/sharing/link';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

test.each(['https://pizarron.example', 'pizarron://'])(
  'a native link from %s imports once and leaves the session screen mounted',
  async (origin) => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const keyValueStorage = createMemoryStorage();
    const handleUnmount = jest.fn();
    function SessionRoute() {
      useEffect(() => handleUnmount, []);
      return null;
    }
    renderRouter(
      { _layout: ScreenStack, session: SessionRoute, w: SharedLinkRoute, 'workout/[id]/index': () => null },
      {
        initialUrl: '/session',
        wrapper: ({ children }) => (
          <ServicesProvider services={{ keyValueStorage }}>{children}</ServicesProvider>
        ),
      },
    );

    for (let openCount = 0; openCount < 2; openCount++) {
      const [, handleUrl] = addEventListener.mock.lastCall;
      await act(() => handleUrl({ url: createShareLink(CLASS_DRAFT, origin) }));
      await waitFor(() => expect(screen).toHaveSegments(['workout', '[id]']));
      act(() => router.back());
      expect(screen).toHavePathname('/session');
    }
    expect(await keyValueStorage.getAllKeys()).toEqual([expect.stringContaining('pizarron:workout:')]);
    expect(handleUnmount).not.toHaveBeenCalled();
  },
);
