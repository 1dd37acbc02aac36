import { useContext, useEffect, useState, type Ref } from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@/constants/theme';

import { RevealViewContext } from './screen-scroll-view';

export type InputProps = TextInputProps & { label: string; isInvalid?: boolean; ref?: Ref<TextInput> };

/** A bordered text input. `label` is its accessible name; `TextField` also displays it. */
export function Input({ label, isInvalid, style, onFocus, onBlur, ...props }: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const revealView = useContext(RevealViewContext);

  // iOS does not scroll a multiline input above the keyboard, nor does either platform reveal a field's hint.
  useEffect(() => {
    if (!isFocused || !revealView) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (focusedInput) revealView(focusedInput);
    });
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={1.6}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    outlineColor: colors.accent,
    color: colors.title,
    backgroundColor: colors.screen,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});
