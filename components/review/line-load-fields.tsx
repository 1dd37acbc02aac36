import { useFieldArray, useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldRow } from '@/components/ui/field-row';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { useProfile } from '@/hooks/use-profile';
import { LOAD_UNITS, type LoadUnit } from '@/lib/units/load';
import type { LineFormInput } from '@/lib/workout/line-form';
import { getMaxLoad } from '@/lib/workout/max-load';
import { WORKOUT_LIMITS, type LineDraft } from '@/lib/workout/schema';

export type LineControl = Control<LineFormInput, unknown, LineDraft>;

type ControlProps = { control: LineControl };
type LoadFieldProps = ControlProps & {
  name: FieldPath<LineFormInput>;
  label: string;
  hint?: string;
  unit: LoadUnit | '%';
};

function LoadField({ label, unit, ...props }: LoadFieldProps) {
  const max = unit === '%' ? WORKOUT_LIMITS.loadPercent : getMaxLoad(unit);
  return (
    <TextField
      {...props}
      isFlexible
      inputMode="decimal"
      label={`${label} (${unit})`}
      errorValues={{ max, unit }}
    />
  );
}

export function SetLoadFields({ control }: ControlProps) {
  const { t } = useTranslation('review');
  const unit = useWatch({ control, name: 'loadUnit' });
  const { fields, append, remove } = useFieldArray({ control, name: 'sets' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const label = t('line.set', { number: index + 1 });
        return (
          <FieldRow key={id}>
            <LoadField {...{ control, label, unit }} name={`sets.${index}.load`} />
            <LoadField {...{ control, label }} unit="%" name={`sets.${index}.loadPercent`} />
            <IconButton
              icon="close"
              label={t('line.removeSet', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          </FieldRow>
        );
      })}
      {fields.length < WORKOUT_LIMITS.rounds && (
        <Button
          variant="secondary"
          icon="add"
          label={t('line.addSet')}
          onPress={() => append({ load: '', loadPercent: '' })}
        />
      )}
    </>
  );
}

export function LineLoadFields({ control }: ControlProps) {
  const { t } = useTranslation('review');
  const ownUnit = useProfile().profile.loadUnit;
  const unit = useWatch({ control, name: 'loadUnit' });
  return (
    <Section label={t('line.load')}>
      <FieldRow>
        <LoadField {...{ control, unit }} name="load" label="Rx" />
        <LoadField {...{ control, unit }} name="alternateLoad" label={t('line.alternateLoad')} />
      </FieldRow>
      <ChoiceField
        control={control}
        name="loadUnit"
        label={t('line.loadUnit')}
        options={LOAD_UNITS.map((value) => ({ value, label: value }))}
      />
      <FieldRow>
        <LoadField
          control={control}
          unit={ownUnit}
          name="ownLoad"
          label={t('line.ownLoadLabel')}
          hint={t('line.ownLoadHint')}
        />
        <LoadField control={control} unit="%" name="loadPercent" label={t('line.loadPercent')} />
      </FieldRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end' },
});
