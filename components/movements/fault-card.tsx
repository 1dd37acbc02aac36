import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import type { MovementFault } from '@/lib/movements/guide-types';

export function FaultCard({ fault, correction }: MovementFault) {
  const language = useLanguage();
  return (
    <Card>
      <Row style={styles.row}>
        <Icon name="close" color="danger" />
        <Text variant="label" style={styles.text}>
          {fault[language]}
        </Text>
      </Row>
      <Row style={styles.row}>
        <Icon name="check" color="success" />
        <Text style={styles.text}>{correction[language]}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
