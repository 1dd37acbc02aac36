import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { EditTarget } from '@/components/workout/edit-target';
import { sizes } from '@/constants/theme';

import { openEditor } from './editor-navigation';
import { OriginalSource } from './original-source';
import type { EditorProps } from './workout-editor-loader';

/** The title, the source, and the original photo or text on request. */
export function ReviewHeader({ editor: { workout, isBlank } }: EditorProps) {
  const { t } = useTranslation('review');
  const hasOriginal = Boolean(workout.imagePath ?? workout.rawText);
  const [isOriginalVisible, setIsOriginalVisible] = useState(hasOriginal && isBlank);
  return (
    <Column gap="xxs">
      <Row>
        <EditTarget icon="edit" onPress={() => openEditor('details', workout.id)}>
          <Text testID="workout-title" variant="header">
            {workout.title}
          </Text>
        </EditTarget>
      </Row>
      <Row isWrapping style={styles.sourceRow}>
        {workout.source !== 'free' && <Tag tone="neutral" label={t(`sources.${workout.source}`)} />}
        {hasOriginal && (
          <Button
            variant="plain"
            icon={workout.imagePath ? 'photo' : 'notes'}
            label={t(isOriginalVisible ? 'original.hide' : 'original.show')}
            aria-expanded={isOriginalVisible}
            onPress={() => setIsOriginalVisible(!isOriginalVisible)}
            style={styles.originalButton}
          />
        )}
      </Row>
      {isOriginalVisible && <OriginalSource workout={workout} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  sourceRow: { justifyContent: 'space-between' },
  originalButton: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
});
