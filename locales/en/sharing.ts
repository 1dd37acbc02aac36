import type { sharing as source } from '../es/sharing';

export const sharing: typeof source = {
  share: 'Share',
  title: 'Shared workout',
  linkIntroduction: 'Open it in Pizarrón:',
  copied: 'Workout and link copied. Paste them into your chat.',
  copiedWithoutLink: 'It is too long for a link, so we copied it as text.',
  sharedWithoutLink: 'It is too long for a link, so it is shared as text.',
  failed: "Couldn't share or copy it. Try again.",
  damaged: {
    title: 'This link is damaged.',
    message: 'Ask the sender to share the whole link again.',
  },
  newerVersion: {
    title: 'This link comes from a newer version.',
    message: 'Update Pizarrón and open it again.',
  },
};
