import { MovementAnimation } from '@/components/drawings/movement-animation';
import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { MovementLink } from '@/components/movements/movement-link';
import { useLanguage } from '@/hooks/use-language';
import { findMovement } from '@/lib/movements/catalog';
import { formatLineName } from '@/lib/workout/format-line';
import type { LineDraft } from '@/lib/workout/schema';

type Props = { line: LineDraft; size: number; isAnimated: boolean };

/** Opens the guide of the line's movement. An unknown movement gets a placeholder of the same size. */
export function LineDrawing({ line, size, isAnimated }: Props) {
  const language = useLanguage();
  const id = findMovement(line.movementId)?.id;
  if (line.lineType === 'rest') return null;
  if (!id) return <MovementThumbnail movementId={undefined} size={size} />;
  const Drawing = isAnimated ? MovementAnimation : MovementThumbnail;
  return (
    <MovementLink movementId={id} name={formatLineName(line, language)}>
      <Drawing movementId={id} size={size} />
    </MovementLink>
  );
}
