import { router } from 'expo-router';

import { deleteCachedBackup } from '@/services/backup-files';

import { useServices } from './use-services';

/** Returns a function that wipes the device and opens Onboarding. It can be repeated after a failure. */
export function useDeleteAllData() {
  const { database, imageFiles, notifications } = useServices();
  return async () => {
    // Records go last: while the profile exists, the user can reach Settings and retry.
    await notifications.cancelAllReminders();
    await imageFiles.deleteAllImages();
    deleteCachedBackup();
    await database.clear();
    if (router.canDismiss()) router.dismissAll();
    router.replace('/onboarding');
  };
}
