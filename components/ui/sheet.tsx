import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { QueuedModal } from './queued-modal';
import { Text } from './text';
import { ToastHost } from './toast-host';

// The library's default handle and background have English accessibility labels and a slider role.
const SheetHandle = () => <View style={styles.handle} />;
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A bottom sheet sized to its content, open while mounted. Forms with a keyboard use a `Screen` instead. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal would also cover a screen that a link or a reminder opens above this one.
  if (!useIsFocused()) return null;
  return (
    <QueuedModal label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + spacing.xxl}
            handleComponent={SheetHandle}
            backgroundComponent={SheetBackground}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <Row>
                  <Text role="heading" variant="header" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('close')} onPress={onClose} />
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <ToastHost />
      </GestureHandlerRootView>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // backfaceVisibility creates a compositing layer; without one, Chromium paints the backdrop twice below a toast.
  backdrop: { backgroundColor: colors.backdrop, backfaceVisibility: 'hidden' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.columnWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screen,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
