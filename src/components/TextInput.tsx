import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';

import { FONTS, HEIGHTS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A borderless input that fills its row. The frame around it shows focus. */
export function TextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.glow}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.field - 2,
    paddingVertical: 0,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
