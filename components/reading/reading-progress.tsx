import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { READING_TIMEOUT_MS } from '@/lib/reading/parse-request';

/** A bar that fills over the time limit of a reading, and its Cancel button. */
export function ReadingProgress({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation(['reading', 'common']);
  const [progress] = useState(() => new Animated.Value(0));
  const message = t('progress', { seconds: READING_TIMEOUT_MS / 1000 });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: READING_TIMEOUT_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <Row gap="md">
      <Column isFlexible>
        <Text aria-live="polite" variant="footnote" color="secondary">
          {message}
        </Text>
        <View role="progressbar" aria-label={message} style={styles.track}>
          <Animated.View style={[styles.bar, { transform: [{ scaleX: progress }] }]} />
        </View>
      </Column>
      <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
});
