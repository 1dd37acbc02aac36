import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup, ListRow } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { RACE_DIVISIONS, type RaceDivision } from '@/content/workouts/benchmarks/race';
import { useLanguage } from '@/hooks/use-language';
import { buildRaceSimulation, listRaceStations, RACE_LENGTHS } from '@/lib/library/race-simulation';
import { formatLineName, formatLineQuantity, formatRxLoad } from '@/lib/workout/format-line';
import { localizeLine } from '@/lib/workout/template';

import { BundledWorkoutCard } from './bundled-workout-card';

type Props = { division: RaceDivision; onChangeDivision: (division: RaceDivision) => void };

export function RaceSimulations({ division, onChangeDivision }: Props) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const stations = listRaceStations(division).map((station) => localizeLine(station, language));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section label={t('race.division')}>
        <SegmentedControl
          label={t('race.division')}
          options={RACE_DIVISIONS.map((value) => ({ value, label: t(`race.divisions.${value}`) }))}
          value={division}
          onChange={onChangeDivision}
        />
        {RACE_LENGTHS.map((length) => (
          <BundledWorkoutCard
            key={length}
            testID="library-workout"
            template={buildRaceSimulation(division, length)}
            description={t(`race.${length}`)}
          />
        ))}
      </Section>
      <Section label={t('race.stations')}>
        <RowGroup>
          {stations.map((line) => (
            <ListRow
              key={line.movementId}
              title={formatLineName(line, language)}
              trailing={
                <Text variant="footnote" color="secondary">
                  {[
                    line.reps ? t('race.reps', { reps: line.reps }) : formatLineQuantity(line, language),
                    formatRxLoad(line),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              }
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t('race.rulebook')}
        </Text>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
