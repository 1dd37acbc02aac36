import { useTranslation } from 'react-i18next';

import { MovementBrowser } from '@/components/movements/movement-browser';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { Movement } from '@/lib/movements/types';

type Props = {
  /** Receives undefined when the athlete chooses to write a custom name. */
  onSelect: (movement: Movement | undefined) => void;
  onSelectRest: () => void;
  /** Replaces back navigation when the picker covers a form. */
  onCancel?: () => void;
};

export function MovementPicker({ onSelect, onSelectRest, onCancel }: Props) {
  const { t } = useTranslation('review');
  useLeaveGuard(onCancel !== undefined, async () => {
    onCancel?.();
    return false;
  });
  return (
    <Screen
      title={t('line.pickMovement')}
      isScrollable={false}
      onBack={onCancel}
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            icon="edit"
            label={t('line.useCustomName')}
            onPress={() => onSelect(undefined)}
          />
          <Button
            isFlexible
            variant="secondary"
            icon="pause-circle"
            label={t('line.types.rest')}
            onPress={onSelectRest}
          />
        </Row>
      }
    >
      <MovementBrowser onSelect={onSelect} />
    </Screen>
  );
}
