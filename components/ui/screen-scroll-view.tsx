import { createContext, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** The number pads of iOS have no key that closes them. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

type Measurable = Pick<View, 'measureLayout'>;

/** Scrolls a descendant into view. Of several calls in one frame, the first wins. */
export const RevealViewContext = createContext<((view: Measurable) => void) | undefined>(undefined);

export function ScreenScrollView({ ref, children }: { ref?: Ref<ScrollView | null>; children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const frameIdRef = useRef<number>(undefined);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealView = useCallback((view: Measurable) => {
    if (frameIdRef.current !== undefined) return;
    frameIdRef.current = requestAnimationFrame(() => {
      frameIdRef.current = undefined;
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
      );
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
