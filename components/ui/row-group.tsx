import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type ColorName } from '@/constants/theme';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Card>
  );
}

type ListRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Appears between `title` and `description`. */
  children?: ReactNode;
  /** Replaces the chevron that a row with `onPress` shows. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  description,
  icon,
  color,
  leading,
  children,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color ?? 'accent'} />)}
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {children}
        {description ? (
          <Text variant="footnote" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" size={24} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
