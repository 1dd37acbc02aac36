import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Touchable } from '@/components/ui/touchable';
import { useStartSession } from '@/hooks/use-start-session';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { findTimingProblem } from '@/lib/workout/part-settings';
import { showToast } from '@/services/toast';

import { openEditor } from './editor-navigation';
import type { EditorProps } from './workout-editor-loader';

export function ReviewFooter({ editor }: EditorProps) {
  const { t } = useTranslation(['review', 'common']);
  const startSession = useStartSession();
  const { runWrite } = useStorageWrite();
  const { workout, isStored, isDirty, isBlank } = editor;
  const isSaved = isStored && !isDirty;
  const untimedPart = workout.parts.find(findTimingProblem);
  const timingProblem = untimedPart && findTimingProblem(untimedPart);

  async function saveAndConfirm() {
    await editor.saveChanges();
    showToast('success', t('savedMessage'));
  }

  return (
    <>
      {timingProblem && (
        <Touchable onPress={() => openEditor('part', workout.id, { partIndex: untimedPart.order })}>
          <Notice
            tone="amber"
            icon="timer-off"
            message={t(`timingProblems.${timingProblem}`, { number: untimedPart.order + 1 })}
          />
        </Touchable>
      )}
      <Row>
        <Button
          variant="secondary"
          icon={isSaved ? 'check' : undefined}
          label={t(isSaved ? 'saved' : 'common:save')}
          disabled={isSaved || isBlank}
          onPress={() => runWrite(saveAndConfirm)}
          style={styles.saveButton}
        />
        <Button
          isFlexible
          icon="play-arrow"
          label={t('start')}
          disabled={isBlank || timingProblem !== undefined}
          onPress={() => runWrite(() => startSession(workout))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: '38%' },
});
