import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { useToday } from '@/hooks/use-today';
import { hasLines } from '@/lib/results/attempt-group';
import { createResultFormSchema, listScoreModes, type ResultFormOutput } from '@/lib/results/form';
import { applyResultForm, getResultFormInput } from '@/lib/results/form-values';
import { MAX_RESULT_NOTES_LENGTH, type Result } from '@/lib/results/schema';
import { goBack } from '@/services/navigation';
import { saveResult } from '@/storage/result-repository';

import { DateField } from './date-field';
import { PreviousBestNotice } from './previous-best-notice';
import { ResultHeading } from './result-heading';
import { ScoreFields } from './score-fields';
import { SplitFields } from './split-fields';

export type ResultFormScreenProps = {
  title: string;
  /** The stored or default result whose values fill the form on mount. */
  initialResult: Result;
  onSaved?: () => void;
  onSkip?: () => void;
  onBack?: () => void;
  /** Rendered above the form. */
  children?: ReactNode;
};

export function ResultFormScreen({
  title,
  initialResult,
  onSaved,
  onSkip,
  onBack = goBack,
  children,
}: ResultFormScreenProps) {
  const { t } = useTranslation(['results', 'common']);
  const confirmDiscard = useDiscardConfirmation();
  const { database } = useServices();
  const { runWrite, isWriting } = useStorageWrite();
  // Typed loads stay in the unit in which the form opened.
  const [unit] = useState(useProfile().profile.loadUnit);
  const today = useToday();
  const part = initialResult.partSnapshot;
  // A result that was logged in a later time zone may be dated after `today`.
  const latestDate = initialResult.localDate > today ? initialResult.localDate : today;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createResultFormSchema(part, unit, latestDate)),
    defaultValues: getResultFormInput(initialResult, unit),
  });
  const { isDirty } = useFormState({ control });
  const [mode, rx] = useWatch({ control, name: ['mode', 'rx'] });
  const modes = listScoreModes(part);
  const canLeaveRef = useRef(false);

  async function confirmLeave() {
    if (!isDirty || canLeaveRef.current) return true;
    canLeaveRef.current = await confirmDiscard();
    return canLeaveRef.current;
  }
  useLeaveGuard(isDirty, confirmLeave);

  async function leaveScreen(onLeave: () => void) {
    if (await confirmLeave()) onLeave();
  }

  async function submitForm(output: ResultFormOutput) {
    const result = applyResultForm(initialResult, output, unit, new Date().getTime());
    if (!(await runWrite(() => saveResult(database, result)))) return;
    canLeaveRef.current = true;
    onSaved?.();
  }

  return (
    <Screen
      title={title}
      onBack={() => leaveScreen(onBack)}
      footer={
        <Row>
          {onSkip && (
            <Button variant="secondary" label={t('common:skip')} onPress={() => leaveScreen(onSkip)} />
          )}
          <Button
            isFlexible
            label={t('save')}
            isLoading={isWriting}
            onPress={() => handleSubmit(submitForm)()}
          />
        </Row>
      }
    >
      {children}
      <ResultHeading result={initialResult} />
      <PreviousBestNotice result={initialResult} rx={rx} />
      {modes.length > 1 && (
        <ChoiceField
          control={control}
          name="mode"
          label={t('mode.label')}
          options={modes.map((value) => ({ value, label: t(`mode.${value}`) }))}
        />
      )}
      <ScoreFields key={mode} control={control} mode={mode} part={part} unit={unit} />
      {hasLines(part) && (
        <ChoiceField
          control={control}
          name="rx"
          label={t('fields.rx')}
          options={[
            { value: true, label: t('rx') },
            { value: false, label: t('scaled') },
          ]}
        />
      )}
      <DateField control={control} />
      {mode === 'time' && <SplitFields control={control} part={part} />}
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('fields.notesPlaceholder')}
        errorValues={{ max: MAX_RESULT_NOTES_LENGTH }}
      />
    </Screen>
  );
}
