import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { ListRow } from '@/components/ui/row-group';
import { useLanguage } from '@/hooks/use-language';
import { findMovement, getMovementName } from '@/lib/movements/catalog';

/** Each stack has its own detail route, so that opening a movement neither shows nor hides the tab bar. */
export type MovementPathname = '/movement/[id]' | '/movements/[id]' | '/plans/movement/[id]';

type Props = { movementId: string; pathname: MovementPathname; description?: string; children?: ReactNode };

/** A row of a `RowGroup` that opens a movement. `children` appear between its name and `description`. */
export function MovementLinkRow({ movementId, pathname, description, children }: Props) {
  const language = useLanguage();
  const movement = findMovement(movementId);
  if (!movement) return null;
  return (
    <ListRow
      title={getMovementName(movement, language)}
      description={description}
      leading={<MovementThumbnail movementId={movementId} />}
      onPress={() => router.navigate({ pathname, params: { id: movementId } })}
    >
      {children}
    </ListRow>
  );
}
