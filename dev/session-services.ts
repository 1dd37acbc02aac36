import type { CueAudio } from '@/services/cue-audio';
import type { Notifications, ReminderNotification } from '@/services/notifications';
import type { Services } from '@/services/services';

import { registerDevCommands } from './commands';

/** Records each cue and still plays it. */
function recordCues(cueAudio: CueAudio): CueAudio {
  const playedCues: { tone: string; text: string; volume: number; atMs: number }[] = [];
  registerDevCommands({ takePlayedCues: () => playedCues.splice(0) });
  return {
    ...cueAudio,
    playCue(cue, settings) {
      playedCues.push({ ...cue, volume: settings.isMuted ? 0 : settings.cueVolume, atMs: Date.now() });
      cueAudio.playCue(cue, settings);
    },
  };
}

/** Replaces notifications in a browser, which cannot schedule them. A permission lasts until the next page load. */
function createFakeNotifications(): Notifications {
  let isGranted = false;
  let permissionRequestCount = 0;
  let reminders: ReminderNotification[] = [];
  let tapListener: ((pendingResultId: string) => void) | undefined;
  registerDevCommands({
    grantNotificationPermission: () => (isGranted = true),
    getPermissionRequestCount: () => permissionRequestCount,
    getScheduledReminders: () => reminders,
    tapFirstReminder: () => reminders[0] && tapListener?.(reminders[0].pendingResultId),
  });
  return {
    isSupported: true,
    hasPermission: async () => isGranted,
    async requestPermission() {
      permissionRequestCount++;
      return (isGranted = true);
    },
    scheduleReminder: async (reminder) => void reminders.push(reminder),
    cancelAllReminders: async () => void (reminders = []),
    subscribeToReminderTaps(onTap) {
      tapListener = onTap;
      return () => (tapListener = undefined);
    },
  };
}

/** Returns the cue audio and notification services of the dev entry point. */
export function createDevSessionServices({ cueAudio, notifications }: Services) {
  return {
    cueAudio: recordCues(cueAudio),
    notifications: notifications.isSupported ? notifications : createFakeNotifications(),
  };
}
