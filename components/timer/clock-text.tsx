import { StyleSheet, Text, View, type TextProps } from 'react-native';

import { colors, fontFamilies, tabularFigures } from '@/constants/theme';

/** The natural line height of the clock font, in em. */
const LINE_HEIGHT_EM = 1.2;
/** Metrics of its tabular figures, in em. */
const DIGIT_WIDTH_EM = 0.498;
const COLON_WIDTH_EM = 0.275;
const TOP_BEARING_EM = 0.26;
const BOTTOM_BEARING_EM = 0.17;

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

type FittedClockProps = Pick<TextProps, 'role'> & { text: string; width: number; height?: number };

/** Scales the digits of `text` to fill `width`, within `height` if it is given. */
export function FittedClock({ text, width, height, role }: FittedClockProps) {
  const colonCount = text.split(':').length - 1;
  const fontSize = Math.min(
    width / ((text.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM),
    (height ?? Infinity) / (LINE_HEIGHT_EM - TOP_BEARING_EM - BOTTOM_BEARING_EM),
  );
  return (
    <View style={[styles.clock, { height }]}>
      <ClockText
        role={role}
        fontSize={fontSize}
        style={{
          height: fontSize * LINE_HEIGHT_EM,
          marginTop: -fontSize * TOP_BEARING_EM,
          marginBottom: -fontSize * BOTTOM_BEARING_EM,
        }}
      >
        {text}
      </ClockText>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  text: {
    ...tabularFigures,
    fontFamily: fontFamilies.clock,
    color: colors.inverse,
    includeFontPadding: false,
  },
});
