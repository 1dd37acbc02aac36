import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { MovementLink } from '@/components/movements/movement-link';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import type { ProfileValues } from '@/lib/profile/schema';
import {
  formatBoardName,
  formatConvertedLoad,
  formatLineName,
  formatLineQuantity,
  formatRxLoad,
  formatScaledLoad,
  isUnknownMovement,
} from '@/lib/workout/format-line';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import { EditTarget } from './edit-target';

function LineThumbnail({ line, name, isFlagged }: { line: LineDraft; name: string; isFlagged: boolean }) {
  const { movementId: id } = line;
  const isUnknown = isUnknownMovement(line);
  if (isUnknown && !isFlagged) return <MovementThumbnail movementId={undefined} />;
  if (isUnknown || id === undefined) {
    return (
      <View style={styles.iconFrame}>
        <Icon name={isUnknown ? 'help' : 'pause-circle'} size={26} color={isUnknown ? 'amber' : 'muted'} />
      </View>
    );
  }
  return (
    <MovementLink movementId={id} name={name}>
      <MovementThumbnail movementId={id} />
    </MovementLink>
  );
}

type Props = {
  line: LineDraft;
  part: PartDraft;
  profile: ProfileValues;
  onPress?: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
};

export function LineRow({ line, part, profile, onPress, actions, footer }: Props) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  // A read-only line cannot be corrected, so it is not flagged.
  const isFlagged = isUnknownMovement(line) && Boolean(onPress ?? actions);
  const quantity = formatLineQuantity(line, language);
  const rxLoad = formatRxLoad(line);
  const scaledLoad = formatScaledLoad(line, part, profile);
  const convertedLoad = scaledLoad ? '' : formatConvertedLoad(line, profile);
  return (
    <View testID="workout-line" style={[styles.container, isFlagged && styles.flagged]}>
      <Row gap="md">
        <LineThumbnail line={line} name={formatLineName(line, language)} isFlagged={isFlagged} />
        <EditTarget onPress={onPress}>
          <Text variant="label" color={isFlagged ? 'amber' : 'title'}>
            {quantity ? (
              <Text variant="cardTitle" color={isFlagged ? 'amber' : 'accent'}>{`${quantity} `}</Text>
            ) : null}
            {formatBoardName(line, language, part.settings.repScheme)}
          </Text>
          <View style={styles.loads}>
            {rxLoad ? (
              <Text variant="footnote" color="secondary">
                {`Rx ${rxLoad}${convertedLoad && ` (${convertedLoad})`}`}
              </Text>
            ) : null}
            {scaledLoad ? (
              <Text variant="chip" color="title">
                {t(line.scaledLoadKg ? 'line.ownLoad' : 'line.scaledLoad', { load: scaledLoad })}
              </Text>
            ) : null}
          </View>
          {line.note ? (
            <Text variant="footnote" color="secondary">
              {line.note}
            </Text>
          ) : null}
          {isFlagged && (
            <Text variant="caption" color="amber">
              {t('line.unknown')}
            </Text>
          )}
        </EditTarget>
        {actions}
      </Row>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  flagged: { backgroundColor: colors.amberTint },
  iconFrame: { width: sizes.thumbnail, alignItems: 'center' },
  loads: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
