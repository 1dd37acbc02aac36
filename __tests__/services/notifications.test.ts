import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

test.each([
  [{ granted: true }, true],
  [{ granted: false }, false],
  [{ granted: false, ios: { status: 3 } }, true],
])('permission %j reads as %s without a prompt', async (permission, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await createNotifications().hasPermission()).toBe(expected);
  expect(ExpoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a reminder that launches the app reports its pending result and is then cleared', async () => {
  const notifications = createNotifications();
  await notifications.scheduleReminder(
    { pendingResultId: 'id-1', atMs: 5000, title: 'Title', body: 'Body' },
    'Channel',
  );
  const [request] = ExpoNotifications.scheduleNotificationAsync.mock.calls[0];
  expect(request.trigger).toMatchObject({ type: 'date', date: 5000 });

  ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const onTap = jest.fn();
  notifications.subscribeToReminderTaps(onTap);
  expect(onTap.mock.calls).toEqual([['id-1']]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
