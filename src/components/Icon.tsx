import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
