import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { requestConfirmation, useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { DraftEdit } from '@/lib/workout/edit-draft';

import { closeEditor } from './editor-navigation';
import type { EditorProps } from './workout-editor-loader';

type Props<Input extends FieldValues, Output> = EditorProps & {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  createEdit: (values: Output) => DraftEdit;
  removal?: { label: string; question: string; edit: DraftEdit };
  children: ReactNode;
};

/** The frame of a form that changes the working copy and returns to Review. */
export function EditorScreen<Input extends FieldValues, Output>({
  editor,
  title,
  form,
  createEdit,
  removal,
  children,
}: Props<Input, Output>) {
  const { t } = useTranslation(['review', 'common']);
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });
  const { runWrite } = useStorageWrite();
  // The screen still receives taps during its closing transition.
  const isAppliedRef = useRef(false);

  useLeaveGuard(isDirty, async () => isAppliedRef.current || confirmDiscard());

  async function applyAndClose(edit: DraftEdit) {
    if (isAppliedRef.current || !(await runWrite(() => editor.editWorkout(edit)))) return;
    isAppliedRef.current = true;
    closeEditor(editor.workout.id);
  }

  async function confirmRemoval(question: string, edit: DraftEdit) {
    if (await requestConfirmation({ title: question, confirmLabel: t('remove'), isDestructive: true })) {
      await applyAndClose(edit);
    }
  }

  const submitForm = () => form.handleSubmit((values) => applyAndClose(createEdit(values)))();

  return (
    <Screen
      title={title}
      onBack={() => closeEditor(editor.workout.id)}
      headerActions={
        removal && (
          <IconButton
            icon="delete"
            color="danger"
            label={removal.label}
            onPress={() => confirmRemoval(removal.question, removal.edit)}
          />
        )
      }
      footer={<Button label={t('common:done')} onPress={submitForm} />}
    >
      {children}
    </Screen>
  );
}
