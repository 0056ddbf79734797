import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { MAX_LENGTH } from '@/domain/fieldSchemas';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** Names the field for screen readers, and is the default `placeholder`. */
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  /** Called by the keyboard's search key, and by a hardware scanner's Enter. */
  onSubmit?: () => void;
  accessory?: ReactNode;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  accessory,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <HStack
      gap={0}
      style={[styles.field, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon glyph={Search} color="muted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={MAX_LENGTH.name}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          color="muted"
          onPress={() => onChange('')}
        />
      )}
      {accessory}
    </HStack>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: HEIGHTS.field,
    paddingLeft: SPACING.gutter,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  input: { paddingHorizontal: 10 },
});
