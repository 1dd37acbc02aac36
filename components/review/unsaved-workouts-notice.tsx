import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/row-group';
import { useCollection } from '@/hooks/use-storage';
import { workingCopyDefinition } from '@/storage/definitions/working-copy';

/** Leads back to the readings and edits that were neither saved nor discarded before the process ended. */
export function UnsavedWorkoutsNotice() {
  const { t } = useTranslation('review');
  const { records } = useCollection(workingCopyDefinition);
  const dirtyCopies = [...records.values()].filter((copy) => copy.isDirty);
  if (dirtyCopies.length === 0) return null;
  return (
    <RowGroup>
      {dirtyCopies.map(({ workout: { id, title } }) => (
        <ListRow
          key={id}
          icon="edit-note"
          color="amber"
          title={t('unsaved')}
          description={title}
          onPress={() => router.navigate({ pathname: '/workout/[id]', params: { id } })}
        />
      ))}
    </RowGroup>
  );
}
