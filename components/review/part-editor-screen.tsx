import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';
import { LabeledField, TextField } from '@/components/ui/fields';
import { useLanguage } from '@/hooks/use-language';
import { editPart, editParts } from '@/lib/workout/edit-draft';
import { createEmptyPart } from '@/lib/workout/empty-draft';
import { getFormatName } from '@/lib/workout/format-part';
import {
  convertSettingsInput,
  getPartFormInput,
  partFormSchema,
  type PartFormInput,
} from '@/lib/workout/part-form';
import { WORKOUT_FORMATS, WORKOUT_LIMITS, type WorkoutFormat } from '@/lib/workout/schema';

import { NoteField } from './editor-fields';
import { useEditorIndexes } from './editor-navigation';
import { EditorScreen } from './editor-screen';
import { PartSettingsFields } from './part-settings-fields';
import type { EditorProps } from './workout-editor-loader';

export function PartEditorScreen({ editor }: EditorProps) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const { partIndex } = useEditorIndexes();
  const [{ parts }] = useState(editor.workout);
  const part = parts[partIndex];
  const form = useForm({
    resolver: zodResolver(partFormSchema),
    defaultValues: getPartFormInput(part ?? createEmptyPart()),
  });
  const { control } = form;
  const format = useWatch({ control, name: 'format' });
  const settingsByFormatRef = useRef(new Map<WorkoutFormat, PartFormInput['settings']>());

  /** Returning to a format restores the settings that it had. */
  function changeFormat(nextFormat: WorkoutFormat) {
    const settings = structuredClone(form.getValues('settings'));
    const nextSettings = settingsByFormatRef.current.set(format, settings).get(nextFormat);
    form.setValue('settings', nextSettings ?? convertSettingsInput(settings, nextFormat));
    form.setValue('format', nextFormat, { shouldDirty: true });
  }

  const removal = {
    label: t('part.remove'),
    question: t('part.removeQuestion'),
    edit: editParts((current) => current.toSpliced(partIndex, 1)),
  };

  return (
    <EditorScreen
      {...{ editor, form }}
      title={t(part ? 'part.edit' : 'part.add')}
      removal={part && parts.length > 1 ? removal : undefined}
      createEdit={(values) =>
        part
          ? editPart(partIndex, () => values)
          : editParts((current) => [...current, { ...values, lines: [] }])
      }
    >
      <LabeledField label={t('part.format')} hint={t(`part.formatHints.${format}`)}>
        <ChipGroup
          label={t('part.format')}
          options={WORKOUT_FORMATS.map((value) => ({ value, label: getFormatName(value, language) }))}
          value={format}
          onChange={changeFormat}
        />
      </LabeledField>
      <PartSettingsFields key={format} form={form} format={format} />
      <TextField
        control={control}
        name="label"
        label={t('part.label')}
        hint={t('part.labelHint')}
        errorValues={{ max: WORKOUT_LIMITS.titleLength }}
      />
      <NoteField control={control} name="note" hint={t('part.noteHint')} />
    </EditorScreen>
  );
}
