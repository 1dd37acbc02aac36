import { createContext, useCallback, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

/** Scrolls a descendant into view. Of several calls in one frame, the first wins. */
export const RevealViewContext = createContext<((view: View) => void) | undefined>(undefined);

export function ScreenScrollView({ ref, children }: { ref?: Ref<ScrollView | null>; children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const frameIdRef = useRef<number>(undefined);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealView = useCallback((view: View) => {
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
