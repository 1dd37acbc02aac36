import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { PartCard } from '@/components/workout/part-card';
import { useLanguage } from '@/hooks/use-language';
import { getMovementName } from '@/lib/movements/catalog';
import { suggestMovement } from '@/lib/movements/suggest-movement';
import { editLines, editParts, moveItem, type DraftEdit, type MoveOffset } from '@/lib/workout/edit-draft';
import { canAddLine, moveLine } from '@/lib/workout/edit-lines';
import { formatLineName, isUnknownMovement } from '@/lib/workout/format-line';
import { formatPartName } from '@/lib/workout/format-part';
import type { LineDraft, WorkoutPart } from '@/lib/workout/schema';

import { openEditor } from './editor-navigation';

type MoveButtonsProps = { name: string; index: number; count: number; onMove: (offset: MoveOffset) => void };

function MoveButtons({ name, index, count, onMove }: MoveButtonsProps) {
  const { t } = useTranslation('review');
  if (count < 2) return null;
  return (
    <Row gap="xxs">
      <IconButton
        icon="arrow-upward"
        color="accent"
        label={t('moveUp', { name })}
        disabled={index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        color="accent"
        label={t('moveDown', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

function MovementSuggestion({ line, onAccept }: { line: LineDraft; onAccept: (movementId: string) => void }) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const movement = suggestMovement(line);
  if (!movement) return null;
  return (
    <Button
      variant="inverse"
      icon="check"
      label={t('line.useSuggestion', { name: getMovementName(movement, language) })}
      onPress={() => onAccept(movement.id)}
    />
  );
}

type Props = {
  part: WorkoutPart;
  partCount: number;
  isReordering: boolean;
  onEdit: (edit: DraftEdit) => void;
};

export function EditablePart({ part, partCount, isReordering, onEdit }: Props) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const { workoutId, order: partIndex } = part;

  if (isReordering) {
    return (
      <PartCard
        part={part}
        headerActions={
          <MoveButtons
            name={formatPartName(part, language)}
            index={partIndex}
            count={partCount}
            onMove={(offset) => onEdit(editParts((parts) => moveItem(parts, partIndex, offset)))}
          />
        }
        renderLineActions={(line, lineIndex) => (
          <MoveButtons
            name={formatLineName(line, language)}
            index={lineIndex}
            count={part.lines.length}
            onMove={(offset) => onEdit(editLines(partIndex, (lines) => moveLine(lines, lineIndex, offset)))}
          />
        )}
      />
    );
  }

  const openLine = (lineIndex: number) => openEditor('line', workoutId, { partIndex, lineIndex });
  return (
    <PartCard
      part={part}
      onPressHeader={() => openEditor('part', workoutId, { partIndex })}
      onPressLine={openLine}
      renderLineFooter={(line, lineIndex) =>
        isUnknownMovement(line) && (
          <MovementSuggestion
            line={line}
            onAccept={(movementId) =>
              onEdit(editLines(partIndex, (lines) => lines.with(lineIndex, { ...line, movementId })))
            }
          />
        )
      }
    >
      {canAddLine(part) && (
        <Button
          variant="plain"
          icon="add"
          label={t('line.add')}
          onPress={() => openLine(part.lines.length)}
        />
      )}
    </PartCard>
  );
}
