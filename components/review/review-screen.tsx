import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { EditTarget } from '@/components/workout/edit-target';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useProfile } from '@/hooks/use-profile';
import { useShareWorkout } from '@/hooks/use-share-workout';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { DraftEdit } from '@/lib/workout/edit-draft';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import { EditablePart } from './editable-part';
import { openEditor } from './editor-navigation';
import { ReviewActions } from './review-actions';
import { ReviewFooter } from './review-footer';
import { ReviewHeader } from './review-header';
import { UnparsedLinesNotice } from './unparsed-lines-notice';
import type { EditorProps } from './workout-editor-loader';

export function ReviewScreen({ editor }: EditorProps) {
  const { t } = useTranslation(['review', 'common', 'sharing']);
  const confirmDiscard = useDiscardConfirmation();
  const { isOnboarded } = useProfile();
  const shareWorkout = useShareWorkout();
  const { runWrite } = useStorageWrite();
  const [isReordering, setIsReordering] = useState(false);
  const { workout, isStored, isDirty, isBlank } = editor;
  const [initialWorkout] = useState(workout);
  const { id, parts, coachWarmup } = workout;
  const canReorder = parts.length > 1 || parts.some((part) => part.lines.length > 1);
  const writeEdit = (edit: DraftEdit) => runWrite(() => editor.editWorkout(edit));

  useLeaveGuard(isDirty, async () => {
    const isConfirmed = await confirmDiscard(
      isStored ? undefined : t('discardWorkout', { returnObjects: true }),
    );
    return isConfirmed && runWrite(editor.discardChanges);
  });

  return (
    <Screen
      title={t('title')}
      headerActions={
        !isBlank && (
          <IconButton
            icon="share"
            color="accent"
            label={t('sharing:share')}
            onPress={() => shareWorkout(workout)}
          />
        )
      }
      footer={
        isReordering ? (
          <Button label={t('common:done')} onPress={() => setIsReordering(false)} />
        ) : (
          <>
            <ReviewFooter editor={editor} />
            {/* Start session appears where Done was. Each edit renews the part ids, which restarts the guard. */}
            {workout !== initialWorkout && <DoubleTapGuard key={parts[0]?.id} />}
          </>
        )
      }
    >
      <ReviewHeader editor={editor} />
      {isBlank && <Notice tone="accent" message={t('blankHint')} />}
      <UnparsedLinesNotice workout={workout} onEdit={writeEdit} />
      {coachWarmup ? (
        <Card>
          <Row>
            <EditTarget icon="edit" onPress={() => openEditor('details', id)}>
              <Text variant="cardTitle">{t('details.coachWarmup')}</Text>
              <Text variant="footnote" color="secondary">
                {coachWarmup}
              </Text>
            </EditTarget>
          </Row>
        </Card>
      ) : null}
      {parts.map((part) => (
        <EditablePart
          key={part.order}
          part={part}
          partCount={parts.length}
          isReordering={isReordering}
          onEdit={writeEdit}
        />
      ))}
      {!isOnboarded && <Notice message={t('common:disclaimer')} />}
      {!isReordering && (
        <Row>
          {parts.length < WORKOUT_LIMITS.partCount && (
            <Button
              isFlexible
              variant="secondary"
              icon="add"
              label={t('part.add')}
              onPress={() => openEditor('part', id, { partIndex: parts.length })}
            />
          )}
          {canReorder && (
            <Button
              isFlexible
              variant="secondary"
              icon="swap-vert"
              label={t('reorder')}
              onPress={() => setIsReordering(true)}
            />
          )}
        </Row>
      )}
      {!isReordering && !isBlank && <ReviewActions editor={editor} />}
    </Screen>
  );
}
