import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useHistoryIndex } from '@/hooks/use-history';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { formatDate } from '@/lib/dates/local-date';
import { formatResult } from '@/lib/results/format-score';
import { findBestResult } from '@/lib/results/records';
import type { Result } from '@/lib/results/schema';

/** Shows the best other result with the `rx` status, or with the opposite status when there is none. */
export function PreviousBestNotice({ result, rx }: { result: Result; rx: boolean }) {
  const { t } = useTranslation('results');
  const display = useScoreDisplay();
  const otherResults = useHistoryIndex().index.results.filter(({ id }) => id !== result.id);
  const findBest = (isRx: boolean) =>
    findBestResult(otherResults, result.workoutTitle, result.partSnapshot, isRx);
  const bestResult = findBest(rx) ?? findBest(!rx);
  if (!bestResult) return null;
  return (
    <Notice
      tone="amber"
      icon="emoji-events"
      message={t('previousBest', {
        rxStatus: t(bestResult.rx ? 'rxStatus.rx' : 'rxStatus.scaled'),
        score: formatResult(bestResult, display),
        date: formatDate(bestResult.localDate, 'medium', display.language),
      })}
    />
  );
}
