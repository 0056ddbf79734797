import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextVariant = keyof typeof TYPOGRAPHY;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Labels and captions are muted unless it is set. */
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Large type is already legible, and scaling it fully would push amounts off the screen. */
const LARGE_FONT_SIZE = 28;

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const typography = TYPOGRAPHY[variant];
  const defaultColor = variant === 'label' || variant === 'caption' ? 'muted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={typography.fontSize >= LARGE_FONT_SIZE ? 1.15 : 1.6}
      style={[typography, { color: colors[color ?? defaultColor], textAlign: align }, style]}
      {...props}
    />
  );
}
