import type { ScoreDisplayOptions } from '@/lib/results/format-score';

import { useLanguage } from './use-language';
import { useProfile } from './use-profile';

export function useScoreDisplay(): ScoreDisplayOptions {
  return { language: useLanguage(), loadUnit: useProfile().profile.loadUnit };
}
