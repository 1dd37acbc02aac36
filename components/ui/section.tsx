import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Column, Row } from './layout';
import { Text } from './text';

type Props = { label: string; trailing?: ReactNode; children?: ReactNode };

/** An accent-bar heading above `children`. */
export function Section({ label, trailing, children }: Props) {
  return (
    <Column>
      <Row>
        <View style={styles.bar} />
        <Text role="heading" variant="sectionLabel" style={styles.label}>
          {label}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { width: 3, height: 14, borderRadius: radii.pill, backgroundColor: colors.accent },
  label: { flex: 1 },
});
