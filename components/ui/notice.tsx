import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './tones';

type Props = { message: string; tone?: Tone; icon?: IconName; children?: ReactNode };

/** An inline message with optional actions as `children`. The danger tone is announced as an alert. */
export function Notice({ message, tone = 'neutral', icon, children }: Props) {
  const { color, ...surfaceStyle } = TONES[tone];
  const isAlert = tone === 'danger';
  return (
    <Card style={surfaceStyle}>
      <Row style={styles.row}>
        <Icon name={icon ?? (isAlert ? 'error' : 'info')} size={18} color={color} />
        <Text role={isAlert ? 'alert' : undefined} variant="footnote" color={color} style={styles.message}>
          {message}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  message: { flex: 1 },
});
