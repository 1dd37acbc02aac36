import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { ChipGroup, type Option } from './chip';
import { Input, type InputProps } from './input';
import { Column } from './layout';
import { RevealViewContext } from './screen-scroll-view';
import { SegmentedControl } from './segmented-control';
import { Text } from './text';

type LabeledFieldProps = {
  label: string;
  hint?: string;
  /** A translation key with its namespace, such as `profile:bodyWeight.error`. Form schemas use keys as messages. */
  errorKey?: string;
  /** Interpolation values of the error message. */
  errorValues?: Record<string, string | number>;
  isFlexible?: boolean;
  children: ReactNode;
};

export function LabeledField({
  label,
  hint,
  errorKey,
  errorValues,
  isFlexible,
  children,
}: LabeledFieldProps) {
  const { t } = useTranslation();
  const revealView = useContext(RevealViewContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (errorKey && fieldRef.current) revealView?.(fieldRef.current);
  }, [errorKey, revealView]);
  return (
    <Column ref={fieldRef} collapsable={false} gap="xs" isFlexible={isFlexible}>
      <Text variant="chip">{label}</Text>
      {children}
      {errorKey ? (
        <Text role="alert" variant="footnote" color="danger">
          {t(errorKey, { ...errorValues, defaultValue: errorKey })}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

type ControlledProps<Values extends FieldValues, Output> = Omit<
  LabeledFieldProps,
  'errorKey' | 'children'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorValues,
  isFlexible,
  ...inputProps
}: ControlledProps<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledField {...{ label, hint, errorValues, isFlexible }} errorKey={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </LabeledField>
  );
}

type ChoiceFieldProps = {
  options: readonly Option<string | number | boolean>[];
  appearance?: 'segments' | 'chips';
  /** Applies to chips. */
  columnCount?: number;
};

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  appearance = 'segments',
  columnCount,
  ...fieldProps
}: ControlledProps<Values, Output> & ChoiceFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const Choice = appearance === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <LabeledField {...fieldProps} errorKey={fieldState.error?.message}>
      <Choice
        label={fieldProps.label}
        {...{ options, columnCount }}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledField>
  );
}
