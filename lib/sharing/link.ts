import type { WorkoutDraft } from '@/lib/workout/schema';

import { encodePayload, MAX_LINK_LENGTH } from './payload';

/**
 * Returns the link to `draft`, or undefined when it does not fit. `origin` is a web origin or `<scheme>://`.
 *
 * A web link carries the payload in its fragment, which no server receives. A custom-scheme link reaches no
 * server either, and uses a query parameter because expo-router discards its fragment.
 */
export function createShareLink(draft: WorkoutDraft, origin: string): string | undefined {
  const payload = encodePayload(draft);
  if (payload === undefined) return undefined;
  const link = origin.endsWith('://')
    ? `${origin}w?payload=${payload}`
    : new URL(`/w#${payload}`, origin).href;
  return link.length <= MAX_LINK_LENGTH ? link : undefined;
}

/** Returns the payload of the first share link in `text`, such as a pasted message. */
export function findSharePayload(text: string): string | undefined {
  return /\/w(?:#|\?payload=)([\w-]{32,})/.exec(text)?.[1];
}
