import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { EditTarget } from '@/components/workout/edit-target';
import { useLanguage } from '@/hooks/use-language';
import { editLines, editPart, type DraftEdit } from '@/lib/workout/edit-draft';
import { canAddLine, createLine } from '@/lib/workout/edit-lines';
import { formatLine } from '@/lib/workout/format-line';
import { getMainPart } from '@/lib/workout/main-part';
import type { Workout, WorkoutPart } from '@/lib/workout/schema';
import { appendNote, resolveUnparsedLine, suggestLine } from '@/lib/workout/unparsed-lines';

import { openEditor } from './editor-navigation';

/** Further lines appear as these are resolved, so that they do not push the workout off the screen. */
const VISIBLE_LINE_COUNT = 5;

type EditProps = { onEdit: (edit: DraftEdit) => void };

function UnparsedLine({
  text,
  unparsedIndex,
  part,
  onEdit,
}: EditProps & { text: string; unparsedIndex: number; part: WorkoutPart }) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const partIndex = part.order;
  const line = canAddLine(part) && suggestLine(text);
  const note = appendNote(part, text);
  const resolveLine = (edit?: DraftEdit) => onEdit(resolveUnparsedLine(unparsedIndex, edit));
  const openLine = () =>
    openEditor('line', part.workoutId, { partIndex, lineIndex: part.lines.length, unparsedIndex });
  return (
    <Column testID="unparsed-line" gap="xxs">
      <Row gap="xs">
        <EditTarget icon="edit" onPress={canAddLine(part) ? openLine : undefined}>
          <Text variant="label" color="amber">
            {text}
          </Text>
        </EditTarget>
        <IconButton
          icon="close"
          color="amber"
          label={t('unparsed.dismiss', { text })}
          onPress={() => resolveLine()}
        />
      </Row>
      {line ? (
        <Button
          variant="inverse"
          icon="add"
          label={t('unparsed.addLine', { line: formatLine(line, language) })}
          onPress={() => resolveLine(editLines(partIndex, (lines) => [...lines, createLine(lines, line)]))}
        />
      ) : note ? (
        <Button
          variant="inverse"
          icon="notes"
          label={t('unparsed.keepAsNote')}
          onPress={() => resolveLine(editPart(partIndex, () => ({ note })))}
        />
      ) : null}
    </Column>
  );
}

/** Lists the text that the reading did not understand. Each fix goes to the main part. */
export function UnparsedLinesNotice({
  workout: { unparsedLines = [], parts },
  onEdit,
}: EditProps & { workout: Workout }) {
  const { t } = useTranslation('review');
  const [initialCount] = useState(unparsedLines.length);
  if (unparsedLines.length === 0) return null;
  const part = getMainPart(parts);
  const hiddenCount = unparsedLines.length - VISIBLE_LINE_COUNT;
  return (
    <Notice tone="amber" icon="warning" message={t('unparsed.message', { count: unparsedLines.length })}>
      {unparsedLines.slice(0, VISIBLE_LINE_COUNT).map((text, unparsedIndex) => (
        <UnparsedLine key={unparsedIndex} {...{ text, unparsedIndex, part, onEdit }} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="footnote" color="amber">
          {t('unparsed.hidden', { hiddenCount })}
        </Text>
      )}
      {/* The next line moves to where the resolved one was. */}
      {unparsedLines.length !== initialCount && <DoubleTapGuard key={unparsedLines.length} />}
    </Notice>
  );
}
