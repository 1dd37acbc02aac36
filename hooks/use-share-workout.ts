import { useTranslation } from 'react-i18next';

import { createShareLink } from '@/lib/sharing/link';
import { formatWorkoutText } from '@/lib/sharing/workout-text';
import type { WorkoutDraft } from '@/lib/workout/schema';
import { getShareOrigin, shareMessage } from '@/services/share-message';
import { showToast } from '@/services/toast';

import { useLanguage } from './use-language';

/** Returns a function that shares a workout as readable text, followed by its link when the link fits. */
export function useShareWorkout() {
  const { t } = useTranslation('sharing');
  const language = useLanguage();
  return async (draft: WorkoutDraft): Promise<void> => {
    const link = createShareLink(draft, getShareOrigin());
    const text = formatWorkoutText(draft, language);
    const outcome = await shareMessage(link ? `${text}\n\n${t('linkIntroduction')}\n${link}` : text);
    if (outcome === 'failed') showToast('error', t('failed'));
    else if (outcome === 'copied') showToast('success', t(link ? 'copied' : 'copiedWithoutLink'));
    else if (!link) showToast('success', t('sharedWithoutLink'));
  };
}
