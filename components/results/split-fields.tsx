import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { listWorkLines } from '@/lib/results/prescription';
import { formatLineName } from '@/lib/workout/format-line';
import type { PartDraft } from '@/lib/workout/schema';

import { TimeField, type ResultFormControl } from './time-field';

/** Two columns, so that each run of a race is beside its station. */
export function SplitFields({ control, part }: { control: ResultFormControl; part: PartDraft }) {
  const { t } = useTranslation('results');
  const language = useLanguage();
  const { fields } = useFieldArray({ control, name: 'splits' });
  if (fields.length === 0) return null;
  const names = listWorkLines(part).map((line) => formatLineName(line, language));
  return (
    <Section label={t('fields.splits')}>
      <View style={styles.grid}>
        {fields.map(({ id }, index) => (
          <View key={id} style={styles.cell}>
            <TimeField
              control={control}
              name={`splits.${index}.time`}
              label={`${index + 1}. ${names[index] ?? ''}`}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  cell: { width: '48.5%', justifyContent: 'flex-end' },
});
