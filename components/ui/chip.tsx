import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, tabularFigures } from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export type Option<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  style?: ViewStyle;
};

export function Chip({ label, isSelected, onPress, role = 'radio', style }: ChipProps) {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={[styles.target, style]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text
          variant="chip"
          color={isSelected ? 'inverse' : 'secondary'}
          align="center"
          style={tabularFigures}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A wrapping single choice. With `columnCount`, the chips fill equal columns. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChoiceProps<Value> & { columnCount?: number }) {
  // With the gaps, this basis leaves no room for one more column.
  const chipStyle: ViewStyle | undefined = columnCount
    ? { flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%` }
    : undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accent },
});
