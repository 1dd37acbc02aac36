import { Text as NativeText, type TextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/constants/theme';

type Variant = keyof typeof typography;
type Props = TextProps & { variant?: Variant; color?: ColorName; align?: 'center' | 'right' };

const TITLE_VARIANTS: readonly Variant[] = ['display', 'figure', 'header', 'cardTitle', 'label'];

export function Text({ variant = 'body', color, align, style, ...props }: Props) {
  const colorName = color ?? (TITLE_VARIANTS.includes(variant) ? 'title' : 'body');
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
