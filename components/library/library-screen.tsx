import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { GIRL_WORKOUTS } from '@/content/workouts/benchmarks/girls';
import { HERO_WORKOUTS } from '@/content/workouts/benchmarks/heroes';
import type { RaceDivision } from '@/content/workouts/benchmarks/race';
import { useProfile } from '@/hooks/use-profile';

import { BenchmarkList } from './benchmark-list';
import { RaceSimulations } from './race-simulations';

const COLLECTIONS = ['girls', 'heroes', 'hyrox'] as const;

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const { sport, loadCategory } = useProfile().profile;
  const [collection, setCollection] = useState<(typeof COLLECTIONS)[number]>(
    sport === 'hyrox' ? 'hyrox' : 'girls',
  );
  const [division, setDivision] = useState<RaceDivision>(loadCategory === 'men' ? 'Men Open' : 'Women Open');
  return (
    <Screen title={t('title')} isScrollable={false}>
      <View style={styles.picker}>
        <SegmentedControl
          label={t('collection')}
          options={COLLECTIONS.map((value) => ({ value, label: t(`collections.${value}`) }))}
          value={collection}
          onChange={setCollection}
        />
      </View>
      {collection === 'hyrox' ? (
        <RaceSimulations division={division} onChangeDivision={setDivision} />
      ) : (
        <BenchmarkList
          key={collection}
          introduction={t(`introductions.${collection}`)}
          templates={collection === 'girls' ? GIRL_WORKOUTS : HERO_WORKOUTS}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
