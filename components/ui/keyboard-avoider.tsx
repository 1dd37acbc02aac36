import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

/** Pads its bottom by the height that the keyboard covers. Its parent must start at the top of the window. */
export function KeyboardAvoider(props: ViewProps) {
  // Android reports a hidden keyboard at a position that omits the status bar, which would leave that much padding.
  const isEnabled = useIsKeyboardVisible() || Platform.OS !== 'android';
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
