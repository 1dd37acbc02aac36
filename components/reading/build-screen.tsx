import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useReading } from '@/hooks/use-reading';
import { useDocument } from '@/hooks/use-storage';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { DEFAULT_BUILD_INPUT, toggleEquipment } from '@/lib/reading/build-input';
import {
  BUILD_MINUTES_RANGE,
  buildInputSchema,
  EQUIPMENT_CHOICES,
  type BuildInput,
} from '@/lib/reading/parse-request';
import { buildInputDefinition } from '@/storage/definitions/build-input';

import { ReadingFooter } from './reading-footer';

const MINUTE_PRESETS = [15, 30, 45, 60, 90].map((value) => ({ value, label: String(value) }));

export function BuildScreen() {
  const { t } = useTranslation('reading');
  const { document, value, isLoaded } = useDocument(buildInputDefinition);
  if (!isLoaded) return <LoadingScreen title={t('build.title')} />;
  return <BuildForm defaultValues={value ?? DEFAULT_BUILD_INPUT} saveInput={document.save} />;
}

type FormProps = { defaultValues: BuildInput; saveInput: (input: BuildInput) => Promise<void> };

function BuildForm({ defaultValues, saveInput }: FormProps) {
  const { t } = useTranslation(['reading', 'profile', 'movements']);
  const { sport, level, goal } = useProfile().profile;
  const { control, handleSubmit } = useForm({ resolver: zodResolver(buildInputSchema), defaultValues });
  const reading = useReading();
  // A changed choice cancels the request in progress, whose workout would not match it.
  const rules = { onChange: reading.resetReading };
  const minutesField = useController({ control, name: 'minutes', rules }).field;
  const equipmentField = useController({ control, name: 'equipment', rules }).field;
  const { runWrite } = useStorageWrite();

  async function generateWorkout(input: BuildInput) {
    if (await runWrite(() => saveInput(input)))
      reading.startReading(async () => ({ kind: 'build', ...input }));
  }

  return (
    <Screen
      title={t('build.title')}
      footer={
        <ReadingFooter
          kind="build"
          reading={reading}
          onSubmit={handleSubmit(generateWorkout)}
          onEditManually={handleSubmit((input) =>
            reading.editManually(async () => ({ kind: 'build', ...input })),
          )}
        />
      }
    >
      <Section
        label={t('build.minutes')}
        trailing={
          <Text variant="caption" color="muted">
            {t('build.includesWarmup')}
          </Text>
        }
      >
        <Stepper
          {...BUILD_MINUTES_RANGE}
          label={t('build.minutes')}
          value={minutesField.value}
          formatValue={(minutes) => `${minutes} min`}
          onChange={minutesField.onChange}
        />
        <SegmentedControl
          label={t('build.minutePresets')}
          options={MINUTE_PRESETS}
          value={minutesField.value}
          onChange={minutesField.onChange}
        />
      </Section>
      <Section label={t('build.equipment')}>
        <Row isWrapping role="group" aria-label={t('build.equipment')} style={styles.chips}>
          {EQUIPMENT_CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="checkbox"
              label={t(`movements:equipment.${choice}`)}
              isSelected={equipmentField.value.includes(choice)}
              onPress={() => equipmentField.onChange(toggleEquipment(equipmentField.value, choice))}
            />
          ))}
        </Row>
      </Section>
      <Text variant="footnote" color="secondary">
        {t('build.profile', {
          sport: t(`profile:sport.${sport}`),
          level: t(`profile:level.${level}`),
          goal: t(`profile:goal.${goal}`),
        })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
