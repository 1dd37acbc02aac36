import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { LabeledField } from '@/components/ui/fields';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { DEFAULT_TRAINING_TIME } from '@/lib/profile/schema';

function createOptions(length: number, step: number) {
  return Array.from({ length }, (_, index) => {
    const value = String(index * step).padStart(2, '0');
    return { value, label: value };
  });
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(12, 5);

function TrainingTimeSheet({ initialTime, onClose }: { initialTime: string; onClose: () => void }) {
  const { t } = useTranslation('profile', { keyPrefix: 'trainingTime' });
  const { updateProfile } = useProfile();
  const { runWrite } = useStorageWrite();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));
  const trainingTime = `${hour}:${minute}`;
  return (
    <Sheet title={t('label')} onClose={onClose}>
      <LabeledField label={t('hour')}>
        <ChipGroup label={t('hour')} options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      </LabeledField>
      <LabeledField label={t('minute')}>
        <ChipGroup label={t('minute')} options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      </LabeledField>
      <Button
        label={t('save', { time: trainingTime })}
        onPress={() => runWrite(() => updateProfile({ trainingTime }).then(onClose))}
      />
    </Sheet>
  );
}

/** A `RowGroup` row that shows the profile's training time and edits it in a sheet. */
export function TrainingTimeField() {
  const { t } = useTranslation('profile');
  const trainingTime = useProfile().profile.trainingTime ?? DEFAULT_TRAINING_TIME;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="schedule"
        title={t('trainingTime.label')}
        trailing={
          <Row gap="xxs">
            <Text variant="cardTitle" color="accent">
              {trainingTime}
            </Text>
            <Icon name="expand-more" size={24} />
          </Row>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TrainingTimeSheet initialTime={trainingTime} onClose={() => setIsEditing(false)} />}
    </>
  );
}
