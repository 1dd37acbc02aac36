import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { TextField } from '@/components/ui/fields';
import { getFieldLimits, type ScoreMode } from '@/lib/results/form';
import { getTotalTimeCapSec } from '@/lib/results/prescription';
import { formatDuration } from '@/lib/units/duration';
import type { LoadUnit } from '@/lib/units/load';
import type { PartDraft } from '@/lib/workout/schema';

import { SetFields } from './set-fields';
import { TimeField, type ResultFormControl } from './time-field';

type Props = { control: ResultFormControl; mode: ScoreMode; part: PartDraft; unit: LoadUnit };

export function ScoreFields({ control, mode, part, unit }: Props) {
  const { t } = useTranslation('results');
  const limits = getFieldLimits(part, unit);
  const getCountProps = (max: number) =>
    ({ control, inputMode: 'numeric', selectTextOnFocus: true, errorValues: { max } }) as const;

  switch (mode) {
    case 'time':
      return (
        <TimeField
          control={control}
          name="time"
          label={t('fields.time')}
          hint={t('fields.timeHint')}
          errorValues={{ cap: formatDuration(getTotalTimeCapSec(part) ?? 0) }}
        />
      );
    case 'capped':
      return <TextField {...getCountProps(limits.cappedReps)} name="reps" label={t('fields.cappedReps')} />;
    case 'rounds':
      return (
        <FieldRow>
          <TextField {...getCountProps(limits.rounds)} isFlexible name="rounds" label={t('fields.rounds')} />
          <TextField
            {...getCountProps(limits.extraReps)}
            isFlexible
            name="reps"
            label={t('fields.extraReps')}
          />
        </FieldRow>
      );
    case 'reps':
      return (
        <TextField
          {...getCountProps(limits.reps)}
          name="reps"
          label={t('fields.totalReps')}
          hint={t('fields.optionalHint')}
        />
      );
    case 'load':
      return (
        <TextField
          selectTextOnFocus
          control={control}
          name="load"
          inputMode="decimal"
          label={t('fields.load', { unit })}
          hint={t('fields.optionalHint')}
          errorValues={{ max: limits.load, unit }}
        />
      );
    case 'sets':
      return <SetFields control={control} unit={unit} limits={limits} />;
  }
}
