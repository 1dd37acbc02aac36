import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  IosAuthorizationStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export type ReminderNotification = {
  pendingResultId: string;
  /** Epoch time; must be in the future. */
  atMs: number;
  title: string;
  body: string;
};

export type Notifications = {
  isSupported: boolean;
  /** Never shows a dialog. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** `channelName` is shown in Android's notification settings. */
  scheduleReminder(reminder: ReminderNotification, channelName: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToReminderTaps(onTap: (pendingResultId: string) => void): () => void;
};

const isGranted = ({ granted, ios }: NotificationPermissionsStatus) =>
  granted || ios?.status === IosAuthorizationStatus.PROVISIONAL;

/** No notification handler is set, so a reminder never appears over the open app. */
export function createNotifications(): Notifications {
  const isSupported = Platform.OS !== 'web';
  return {
    isSupported,
    hasPermission: async () => isSupported && isGranted(await getPermissionsAsync()),
    requestPermission: async () => isSupported && isGranted(await requestPermissionsAsync()),
    cancelAllReminders: async () => (isSupported ? cancelAllScheduledNotificationsAsync() : undefined),
    async scheduleReminder({ pendingResultId, atMs, title, body }, channelName) {
      if (Platform.OS === 'android')
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: AndroidImportance.DEFAULT,
        });
      await scheduleNotificationAsync({
        content: { title, body, data: { pendingResultId } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: atMs, channelId: CHANNEL_ID },
      });
    },
    subscribeToReminderTaps(onTap) {
      if (!isSupported) return () => {};
      function handleResponse(response: NotificationResponse | null) {
        const pendingResultId = response?.notification.request.content.data?.pendingResultId;
        if (typeof pendingResultId !== 'string') return;
        clearLastNotificationResponse();
        onTap(pendingResultId);
      }
      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
