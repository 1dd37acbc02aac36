import { useContext, useEffect, useRef } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Input, type InputProps } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { RevealViewContext } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, typography } from '@/constants/theme';
import { getMaxLoad } from '@/lib/results/loads';
import { getSetFormInput, type StrengthSet } from '@/lib/timer/strength-sets';
import type { SetValues } from '@/lib/timer/types';
import type { LoadUnit } from '@/lib/units/load';

type SetForm = {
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

function ActiveSetRow({ set, control, unit, onCompleteSet }: SetForm & { set: StrengthSet }) {
  const { t } = useTranslation('session');
  const { errors } = useFormState({ control });
  const errorKey = (errors.load ?? errors.reps)?.message;
  const rowRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  useEffect(() => {
    if (rowRef.current && (set.index > 0 || errorKey)) revealView?.(rowRef.current);
  }, [revealView, set.index, errorKey]);
  return (
    <View ref={rowRef} collapsable={false} testID="set-row">
      <Row>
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
      {errorKey ? (
        <Text role="alert" variant="footnote" color="dangerOnTint">
          {t(errorKey, { max: getMaxLoad(unit), unit, defaultValue: errorKey })}
        </Text>
      ) : null}
    </View>
  );
}

function InactiveSetRow({ set, unit }: { set: StrengthSet; unit: LoadUnit }) {
  const { t } = useTranslation('session');
  const { load, reps } = getSetFormInput(set, unit);
  const isCompleted = set.status === 'completed';
  return (
    <Row testID="set-row">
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

/** The sets of one movement. The active set is editable. */
export function SetCard({ name, sets, ...form }: SetForm & { name: string; sets: StrengthSet[] }) {
  const { t } = useTranslation('session');
  const line = sets[0]?.line;
  return (
    <Card>
      {line && (
        <Row gap="md">
          <MovementThumbnail movementId={line.movementId} size={sizes.touchTarget} />
          <Column isFlexible gap="xxs">
            <Text variant="header">{name}</Text>
            {line.note ? <Text variant="footnote">{line.note}</Text> : null}
          </Column>
        </Row>
      )}
      <Row style={styles.columnLabels}>
        {[t('status.set'), t('sets.load', { unit: form.unit }), t('sets.reps')].map((label, index) => (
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
      {sets.map((set) =>
        set.status === 'active' ? (
          <ActiveSetRow key={set.index} set={set} {...form} />
        ) : (
          <InactiveSetRow key={set.index} set={set} unit={form.unit} />
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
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
