import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field-row';
import { ChoiceField, TextField } from '@/components/ui/fields';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { findMovement, getMovementName } from '@/lib/movements/catalog';
import { getSlotCount } from '@/lib/workout/edit-lines';
import { hasAdvancedInput, NO_SLOT, type LineFormInput } from '@/lib/workout/line-form';
import { formatSlotName } from '@/lib/workout/line-sections';
import { FORMAT_SETTING_NAMES } from '@/lib/workout/part-settings';
import { WORKOUT_LIMITS, type LineDraft, type PartDraft } from '@/lib/workout/schema';

import { AdvancedLineFields } from './advanced-line-fields';
import { CountField, DurationField, NoteField } from './editor-fields';
import { LineLoadFields, type LineControl } from './line-load-fields';

function MovementField({ control, onPickMovement }: { control: LineControl; onPickMovement: () => void }) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const movement = findMovement(useWatch({ control, name: 'movementId' }));
  if (!movement) {
    return (
      <Column>
        <TextField
          control={control}
          name="rawName"
          label={t('line.name')}
          errorValues={{ max: WORKOUT_LIMITS.nameLength }}
        />
        <Button
          variant="secondary"
          icon="search"
          label={t('line.searchDictionary')}
          onPress={onPickMovement}
        />
      </Column>
    );
  }
  return (
    <Card onPress={onPickMovement}>
      <Row gap="md">
        <MovementThumbnail movementId={movement.id} />
        <Column isFlexible gap="xxs">
          <Text variant="cardTitle">{getMovementName(movement, language)}</Text>
          <Text variant="footnote" color="accent">
            {t('line.changeMovement')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function QuantityFields({ control }: { control: LineControl }) {
  const { t } = useTranslation('review');
  return (
    <Section label={t('line.quantity')}>
      <FieldRow>
        {(['reps', 'calories', 'distanceM'] as const).map((name) => (
          <CountField
            key={name}
            isFlexible
            {...{ control, name }}
            label={t(`line.${name}`)}
            max={WORKOUT_LIMITS[name]}
          />
        ))}
      </FieldRow>
      <DurationField control={control} name="durationSec" label={t('line.duration')} />
    </Section>
  );
}

function SlotField({ control, part }: { control: LineControl; part: PartDraft }) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const slotCount = getSlotCount(part.lines);
  if (slotCount === 0 && !FORMAT_SETTING_NAMES[part.format].includes('workSec')) return null;
  const slotOptions = Array.from({ length: Math.max(slotCount + 1, 2) }, (_, value) => ({
    value,
    label: formatSlotName(value, part, language),
  }));
  return (
    <ChoiceField
      control={control}
      name="intervalIndex"
      appearance="chips"
      label={t('line.slot')}
      options={[{ value: NO_SLOT, label: t('line.everyInterval') }, ...slotOptions]}
    />
  );
}

type Props = {
  form: UseFormReturn<LineFormInput, unknown, LineDraft>;
  part: PartDraft;
  onPickMovement: () => void;
};

export function LineFields({ form, part, onPickMovement }: Props) {
  const { t } = useTranslation('review');
  const { control } = form;
  const isRest = useWatch({ control, name: 'lineType' }) === 'rest';
  const [isExpanded, setIsExpanded] = useState(() => hasAdvancedInput(form.getValues()));
  return (
    <>
      {isRest ? (
        <DurationField control={control} name="durationSec" label={t('line.types.rest')} />
      ) : (
        <>
          <MovementField {...{ control, onPickMovement }} />
          <QuantityFields control={control} />
          <LineLoadFields control={control} />
        </>
      )}
      <SlotField {...{ control, part }} />
      {isExpanded ? (
        <AdvancedLineFields {...{ control, isRest }} />
      ) : (
        <Button
          variant="plain"
          icon="expand-more"
          label={t('moreOptions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <NoteField control={control} name="note" hint={isRest ? undefined : t('line.noteHint')} />
    </>
  );
}
