import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { sizes, spacing } from '@/constants/theme';

import { Notice } from './notice';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible || !text1) return null;
  return (
    <View aria-live="polite" style={styles.toast}>
      {type === 'error' ? (
        <Notice tone="danger" message={text1} />
      ) : (
        <Notice tone="accent" icon="check-circle" message={text1} />
      )}
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Displays `showToast` messages. A native modal covers the root host, so each modal mounts its own. */
export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + sizes.button + spacing.xs} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: sizes.columnWidth, paddingHorizontal: spacing.lg },
});
