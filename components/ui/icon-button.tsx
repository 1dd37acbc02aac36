import { StyleSheet } from 'react-native';

import { sizes, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & { icon: IconName; label: string; color?: ColorName; iconSize?: number };

export function IconButton({ icon, label, color = 'secondary', iconSize = 24, style, ...props }: Props) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
