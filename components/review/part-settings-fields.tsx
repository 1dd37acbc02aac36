import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { isInputBlank } from '@/lib/workout/form-fields';
import { SETTING_NAMES, type PartFormInput, type PartFormOutput } from '@/lib/workout/part-form';
import { FORMAT_SETTING_NAMES, getOptionalSettingNames, type SettingName } from '@/lib/workout/part-settings';
import { WORKOUT_LIMITS, type WorkoutFormat } from '@/lib/workout/schema';

import { CheckboxField, CountField, DurationField, RepSchemeField } from './editor-fields';

type Props = { form: UseFormReturn<PartFormInput, unknown, PartFormOutput>; format: WorkoutFormat };

function getLabelKey(name: SettingName, format: WorkoutFormat) {
  if (format === 'amrap' && name === 'timeCapSec') return 'duration';
  if (format === 'emom' && name === 'rounds') return 'intervalCount';
  if (format === 'emom' && name === 'workSec') return 'intervalLength';
  return format === 'strength' && name === 'rounds' ? 'setCount' : name;
}

function SettingField({ form, format, name }: Props & { name: SettingName }) {
  const { t } = useTranslation('review');
  const label = t(`settings.${getLabelKey(name, format)}`);
  const props = { control: form.control, name: `settings.${name}`, label } as const;
  switch (name) {
    case 'repScheme':
      return <RepSchemeField {...props} />;
    case 'repIncrement':
      return <CountField {...props} max={WORKOUT_LIMITS.reps} />;
    case 'rounds':
    case 'repeatCount':
      return <CountField {...props} max={WORKOUT_LIMITS.rounds} />;
    default:
      return <DurationField {...props} />;
  }
}

/** Shows the settings that define `format` or have a value on mount, and the others on request. */
export function PartSettingsFields({ form, format }: Props) {
  const { t } = useTranslation('review');
  const [isExpanded, setIsExpanded] = useState(false);
  const [initialValues] = useState(() => structuredClone(form.getValues()));
  const mainNames = SETTING_NAMES.filter(
    (name) => FORMAT_SETTING_NAMES[format].includes(name) || !isInputBlank(initialValues.settings[name]),
  );
  const otherNames = getOptionalSettingNames(format).filter((name) => !mainNames.includes(name));
  return (
    <>
      {(isExpanded ? [...mainNames, ...otherNames] : mainNames).map((name) => (
        <SettingField key={name} {...{ form, format, name }} />
      ))}
      {(isExpanded || initialValues.isLoadFixed) && (
        <CheckboxField control={form.control} name="isLoadFixed" label={t('settings.isLoadFixed')} />
      )}
      {!isExpanded && (
        <Button
          variant="plain"
          icon="expand-more"
          label={t('moreOptions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
