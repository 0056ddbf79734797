import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import type { Option } from '@/domain/labels';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconGlyph } from './Icon';
import { OptionSheet } from './OptionSheet';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconGlyph;
  trailingIcon?: IconGlyph;
  /** `radio` for one choice among several. */
  role?: 'button' | 'radio';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
}: ChipProps): ReactElement {
  const { colors, tints } = useTheme();
  const surface = isSelected
    ? { borderColor: colors.accent, backgroundColor: tints.accent }
    : { borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <HStack gap={6} style={[styles.chip, surface]}>
        {icon && <Icon glyph={icon} size={15} />}
        <Text variant="captionBold" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={15} />}
      </HStack>
    </Touchable>
  );
}

/** One row of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One chip per option. Put it in a `ChipRow` or a wrapping `HStack`. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Chip
      key={option.label}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

interface FilterChipProps<Value> extends ChoiceProps<Value | null> {
  /** Shown while no option is chosen. */
  label: string;
  /** The label of the option that clears the filter. */
  allLabel: string;
}

/** A chip that opens a sheet of options. */
export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: HEIGHTS.touchTarget, maxWidth: 260, justifyContent: 'center' },
  chip: {
    minHeight: HEIGHTS.chip,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter, marginVertical: -4 },
  rowContent: { gap: SPACING.inline, paddingHorizontal: SPACING.gutter },
});
