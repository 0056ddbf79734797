import { Children, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, type View, type ViewProps } from 'react-native';

import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { HStack, VStack } from '../Stack';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

interface FieldLayoutProps extends PropsWithChildren {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function FieldLayout({ ref, label, hint, error, children }: FieldLayoutProps): ReactElement {
  return (
    <VStack ref={ref} collapsable={false} gap={6}>
      <Text variant="captionBold" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="negative" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </VStack>
  );
}

interface FieldFrameProps extends ViewProps {
  hasError: boolean;
  isFocused?: boolean;
}

export function FieldFrame({
  hasError,
  isFocused,
  style,
  ...props
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.accent : colors.border;
  const surface = {
    backgroundColor: colors.field,
    borderColor: hasError ? colors.negative : restingColor,
  };
  return <HStack style={[styles.frame, surface, style]} {...props} />;
}

/** Fields side by side, in equal columns. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <HStack align="flex-start" gap={SPACING.section}>
      {Children.map(children, (child) => child && <VStack fill>{child}</VStack>)}
    </HStack>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: HEIGHTS.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
