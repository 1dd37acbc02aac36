import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Tone } from '@/components/ui/tones';

export function OfflineNotice({ tone }: { tone?: Tone }) {
  const { t } = useTranslation('reading');
  return <Notice icon="cloud-off" tone={tone} message={t('offline')} />;
}
