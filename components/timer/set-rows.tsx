import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Input, type InputProps } from '@/components/ui/input';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { getSetFormInput } from '@/lib/timer/set-form';
import type { StrengthSet } from '@/lib/timer/strength-sets';
import type { SetValues } from '@/lib/timer/types';
import type { LoadUnit } from '@/lib/units/load';

export type SetForm = {
  control: Control<ReturnType<typeof getSetFormInput>, unknown, SetValues>;
  unit: LoadUnit;
  onCompleteSet: () => void;
};

function SetNumber({ set: { number, line } }: { set: StrengthSet }) {
  return (
    <View style={styles.narrowColumn}>
      <Text variant="label">{number}</Text>
      {line?.loadPercent ? <Text variant="tag" color="accent">{`${line.loadPercent}%`}</Text> : null}
    </View>
  );
}

function SetInput({
  control,
  name,
  ...props
}: Pick<SetForm, 'control'> & InputProps & { name: 'load' | 'reps' }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      selectTextOnFocus
      value={field.value}
      onChangeText={field.onChange}
      isInvalid={fieldState.invalid}
      style={styles.input}
      {...props}
    />
  );
}

export function ActiveSetRow({ set, control, unit, onCompleteSet }: SetForm & { set: StrengthSet }) {
  const { t } = useTranslation('session');
  return (
    <Row testID="set-row" style={styles.row}>
      <SetNumber set={set} />
      <SetInput control={control} name="load" label={t('sets.load', { unit })} inputMode="decimal" />
      <SetInput control={control} name="reps" label={t('sets.reps')} inputMode="numeric" />
      <IconButton
        icon="radio-button-unchecked"
        iconSize={32}
        color="accent"
        label={t('sets.complete', { number: set.number })}
        onPress={onCompleteSet}
      />
    </Row>
  );
}

export function InactiveSetRow({ set, unit }: { set: StrengthSet; unit: LoadUnit }) {
  const { t } = useTranslation('session');
  const { load, reps } = getSetFormInput(set, unit);
  const isCompleted = set.status === 'completed';
  return (
    <Row testID="set-row" style={styles.row}>
      <SetNumber set={set} />
      {[load, reps].map((value, index) => (
        <Text key={index} variant="label" color="secondary" align="center" style={styles.cell}>
          {value || '–'}
        </Text>
      ))}
      <View
        accessible
        role="img"
        aria-label={t(isCompleted ? 'sets.completed' : 'sets.upcoming')}
        style={styles.narrowColumn}
      >
        <Icon
          name={isCompleted ? 'check-circle' : 'radio-button-unchecked'}
          size={32}
          color={isCompleted ? 'accent' : 'inputBorder'}
        />
      </View>
    </Row>
  );
}

export function SetColumnLabels({ unit }: Pick<SetForm, 'unit'>) {
  const { t } = useTranslation('session');
  return (
    <Row style={styles.columnLabels}>
      {[t('status.set'), t('sets.load', { unit }), t('sets.reps')].map((label, index) => (
        <Text
          key={label}
          variant="tag"
          color="muted"
          align="center"
          style={index === 0 ? styles.narrowColumn : styles.wideColumn}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  columnLabels: { paddingRight: sizes.touchTarget + spacing.sm },
  narrowColumn: { minWidth: sizes.touchTarget, alignItems: 'center' },
  wideColumn: { flex: 1 },
  cell: { flex: 1, paddingVertical: spacing.xs, borderRadius: radii.control, backgroundColor: colors.inset },
  // iOS draws the text of a single-line input below its centre when it has a line height.
  input: {
    ...typography.figure,
    lineHeight: undefined,
    flex: 1,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
  },
});
