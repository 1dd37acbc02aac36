import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';

/** Reports the stored records that could not be decoded, by cause. */
export function UnreadableRecordsNotice() {
  const { t } = useTranslation();
  const reasons = Object.values(useStore(useServices().database.unreadableKeyStore));
  return [...new Set(reasons)].map((reason) => (
    <Notice
      key={reason}
      tone="amber"
      icon="warning"
      message={t(`storage.${reason}`, { count: reasons.filter((other) => other === reason).length })}
    />
  ));
}
