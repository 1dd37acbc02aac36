import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export function Tag({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { backgroundColor, color } = TONES[tone];
  return (
    <Row gap="xxs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.tag },
});
