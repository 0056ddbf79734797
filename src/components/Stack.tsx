import type { ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent, and lets its text shrink or wrap. */
  fill?: boolean;
}

export function VStack({
  gap = SPACING.section,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = { gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function HStack({
  gap = SPACING.inline,
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <VStack gap={gap} align={align} style={[direction, style]} {...props} />;
}
