import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedClock } from '@/components/timer/clock-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip';
import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { MeasuredArea } from '@/components/ui/measured-area';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useDocument } from '@/hooks/use-storage';
import { useStorageWrite } from '@/hooks/use-storage-write';
import {
  createFreeTimerSession,
  DEFAULT_FREE_TIMER_SETTINGS,
  FIELDS_BY_FORMAT,
  FREE_TIMER_FIELDS,
  FREE_TIMER_FORMATS,
  getFreeTimerDurationSec,
  stepSetting,
  type FreeTimerFormat,
  type FreeTimerSettings,
} from '@/lib/session/free-timer';
import { formatDuration } from '@/lib/units/duration';
import { getFormatName } from '@/lib/workout/format-part';
import { createId } from '@/services/create-id';
import { freeTimerSettingsDefinition } from '@/storage/definitions/free-timer-settings';
import { sessionDefinition } from '@/storage/definitions/session';
import { startSessionIfIdle } from '@/storage/session-writes';

const MIN_CLOCK_HEIGHT = 64;

export function FreeTimerScreen() {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const { database, cueAudio } = useServices();
  const { runWrite } = useStorageWrite();
  const { document, value: storedSettings, isLoaded } = useDocument(freeTimerSettingsDefinition);
  const [format, setFormat] = useState<FreeTimerFormat>('free');
  const [editedSettings, setEditedSettings] = useState<FreeTimerSettings>({});
  const settings = editedSettings[format] ?? storedSettings?.[format] ?? DEFAULT_FREE_TIMER_SETTINGS[format];
  const fields = FIELDS_BY_FORMAT[format];

  // The first cue follows the Start tap at once, so the voice must be known by then.
  useEffect(() => void cueAudio.prepareAudio(), [cueAudio]);

  async function startTimer() {
    const title =
      format === 'free'
        ? t('free.workoutTitle')
        : t('free.formatTitle', { format: getFormatName(format, language) });
    const createRunningSession = () =>
      createFreeTimerSession({ title, format, settings }, Date.now(), createId);
    await document.update((current) => ({ ...current, [format]: settings }));
    if (!(await startSessionIfIdle(database, createRunningSession()))) {
      const sessionDocument = database.getDocument(sessionDefinition);
      const isConfirmed = await requestConfirmation({
        title: t('conflict.title'),
        message: t('conflict.message', { title: (await sessionDocument.load())?.workout.title }),
        confirmLabel: t('conflict.replace'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await sessionDocument.save(createRunningSession());
    }
    router.replace('/session');
  }

  return (
    <Screen
      title={t('free.title')}
      footer={
        <Button
          icon="play-arrow"
          label={t('free.start')}
          disabled={!isLoaded}
          onPress={() => runWrite(startTimer)}
        />
      }
    >
      <ChipGroup
        columnCount={3}
        label={t('free.format')}
        options={FREE_TIMER_FORMATS.map((value) => ({
          value,
          label: value === 'free' ? t('free.stopwatch') : getFormatName(value, language),
        }))}
        value={format}
        onChange={setFormat}
      />
      <Card style={styles.preview}>
        <MeasuredArea style={styles.clockArea}>
          {({ width, height }) => (
            <FittedClock
              text={formatDuration(getFreeTimerDurationSec(format, settings)).padStart('00:00'.length, '0')}
              width={width}
              height={height}
            />
          )}
        </MeasuredArea>
        <Text color="inverse" align="center">
          {t(`free.descriptions.${format}`)}
        </Text>
      </Card>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field) => {
            const { setting, min, max } = FREE_TIMER_FIELDS[field];
            const value = settings[setting] ?? 0;
            const label = t(`free.fields.${field}`);
            const text =
              setting === 'rounds' ? String(value) : value ? formatDuration(value) : t('free.none');
            const changeValue = (nextValue: number) =>
              setEditedSettings({
                ...editedSettings,
                [format]: stepSetting(settings, field, nextValue - value),
              });
            return (
              <ListRow
                key={field}
                title={label}
                trailing={
                  <Stepper {...{ label, value, min, max }} formatValue={() => text} onChange={changeValue} />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, borderColor: colors.phaseReady, backgroundColor: colors.phaseReady },
  clockArea: { minHeight: MIN_CLOCK_HEIGHT },
});
