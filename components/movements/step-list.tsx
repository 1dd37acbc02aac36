import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';

const NUMBER_CIRCLE_SIZE = 24;

export function StepList({ steps }: { steps: readonly string[] }) {
  return (
    <Column role="list" gap="md">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="md" style={styles.step}>
          <View style={styles.circle}>
            <Text variant="sectionLabel" color="inverse">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  circle: {
    minWidth: NUMBER_CIRCLE_SIZE,
    minHeight: NUMBER_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  text: { flex: 1 },
});
