import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon: the control that contains it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props) {
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
