import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { hasLines } from '@/lib/results/attempt-group';
import type { Attempt } from '@/lib/results/records';

/** The Rx status and, for a personal record, the amber badge. A free timer has neither. */
export function ResultBadges({ attempt: { result, isPR } }: { attempt: Attempt }) {
  const { t } = useTranslation('results');
  if (!hasLines(result.partSnapshot)) return null;
  return (
    <Row>
      <Tag tone={result.rx ? 'accent' : 'neutral'} label={t(result.rx ? 'rx' : 'scaled')} />
      {isPR && <Tag tone="amber" icon="star" label={t('pr')} />}
    </Row>
  );
}
