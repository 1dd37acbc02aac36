import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { KeyboardAvoider } from './keyboard-avoider';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScreenScrollView } from './screen-scroll-view';

/** True below the tab navigator, whose bar already covers the bottom safe area. */
export const TabBarContext = createContext(false);

type Props = Partial<ScreenHeaderProps> & {
  children: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a virtualised list; the content then has no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
};

/** The frame of every screen except the timer: safe areas, header, a phone-width column and a footer. */
export function Screen({ title, children, footer, isScrollable = true, scrollRef, ...headerProps }: Props) {
  const insets = useSafeAreaInsets();
  const paddingBottom = useContext(TabBarContext) ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      <KeyboardAvoider style={styles.column}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {isScrollable ? (
          <ScreenScrollView ref={scrollRef}>{children}</ScreenScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  column: { flex: 1, width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
