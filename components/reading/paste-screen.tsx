import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { requestConfirmation, useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { Input } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { sizes, spacing, tabularFigures } from '@/constants/theme';
import type { InputLoader } from '@/hooks/use-parse-request';
import { useReading } from '@/hooks/use-reading';
import { TEXT_LENGTH_RANGE, textInputSchema } from '@/lib/reading/parse-request';
import { findSharePayload } from '@/lib/sharing/link';
import { decodePayload } from '@/lib/sharing/payload';
import { showToast } from '@/services/toast';

import { ReadingFooter } from './reading-footer';

export function PasteScreen() {
  const { t } = useTranslation('reading');
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(textInputSchema),
    defaultValues: { text: '' },
  });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'text' });
  const { length } = value.trim();
  const isTooLong = length > TEXT_LENGTH_RANGE.max;
  const isInvalid = isTooLong || fieldState.invalid;

  const confirmTextDiscard = () => confirmDiscard({ title: t('text.discardTitle') });
  const reading = useReading(length > 0 ? confirmTextDiscard : undefined);
  const loadInput: InputLoader = async () => ({ kind: 'text', text: value.trim() });

  function changeText(text: string) {
    onChange(text);
    if (reading.failure) reading.resetReading();
  }

  function submitText() {
    // A message whose link is damaged is still read as text.
    const payload = findSharePayload(value);
    if (payload && decodePayload(payload).status === 'valid') reading.openSharedWorkout(payload);
    else void handleSubmit(() => reading.startReading(loadInput))();
  }

  async function pasteFromClipboard() {
    // iOS returns an empty string when the athlete denies access, so both causes share one message.
    const text = await getStringAsync().catch(() => '');
    if (text.trim() === '') return showToast('error', t('text.clipboardEmpty'));
    const isConfirmed =
      text.includes(value.trim()) ||
      (await requestConfirmation({ title: t('text.replaceTitle'), confirmLabel: t('text.replace') }));
    if (isConfirmed) changeText(text);
  }

  return (
    <Screen
      title={t('text.title')}
      isScrollable={false}
      footer={
        <ReadingFooter
          kind="text"
          reading={reading}
          onSubmit={submitText}
          onEditManually={() => !isTooLong && reading.editManually(loadInput)}
        />
      }
    >
      <Column isFlexible style={styles.content}>
        <Row>
          <Column isFlexible gap="xxs">
            <Text variant="cardTitle">{t('text.label')}</Text>
            <Text variant="caption" color={isTooLong ? 'danger' : 'muted'} style={tabularFigures}>
              {length} / {TEXT_LENGTH_RANGE.max}
            </Text>
          </Column>
          <Button
            variant="secondary"
            icon="content-paste"
            label={t('text.paste')}
            disabled={reading.isPending}
            onPress={pasteFromClipboard}
          />
        </Row>
        <Input
          ref={ref}
          multiline
          autoCorrect={false}
          label={t('text.label')}
          placeholder={t('text.placeholder')}
          value={value}
          readOnly={reading.isPending}
          isInvalid={isInvalid}
          onChangeText={changeText}
          onBlur={onBlur}
          style={styles.input}
        />
        {isInvalid && (
          <Text role="alert" variant="footnote" color="danger">
            {t(isTooLong ? 'text.tooLong' : 'text.tooShort', TEXT_LENGTH_RANGE)}
          </Text>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
