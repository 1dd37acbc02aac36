import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Covers a step that just appeared, so that the second tap of a double tap does not press one of its buttons. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive ? (
    <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
