import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { WARMUP_STAGES, type WarmupDrill } from '@/lib/warmup/schema';
import { listMovements } from '@/lib/workout/list-movements';

import { WarmupRow } from './warmup-row';

type Props = { drills: readonly WarmupDrill[]; coachWarmup?: string };

/** Shows the board's own warm-up, when there is one, above `drills` grouped by stage. */
export function WarmupList({ drills, coachWarmup }: Props) {
  const { t } = useTranslation('warmup');
  const stages = WARMUP_STAGES.map((stage) => ({
    stage,
    lines: drills.filter((drill) => drill.stage === stage),
  })).filter(({ lines }) => lines.length > 0);
  return (
    <Column gap="lg">
      {coachWarmup ? (
        <Section label={t('coachWarmup')}>
          <Card>
            <Text>{coachWarmup}</Text>
          </Card>
        </Section>
      ) : null}
      {stages.map(({ stage, lines }) => (
        <Section key={stage} label={t(`stages.${stage}`)}>
          <RowGroup>
            {listMovements([{ lines }]).map((movement) => (
              <WarmupRow
                key={movement.id}
                movement={movement}
                sets={lines.filter((drill) => drill.movementId === movement.id)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Column>
  );
}
