import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Column } from './layout';
import { Touchable } from './touchable';

type Props = Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> & { onPress?: () => void };

/** A bordered card. With `onPress` it is a button and shows a chevron. */
export function Card({ onPress, style, children, ...props }: Props) {
  if (!onPress) {
    return (
      <View style={[styles.card, style]} {...props}>
        {children}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.card, styles.navigating, style]} {...props}>
      <Column isFlexible>{children}</Column>
      <Icon name="chevron-right" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  navigating: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
