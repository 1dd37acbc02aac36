import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'inverse' },
  secondary: { backgroundColor: colors.accentTint, color: 'accent' },
  inverse: { backgroundColor: colors.screen, color: 'accent' },
  plain: { backgroundColor: undefined, color: 'accent' },
  danger: { backgroundColor: colors.dangerTint, color: 'dangerOnTint' },
} satisfies Record<string, { backgroundColor?: string; color: ColorName }>;

type Props = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isFlexible,
  disabled,
  style,
  ...props
}: Props) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, { backgroundColor }, isFlexible && styles.flexible, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
