import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, fontFamilies, tabularFigures } from '@/constants/theme';

/** The natural line height of the clock font, in em. */
export const LINE_HEIGHT_EM = 1.2;

/** Text in the clock font. `fontSize` is derived from the window, so the system font scale does not apply. */
export function ClockText({ fontSize, style, ...props }: TextProps & { fontSize: number }) {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    ...tabularFigures,
    fontFamily: fontFamilies.clock,
    color: colors.inverse,
    includeFontPadding: false,
  },
});
