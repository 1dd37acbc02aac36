import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { DEFAULT_BODY_WEIGHT_KG, type DailyTarget } from '@/lib/meals/daily-target';

/** Explains a target that does not follow from the athlete's own weight, or that needs a professional's check. */
export function TargetNotice({ target, isWeightAssumed }: { target: DailyTarget; isWeightAssumed: boolean }) {
  const { t } = useTranslation('meals', { keyPrefix: 'notices' });
  if (isWeightAssumed) {
    return (
      <Notice message={t('assumedWeight', { weightKg: DEFAULT_BODY_WEIGHT_KG })}>
        <Button
          variant="inverse"
          label={t('addWeight')}
          onPress={() => router.navigate('/settings/profile')}
        />
      </Notice>
    );
  }
  return target.caveat && <Notice message={t(target.caveat, { kcal: target.kcal })} />;
}
