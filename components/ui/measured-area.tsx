import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Applies until the first layout, so that the children are always mounted. Android rejects a font size of 0. */
const INITIAL_SIZE = { width: 1, height: 1 };

type Props = Pick<ViewProps, 'style'> & { children: (size: typeof INITIAL_SIZE) => ReactNode };

/** Takes the free height of its parent and passes its size to `children`, which do not affect that size. */
export function MeasuredArea({ style, children }: Props) {
  const [size, setSize] = useState(INITIAL_SIZE);
  return (
    <View
      style={[styles.area, style]}
      // In a browser, a screen below another one measures 0 px.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
});
