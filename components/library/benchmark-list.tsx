import { FlatList, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { WorkoutTemplate } from '@/lib/workout/template';

import { BundledWorkoutCard } from './bundled-workout-card';

const INITIAL_CARD_COUNT = 6;

export function BenchmarkList({
  introduction,
  templates,
}: {
  introduction: string;
  templates: readonly WorkoutTemplate[];
}) {
  return (
    <FlatList
      data={templates}
      keyExtractor={({ title }) => title}
      initialNumToRender={INITIAL_CARD_COUNT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Text variant="footnote" color="secondary">
          {introduction}
        </Text>
      }
      renderItem={({ item }) => <BundledWorkoutCard testID="library-workout" template={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
