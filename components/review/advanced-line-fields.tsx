import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/fields';
import { Section } from '@/components/ui/section';
import { LINE_TYPES, WORKOUT_LIMITS } from '@/lib/workout/schema';

import { CheckboxField, CountField, RepSchemeField } from './editor-fields';
import { SetLoadFields, type LineControl } from './line-load-fields';

export function AdvancedLineFields({ control, isRest }: { control: LineControl; isRest: boolean }) {
  const { t } = useTranslation('review');
  return (
    <Section label={t('moreOptions')}>
      <ChoiceField
        control={control}
        name="lineType"
        label={t('line.type')}
        options={LINE_TYPES.map((value) => ({ value, label: t(`line.types.${value}`) }))}
      />
      {!isRest && (
        <>
          <CheckboxField control={control} name="isMaxEffort" label={t('line.isMaxEffort')} />
          <CheckboxField control={control} name="hasTwoImplements" label={t('line.hasTwoImplements')} />
          <CountField
            control={control}
            name="alternateQuantity"
            label={t('line.alternateQuantity')}
            hint={t('line.alternateQuantityHint')}
            max={WORKOUT_LIMITS.distanceM}
          />
          <RepSchemeField control={control} name="repScheme" label={t('line.repScheme')} />
          <SetLoadFields control={control} />
        </>
      )}
      <CountField
        control={control}
        name="groupRoundCount"
        label={t('line.groupRoundCount')}
        hint={t('line.groupRoundCountHint')}
        max={WORKOUT_LIMITS.rounds}
      />
    </Section>
  );
}
