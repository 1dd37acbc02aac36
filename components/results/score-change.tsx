import { Text } from '@/components/ui/text';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { formatScoreChange } from '@/lib/results/format-score';
import { getRepsPerRound } from '@/lib/results/prescription';
import type { Attempt } from '@/lib/results/records';
import { compareScores } from '@/lib/results/score';

type Props = { attempt: Attempt; variant: 'chip' | 'header'; align?: 'center' };

/** The change from the attempt before: green when it is better, red when it is worse. */
export function ScoreChange({ attempt: { result, score, previousScore }, ...textProps }: Props) {
  const display = useScoreDisplay();
  if (!score || !previousScore) return null;
  const comparison = compareScores(score, previousScore);
  return (
    <Text {...textProps} color={comparison > 0 ? 'success' : comparison < 0 ? 'dangerOnTint' : 'secondary'}>
      {formatScoreChange(score, previousScore, display, getRepsPerRound(result.partSnapshot))}
    </Text>
  );
}
