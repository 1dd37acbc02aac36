import type { Services } from '@/services/services';

/** Returns the cue audio and notification services of the dev entry point. */
export function createDevSessionServices({ cueAudio, notifications }: Services) {
  return { cueAudio, notifications };
}
