import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { AI_PROVIDER_NAME } from '@/constants/build-settings';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { Reading } from '@/hooks/use-reading';
import type { ReadingInput } from '@/lib/reading/parse-request';

import { OfflineNotice } from './offline-notice';
import { ReadingProgress } from './reading-progress';

type Props = {
  kind: ReadingInput['kind'];
  reading: Reading;
  onSubmit: () => void;
  onEditManually: () => void;
};

/** The failure, the consent notice, the main button and the quota of Scan, Paste text and Build session. */
export function ReadingFooter({ kind, reading, onSubmit, onEditManually }: Props) {
  const { t } = useTranslation(['reading', 'common']);
  const { entitlement, freeReadingsLeft } = useEntitlement();
  const isOffline = useIsOffline();
  // Above the keyboard of a small phone, the offline notice and the quota would leave no room for the text.
  const isCompact = useIsKeyboardVisible();
  const { failure, isPending, isWriting, resetReading } = reading;
  const action = failure ? t('common:retry') : t(`${kind}.action`);
  const provider = AI_PROVIDER_NAME ? t('namedProvider', { name: AI_PROVIDER_NAME }) : t('unnamedProvider');

  return (
    <>
      {isOffline && !isCompact && <OfflineNotice tone={failure && 'danger'} />}
      {failure && !isOffline && (
        <Notice tone="danger" message={t('failure.title')}>
          <Text variant="footnote">
            {failure === 'noWorkout' ? t(`${kind}.noWorkout`) : t(`failure.${failure}`)}
            {!entitlement.isPro && ` ${t('failure.noReadingUsed')}`}
          </Text>
        </Notice>
      )}
      {/* Cancel is above the main button, where the second tap of a double tap cannot land on it. */}
      {isPending ? (
        <ReadingProgress onCancel={resetReading} />
      ) : (
        <Text variant="caption" color="muted">
          {t(`${kind}.consent`, { action, provider })}
        </Text>
      )}
      <Row>
        {(failure || isOffline) && !isPending && (
          <Button isFlexible variant="secondary" label={t('editManually')} onPress={onEditManually} />
        )}
        <Button
          isFlexible
          label={isPending ? t(`${kind}.pending`) : action}
          isLoading={isPending}
          disabled={isWriting}
          onPress={onSubmit}
        />
      </Row>
      {!isCompact && (
        <Text variant="tag" color="secondary" align="center">
          {entitlement.isPro ? t('quota.unlimited') : t('quota.left', { count: freeReadingsLeft })}
        </Text>
      )}
    </>
  );
}
