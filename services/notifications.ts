import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export type Notifications = {
  isSupported: boolean;
  /** Never shows a dialog. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  cancelAllReminders(): Promise<void>;
};

export function createNotifications(): Notifications {
  const isSupported = Platform.OS !== 'web';
  return {
    isSupported,
    hasPermission: async () => isSupported && (await getPermissionsAsync()).granted,
    requestPermission: async () => isSupported && (await requestPermissionsAsync()).granted,
    cancelAllReminders: async () => (isSupported ? cancelAllScheduledNotificationsAsync() : undefined),
  };
}
