import { sizes } from '@/constants/theme';
import { findThumbnail } from '@/lib/drawings/still';

import { PictureView } from './picture-view';

type Props = { movementId: string | undefined; size?: number };

export function MovementThumbnail({ movementId, size = sizes.thumbnail }: Props) {
  const picture = movementId === undefined ? undefined : findThumbnail(movementId);
  return <PictureView testID="movement-thumbnail" picture={picture} size={size} />;
}
