import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible || !text1) return null;
  const isError = type === 'error';
  return (
    <View aria-live="polite" style={styles.container}>
      <Row style={[styles.toast, isError && styles.errorToast]}>
        <Icon name={isError ? 'error' : 'check-circle'} size={20} color="inverse" />
        <Text role={isError ? 'alert' : undefined} variant="chip" color="inverse" style={styles.message}>
          {text1}
        </Text>
      </Row>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Displays `showToast` messages. A native modal covers the root host, so each modal mounts its own. */
export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + sizes.button + spacing.xs} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: sizes.columnWidth, paddingHorizontal: spacing.lg },
  toast: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.title },
  errorToast: { backgroundColor: colors.dangerOnTint },
  message: { flex: 1 },
});
