import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LabeledField, TextField } from '@/components/ui/fields';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import type { DurationInput } from '@/lib/workout/form-fields';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isFlexible?: boolean;
};

export function CountField<Values extends FieldValues, Output>({
  max,
  ...props
}: FieldProps<Values, Output> & { max: number }) {
  return <TextField {...props} inputMode="numeric" errorValues={{ max }} />;
}

export function RepSchemeField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('review');
  return (
    <TextField
      {...props}
      hint={t('fields.repSchemeHint')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}

export function NoteField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation('review');
  return (
    <TextField
      {...props}
      multiline
      label={t('fields.note')}
      errorValues={{ max: WORKOUT_LIMITS.noteLength }}
    />
  );
}

export function DurationField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>) {
  const { t } = useTranslation('review');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const duration: DurationInput = value;
  return (
    <LabeledField
      {...props}
      errorKey={fieldState.error?.message}
      errorValues={{ max: WORKOUT_LIMITS.durationSec / 60 }}
    >
      <Row gap="lg">
        {(['minutes', 'seconds'] as const).map((unit) => (
          <Row key={unit} isFlexible>
            <Input
              ref={unit === 'minutes' ? ref : undefined}
              inputMode="numeric"
              label={t(`fields.${unit}`, { label: props.label })}
              value={duration[unit]}
              isInvalid={fieldState.invalid}
              onChangeText={(text) => onChange({ ...duration, [unit]: text })}
              onBlur={onBlur}
              style={styles.flexible}
            />
            <Text color="secondary">{unit === 'minutes' ? 'min' : 's'}</Text>
          </Row>
        ))}
      </Row>
    </LabeledField>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <Row style={styles.checkbox}>
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          size={24}
          color={value ? 'accent' : 'muted'}
        />
        <Text style={styles.flexible}>{label}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  checkbox: { minHeight: sizes.touchTarget },
});
