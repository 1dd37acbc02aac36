import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

type Props = { icon: IconName; title: string; message?: string; children?: ReactNode };

/** The empty or error state of a screen or a section; `children` is its action. */
export function EmptyMessage({ icon, title, message, children }: Props) {
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Column gap="xs">
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="footnote" color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  circle: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
});
