import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & { gap?: keyof typeof spacing; isFlexible?: boolean; ref?: Ref<View> };

export function Column({ gap = 'sm', isFlexible, style, ...props }: Props) {
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: Props & { isWrapping?: boolean }) {
  return <Column style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
