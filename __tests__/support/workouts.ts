import { randomUUID } from 'node:crypto';

import { createWorkout } from '@/lib/workout/create-workout';

export function buildLine(movementId, fields = {}) {
  return { movementId, rawName: movementId, ...fields };
}

/** Returns a part draft; the default is 21-15-9 thrusters and pull-ups for time. */
export function buildPart(fields = {}) {
  const lines = [buildLine('thruster', { loadKg: 43, alternateLoadKg: 30 }), buildLine('pull-up')];
  return { label: '', format: 'forTime', settings: { repScheme: [21, 15, 9] }, lines, ...fields };
}

export function buildWorkout({
  title = 'Fran',
  parts = [buildPart()],
  source = 'text',
  sharedId,
  ...draftFields
} = {}) {
  return createWorkout(
    { title, parts, ...draftFields },
    { source, sharedId, createdAt: '2027-01-05T18:00:00.000Z' },
    randomUUID,
  );
}
