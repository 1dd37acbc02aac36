import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/lib/dates/local-date';
import { getDailyWorkout } from '@/lib/library/daily-workout';

import { BundledWorkoutCard } from './bundled-workout-card';

export function DailyWorkoutSection() {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const today = useToday();
  const { sport } = useProfile().profile;
  return (
    <Section
      label={t('dailyWorkout')}
      trailing={
        <Text variant="caption" color="muted">
          {formatDate(today, 'short', language)}
        </Text>
      }
    >
      <BundledWorkoutCard testID="daily-workout" template={getDailyWorkout(today, sport)} />
    </Section>
  );
}
