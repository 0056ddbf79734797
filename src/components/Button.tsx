import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type ColorName, HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { GradientFill } from './Gradient';
import { Icon, type IconGlyph } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: 'primary' | 'secondary' | 'destructive' | 'link';
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
}

function PrimaryContent({ label, icon = ArrowRight, isLoading }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.button, styles.primary]}>
      <GradientFill from={colors.primaryLight} to={colors.primaryDark} />
      <Text variant="title" color="onPrimary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.primaryIcon}>
        {isLoading ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon glyph={icon} color="onPrimary" size={18} />
        )}
      </View>
    </View>
  );
}

function PlainContent({ label, icon, variant, isLoading }: ButtonProps): ReactElement {
  const { colors, tints } = useTheme();
  const appearances = {
    secondary: { color: 'text', style: { borderWidth: 1, borderColor: colors.border } },
    destructive: { color: 'negative', style: { backgroundColor: tints.negative } },
    link: { color: 'accent', style: styles.link },
  } satisfies Record<string, { color: ColorName; style: object }>;
  const { color, style } = appearances[variant === 'primary' || !variant ? 'secondary' : variant];
  return (
    <View style={[styles.button, style]}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={18} />
      )}
      <Text variant="title" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', isLoading, isDisabled } = props;
  const { buttonShadow } = useTheme();
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.frame, isPrimary && !isDisabled && { boxShadow: buttonShadow }]}
    >
      {isPrimary ? <PrimaryContent {...props} /> : <PlainContent {...props} />}
    </Touchable>
  );
}

/** Buttons side by side, the main one last. They stack when their labels do not fit in one row. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <HStack wrap>
      {Children.map(Children.toArray(children), (button, index) => (
        <View style={[styles.column, index > 0 && styles.lastColumn]}>{button}</View>
      ))}
    </HStack>
  );
}

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'primary' | 'plain';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  color,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.iconButton,
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        variant === 'primary' && { backgroundColor: colors.primary },
      ]}
    >
      <Icon glyph={icon} color={variant === 'primary' ? 'onPrimary' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.round },
  column: { flexGrow: 1, flexShrink: 1 },
  lastColumn: { flexGrow: 8 },
  button: {
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.inline,
    paddingHorizontal: 14,
    borderRadius: HEIGHTS.button / 2,
  },
  primary: {
    justifyContent: 'space-between',
    gap: 4,
    paddingLeft: 20,
    paddingRight: 8,
    overflow: 'hidden',
  },
  primaryIcon: {
    width: 36,
    height: 36,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000026',
  },
  link: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.inline },
  label: { flexShrink: 1 },
  iconButton: {
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
