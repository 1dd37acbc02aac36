import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip';
import { LabeledField } from '@/components/ui/fields';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Notice } from '@/components/ui/notice';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { getMovementName } from '@/lib/movements/catalog';
import type { Movement } from '@/lib/movements/types';
import { editLines } from '@/lib/workout/edit-draft';
import { canAddLine, createLine, removeLine, writeLine } from '@/lib/workout/edit-lines';
import { formatPartName } from '@/lib/workout/format-part';
import { createLineFormSchema, getLineFormInput, NO_SLOT } from '@/lib/workout/line-form';
import { resolveUnparsedLine, suggestLine } from '@/lib/workout/unparsed-lines';

import { useEditorIndexes } from './editor-navigation';
import { EditorScreen } from './editor-screen';
import { LineFields } from './line-fields';
import { MovementPicker } from './movement-picker';
import type { EditorProps } from './workout-editor-loader';

export function LineEditorScreen({ editor }: EditorProps) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const { loadUnit } = useProfile().profile;
  const { partIndex, lineIndex, unparsedIndex } = useEditorIndexes();
  const [{ parts, unparsedLines }] = useState(editor.workout);
  const lines = parts[partIndex]?.lines ?? [];
  const existingLine = lines[lineIndex];
  const unparsedText = unparsedLines?.[unparsedIndex];
  const line =
    existingLine ??
    createLine(lines, unparsedText ? (suggestLine(unparsedText) ?? { rawName: unparsedText }) : undefined);
  const form = useForm({
    resolver: zodResolver(createLineFormSchema(line, loadUnit)),
    defaultValues: getLineFormInput(line, loadUnit),
  });
  const [view, setView] = useState<'initialPicker' | 'picker' | 'form'>(
    existingLine || unparsedText ? 'form' : 'initialPicker',
  );
  const [targetPartIndex, setTargetPartIndex] = useState(partIndex);
  const targetPart = parts[targetPartIndex];

  function selectMovement(movement: Movement | undefined) {
    if (movement) form.setValue('rawName', getMovementName(movement, language), { shouldValidate: true });
    form.setValue('movementId', movement?.id ?? '', { shouldDirty: true });
    setView('form');
  }

  function selectRest() {
    form.setValue('lineType', 'rest', { shouldDirty: true });
    setView('form');
  }

  function selectPart(index: number) {
    const { intervalIndex = NO_SLOT } = index === partIndex ? line : createLine(parts[index]?.lines ?? []);
    form.setValue('intervalIndex', intervalIndex);
    setTargetPartIndex(index);
  }

  if (!targetPart || !(existingLine || lineIndex === lines.length)) return <MissingRecordScreen />;
  if (view !== 'form') {
    return (
      <MovementPicker
        onSelect={selectMovement}
        onSelectRest={selectRest}
        onCancel={view === 'picker' ? () => setView('form') : undefined}
      />
    );
  }
  const partOptions = parts
    .filter((part) => part.order === partIndex || canAddLine(part))
    .map((part) => ({ value: part.order, label: formatPartName(part, language) }));
  return (
    <EditorScreen
      {...{ editor, form }}
      title={t(existingLine ? 'line.edit' : 'line.add')}
      createEdit={(values) =>
        resolveUnparsedLine(unparsedIndex, writeLine(values, { partIndex, lineIndex, targetPartIndex }))
      }
      removal={
        existingLine && {
          label: t('line.remove'),
          question: t('line.removeQuestion'),
          edit: editLines(partIndex, (current) => removeLine(current, lineIndex)),
        }
      }
    >
      {unparsedText ? <Notice tone="amber" icon="format-quote" message={unparsedText} /> : null}
      <LineFields form={form} part={targetPart} onPickMovement={() => setView('picker')} />
      {partOptions.length > 1 && (
        <LabeledField label={t('line.part')}>
          <ChipGroup
            label={t('line.part')}
            options={partOptions}
            value={targetPartIndex}
            onChange={selectPart}
          />
        </LabeledField>
      )}
    </EditorScreen>
  );
}
