import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(type: keyof typeof VISIBILITY_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
