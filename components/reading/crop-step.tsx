import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { InputLoader } from '@/hooks/use-parse-request';
import { useReading } from '@/hooks/use-reading';
import { INITIAL_PHOTO_EDIT, rotateEdit } from '@/lib/reading/crop';
import { encodePhoto, type Photo } from '@/services/photo-editor';

import { CropEditor } from './crop-editor';
import { ReadingFooter } from './reading-footer';

export function CropStep({ photo, onRetake }: { photo: Photo; onRetake: () => void }) {
  const { t } = useTranslation('reading');
  const confirmDiscard = useDiscardConfirmation();
  const [edit, setEdit] = useState(INITIAL_PHOTO_EDIT);
  const reading = useReading(() => confirmDiscard({ title: t('photo.discardTitle') }));
  const isBusy = reading.isPending || reading.isWriting;
  const loadInput: InputLoader = async () => ({ kind: 'photo', imageBase64: await encodePhoto(photo, edit) });

  return (
    <Screen
      title={t('photo.title')}
      isScrollable={false}
      footer={
        <ReadingFooter
          kind="photo"
          reading={reading}
          onSubmit={() => reading.startReading(loadInput)}
          onEditManually={() => reading.editManually(loadInput)}
        />
      }
    >
      {!reading.failure && (
        <Text variant="footnote" color="secondary" align="center" style={styles.hint}>
          {t('photo.cropHint')}
        </Text>
      )}
      <CropEditor photo={photo} edit={edit} isDisabled={isBusy} onChange={setEdit} />
      <Row>
        <Button
          isFlexible
          variant="plain"
          icon="photo-camera"
          label={t('photo.retake')}
          disabled={isBusy}
          onPress={onRetake}
        />
        <Button
          isFlexible
          variant="plain"
          icon="rotate-right"
          label={t('photo.rotate')}
          disabled={isBusy}
          onPress={() => setEdit(rotateEdit)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
