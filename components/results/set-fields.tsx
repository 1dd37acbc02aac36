import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldRow } from '@/components/ui/field-row';
import { TextField } from '@/components/ui/fields';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { LoadUnit } from '@/lib/units/load';

import type { ResultFormControl } from './time-field';

type Props = { control: ResultFormControl; unit: LoadUnit; limits: { reps: number; load: number } };

export function SetFields({ control, unit, limits }: Props) {
  const { t } = useTranslation('results');
  const { fields, append, remove } = useFieldArray({ control, name: 'sets' });
  const lastSet = useWatch({ control, name: 'sets' }).at(-1);
  return (
    <Column gap="md">
      {fields.map(({ id }, index) => (
        <FieldRow key={id}>
          <TextField
            isFlexible
            selectTextOnFocus
            control={control}
            name={`sets.${index}.load`}
            inputMode="decimal"
            label={t('sets.load', { number: index + 1, unit })}
            errorValues={{ max: limits.load, unit }}
          />
          <TextField
            isFlexible
            selectTextOnFocus
            control={control}
            name={`sets.${index}.reps`}
            inputMode="numeric"
            label={t('sets.reps', { number: index + 1 })}
            errorValues={{ max: limits.reps }}
          />
          <IconButton
            icon="close"
            label={t('sets.remove', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.removeButton}
          />
        </FieldRow>
      ))}
      <Text variant="caption" color="muted">
        {t('sets.hint')}
      </Text>
      <Button
        variant="secondary"
        icon="add"
        label={t('sets.add')}
        onPress={() => append({ reps: '', load: '', ...lastSet }, { shouldFocus: false })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginTop: spacing.xl - spacing.xxs },
});
