import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import type { ChoiceProps } from './chip';
import { Text } from './text';
import { Touchable } from './touchable';

/** Above this system font scale, "Principiante" breaks inside the word in a third of a 360 px screen. */
const MAX_FONT_SCALE = 1.25;

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.thumb]}
          >
            <Text
              variant="chip"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inset,
    borderRadius: radii.control,
  },
  thumb: { borderColor: colors.inputBorder, backgroundColor: colors.screen },
});
