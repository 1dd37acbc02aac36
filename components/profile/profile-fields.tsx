import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '@/components/ui/fields';
import { LOAD_CATEGORY_CHOICES, type ProfileFormInput, type ProfileFormOutput } from '@/lib/profile/form';
import { GOALS, LEVELS, SPORTS } from '@/lib/profile/schema';
import { LOAD_UNITS } from '@/lib/units/load';

export function ProfileFields({
  control,
}: {
  control: Control<ProfileFormInput, unknown, ProfileFormOutput>;
}) {
  const { t } = useTranslation('profile');
  return (
    <>
      <ChoiceField
        control={control}
        name="sport"
        label={t('sport.label')}
        options={SPORTS.map((value) => ({ value, label: t(`sport.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="level"
        label={t('level.label')}
        options={LEVELS.map((value) => ({ value, label: t(`level.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="goal"
        appearance="chips"
        columnCount={2}
        label={t('goal.label')}
        options={GOALS.map((value) => ({ value, label: t(`goal.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="loadCategory"
        label={t('loadCategory.label')}
        options={LOAD_CATEGORY_CHOICES.map((value) => ({ value, label: t(`loadCategory.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="loadUnit"
        label={t('loadUnit.label')}
        options={LOAD_UNITS.map((value) => ({ value, label: value }))}
      />
      <TextField
        control={control}
        name="bodyWeightKg"
        inputMode="decimal"
        label={t('bodyWeight.label')}
        hint={t('bodyWeight.hint')}
      />
    </>
  );
}
