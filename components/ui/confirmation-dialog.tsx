import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { colors, radii, spacing } from '@/constants/theme';

import { Button } from './button';
import { Column } from './layout';
import { QueuedModal } from './queued-modal';
import { Text } from './text';

type ConfirmationOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type ConfirmationRequest = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ request?: ConfirmationRequest }>(() => ({}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: undefined });
}

/** Opens the dialog, once any `Sheet` has closed, and resolves to the answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...options, resolve } }));
}

/** Returns a function that asks whether to discard unsaved input. `text` replaces the default question. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  return (text?: Pick<ConfirmationOptions, 'title' | 'message'>) =>
    requestConfirmation({ ...t('discardChanges', { returnObjects: true }), ...text, isDestructive: true });
}

export function ConfirmationDialog() {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  if (!request) return null;
  return (
    <QueuedModal label={request.title} onClose={() => settleRequest(false)}>
      <View style={styles.backdrop}>
        <Column gap="lg" style={styles.dialog}>
          <Column>
            <Text role="heading" variant="header">
              {request.title}
            </Text>
            {request.message ? <Text>{request.message}</Text> : null}
          </Column>
          <Column>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? t('cancel')}
              variant="secondary"
              onPress={() => settleRequest(false)}
            />
          </Column>
        </Column>
      </View>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.screen,
  },
});
