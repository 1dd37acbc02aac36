import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { findGuide } from '@/lib/movements/find-guide';
import type { Movement } from '@/lib/movements/types';

import { FaultCard } from './fault-card';
import { MovementLinkRow, type MovementPathname } from './movement-link-row';
import { StepList } from './step-list';

function AdjustmentRow({ description }: { description: string }) {
  return (
    <Row gap="md" style={styles.adjustment}>
      <View style={styles.iconFrame}>
        <Icon name="tune" color="accent" />
      </View>
      <Text style={styles.description}>{description}</Text>
    </Row>
  );
}

export function GuideSections({ movement, pathname }: { movement: Movement; pathname: MovementPathname }) {
  const { t } = useTranslation('movements');
  const language = useLanguage();
  const guide = findGuide(movement);
  if (!guide) return null;
  return (
    <>
      <Section label={t('steps')}>
        <StepList steps={guide.steps.map((step) => step[language])} />
      </Section>
      <Section label={t('faults')}>
        {guide.faults.map((entry) => (
          <FaultCard key={entry.fault.en} {...entry} />
        ))}
      </Section>
      <Section label={t('scaling')}>
        <RowGroup>
          {guide.scaling.map(({ movementId, ...text }) =>
            movementId ? (
              <MovementLinkRow
                key={text.en}
                movementId={movementId}
                pathname={pathname}
                description={text[language]}
              />
            ) : (
              <AdjustmentRow key={text.en} description={text[language]} />
            ),
          )}
        </RowGroup>
      </Section>
      {guide.warmupDrills.length > 0 && (
        <Section label={t('warmupDrills')}>
          <RowGroup>
            {guide.warmupDrills.map(({ id }) => (
              <MovementLinkRow key={id} movementId={id} pathname={pathname} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  adjustment: { padding: spacing.md },
  iconFrame: { width: sizes.thumbnail, alignItems: 'center' },
  description: { flex: 1 },
});
