import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { describePart } from '@/lib/results/part-title';
import type { Result } from '@/lib/results/schema';

export function ResultHeading({ result, align }: { result: Result; align?: 'center' }) {
  const description = describePart(result.partSnapshot, result.workoutTitle, useLanguage());
  return (
    <Column gap="xs">
      <Text variant="header" align={align}>
        {result.workoutTitle}
      </Text>
      {description ? (
        <Text variant="footnote" color="secondary" align={align}>
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
