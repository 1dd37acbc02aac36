import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useStorageWrite } from '@/hooks/use-storage-write';

/** The only control in the app that requests the notification permission. */
export function ReminderRows() {
  const { t } = useTranslation('settings', { keyPrefix: 'reminders' });
  const { notifications } = useServices();
  const { settings, updateSettings } = useSettings();
  const { runWrite } = useStorageWrite();
  const [hasPermission, setHasPermission] = useState(false);
  const [wasDenied, setWasDenied] = useState(false);
  useForegroundEffect(() => void notifications.hasPermission().then(setHasPermission));

  const toggleReminders = (areRemindersEnabled: boolean) =>
    runWrite(async () => {
      if (areRemindersEnabled && !hasPermission) {
        const isGranted = await notifications.requestPermission();
        setHasPermission(isGranted);
        setWasDenied(!isGranted);
      }
      await updateSettings({ areRemindersEnabled });
    });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications"
          title={t('label')}
          description={t('description')}
          value={settings.areRemindersEnabled && hasPermission}
          onChange={toggleReminders}
        />
      </RowGroup>
      {wasDenied && !hasPermission && (
        <Notice message={t(notifications.isSupported ? 'denied' : 'unsupported')}>
          {notifications.isSupported && (
            <Button variant="inverse" label={t('openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
    </>
  );
}
