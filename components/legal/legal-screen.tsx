import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { AI_PROVIDER_NAME } from '@/constants/build-settings';
import { FREE_READING_LIMIT } from '@/lib/billing/entitlement';

export function LegalScreen({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation('legal');
  const sections = t(`${page}.sections`, {
    returnObjects: true,
    provider: AI_PROVIDER_NAME ?? t('unnamedProvider'),
    readingLimit: FREE_READING_LIMIT,
  });
  return (
    <Screen title={t(`${page}.title`)}>
      {Object.values(sections).map(({ heading, body }) => (
        <Section key={heading} label={heading}>
          <Text>{body}</Text>
        </Section>
      ))}
    </Screen>
  );
}
