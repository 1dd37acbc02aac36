import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';

const ACTIONS = [
  { name: 'paste', icon: 'content-paste', href: '/paste' },
  { name: 'build', icon: 'tune', href: '/build' },
  { name: 'freeTimer', icon: 'timer', href: '/free-timer' },
  { name: 'manual', icon: 'edit', href: '/workout/new' },
  { name: 'library', icon: 'emoji-events', href: '/library' },
] as const;

export function WorkoutActions() {
  const { t } = useTranslation('home');
  return (
    <Section label={t('newWorkout')}>
      <Button icon="photo-camera" label={t('actions.scan.title')} onPress={() => router.navigate('/scan')} />
      <RowGroup>
        {ACTIONS.map(({ name, icon, href }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`actions.${name}.title`)}
            description={t(`actions.${name}.description`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
