import { getMainPart } from './main-part';
import type { Workout, WorkoutDraft, WorkoutPart } from './schema';

type WorkoutMetadata = Pick<Workout, 'source' | 'createdAt' | 'rawText' | 'imagePath' | 'sharedId'> & {
  /** The id of the workout that the draft replaces; a new id is created when it is undefined. */
  id?: string;
};

/** Returns the 8 hex digits that start the id of each workout with `sharedId`, so that a lookup reads no others. */
export function getIdPrefix(sharedId: string): string {
  const hash = [...sharedId].reduce((value, character) => (value * 31 + character.charCodeAt(0)) >>> 0, 0);
  return hash.toString(16).padStart(8, '0');
}

/** Assigns ids and order to `draft`, and derives the workout-level format and timing from its main part. */
export function createWorkout(
  draft: WorkoutDraft,
  metadata: WorkoutMetadata,
  createId: () => string,
): Workout {
  const { source, createdAt, rawText, imagePath, sharedId } = metadata;
  const idPrefix = sharedId === undefined ? '' : getIdPrefix(sharedId);
  const id = metadata.id ?? idPrefix + createId().slice(idPrefix.length);
  const parts = draft.parts.map((part, order): WorkoutPart => {
    const partId = createId();
    const lines = part.lines.map((line, lineOrder) => ({
      ...line,
      id: createId(),
      partId,
      order: lineOrder,
    }));
    return { ...part, id: partId, workoutId: id, order, lines };
  });
  const { format, settings } = getMainPart(parts);
  const { timeCapSec, rounds, workSec, restSec } = settings;
  return {
    ...draft,
    id,
    source,
    createdAt,
    rawText,
    imagePath,
    sharedId,
    format,
    timeCapSec,
    rounds,
    workSec,
    restSec,
    parts,
  };
}
