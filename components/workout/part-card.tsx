import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { formatPartSettings, getFormatName } from '@/lib/workout/format-part';
import { getLineSections } from '@/lib/workout/line-sections';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import { EditTarget } from './edit-target';
import { LineRow } from './line-row';

type Props = {
  part: PartDraft;
  onPressHeader?: () => void;
  onPressLine?: (lineIndex: number) => void;
  headerActions?: ReactNode;
  renderLineActions?: (line: LineDraft, lineIndex: number) => ReactNode;
  renderLineFooter?: (line: LineDraft, lineIndex: number) => ReactNode;
  /** Rendered at the bottom of the card. */
  children?: ReactNode;
};

/** Shows the prescription of one part. It is read-only unless it is given handlers. */
export function PartCard({
  part,
  onPressHeader,
  onPressLine,
  headerActions,
  renderLineActions,
  renderLineFooter,
  children,
}: Props) {
  const language = useLanguage();
  const { profile } = useProfile();
  const formatName = getFormatName(part.format, language);
  return (
    <Card testID="workout-part" style={styles.card}>
      <Row style={styles.header}>
        <EditTarget icon="edit" onPress={onPressHeader}>
          {part.label && part.label !== formatName ? <Text variant="cardTitle">{part.label}</Text> : null}
          <Row>
            <Tag label={formatName} />
            <Text variant="label" style={styles.settings}>
              {formatPartSettings(part, language)}
            </Text>
          </Row>
          {part.note ? (
            <Text variant="footnote" color="secondary">
              {part.note}
            </Text>
          ) : null}
        </EditTarget>
        {headerActions}
      </Row>
      {getLineSections(part, language).map(({ heading, startIndex, lines }) => (
        <View key={startIndex} style={styles.section}>
          {heading ? (
            <Text variant="sectionLabel" color="secondary" style={styles.heading}>
              {heading}
            </Text>
          ) : null}
          {lines.map((line, offset) => (
            <LineRow
              key={offset}
              {...{ line, part, profile }}
              onPress={onPressLine && (() => onPressLine(startIndex + offset))}
              actions={renderLineActions?.(line, startIndex + offset)}
              footer={renderLineFooter?.(line, startIndex + offset)}
            />
          ))}
        </View>
      ))}
      {children ? <View style={styles.section}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  settings: { flex: 1 },
  section: { borderTopWidth: 1, borderTopColor: colors.border },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
