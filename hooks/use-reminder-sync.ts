import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemindedCount, planReminders } from '@/lib/reminders/plan-reminders';
import { subscribeToForeground } from '@/services/app-state';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';
import { createTaskQueue } from '@/storage/task-queue';

import { useServices } from './use-services';
import { useSettings } from './use-settings';
import { useCollection } from './use-storage';

/** Derives the scheduled notifications from the pending results, and opens Result entry on a tap. Never prompts. */
export function useReminderSync(): void {
  const { t } = useTranslation('session');
  const { notifications } = useServices();
  const { settings } = useSettings();
  const { collection, records, isLoaded } = useCollection(pendingResultDefinition);
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(
    () =>
      notifications.subscribeToReminderTaps((id) =>
        router.navigate({ pathname: '/result/pending/[id]', params: { id } }),
      ),
    [notifications],
  );

  // Depends on all of `settings`, because the toggle that obtains the permission can store an unchanged value.
  useEffect(() => {
    if (!isLoaded) return;
    const { areRemindersEnabled } = settings;

    async function syncReminders() {
      await notifications.cancelAllReminders();
      if (records.size === 0 || !areRemindersEnabled || !(await notifications.hasPermission())) return;
      const nowMs = Date.now();
      for (const { pendingResult, atMs } of planReminders(records.values(), nowMs)) {
        const body = t('reminder.body', { title: pendingResult.workoutTitle });
        const reminder = { pendingResultId: pendingResult.id, atMs, title: t('reminder.title'), body };
        await notifications.scheduleReminder(reminder, t('reminder.channel'));
      }
      for (const pendingResult of records.values()) {
        const remindedCount = getRemindedCount(pendingResult, nowMs);
        if (remindedCount !== pendingResult.remindedCount)
          await collection.update(pendingResult.id, (current) => current && { ...current, remindedCount });
      }
    }

    // The next change or foreground repeats a failed sync, and the Home banner does not depend on it.
    const requestSync = () =>
      void enqueueTask(syncReminders).catch((error) => console.warn('Reminder sync failed:', error));
    requestSync();
    return subscribeToForeground(requestSync);
  }, [isLoaded, records, settings, collection, notifications, enqueueTask, t]);
}
