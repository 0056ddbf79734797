import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { FONTS } from '@/constants/theme';
import type { Option } from '@/domain/labels';
import { useScrollOnFocus } from '@/hooks/useScrollToField';
import { useTheme } from '@/hooks/useTheme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { FieldFrame, FieldLayout, type FieldProps } from './Field';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Values are text; convert a number in the form's schema. */
  options: readonly Option<string>[];
  /** Shown, and offered as an option, while the value is none of `options`. */
  placeholder?: string;
  onSelect?: (value: string) => void;
}

/** The platform's picker: a wheel in a sheet on iOS, and a dialog on Android. */
export function SelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, options, placeholder = 'Choose' } = props;
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const layoutRef = useScrollOnFocus(field.ref);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selected = options.find((option) => option.value === field.value);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selected?.value ?? ''}
      onValueChange={(value) => {
        // Android also reports a tap on the option that is already selected.
        if (value === field.value) return;
        field.onChange(value);
        props.onSelect?.(value);
      }}
      style={!isWheel && styles.transparentPicker}
      itemStyle={{ color: colors.text, fontFamily: FONTS.regular }}
    >
      {(selected ? options : [{ value: '', label: placeholder }, ...options]).map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const frame = (
    <FieldFrame aria-hidden hasError={Boolean(fieldState.error)}>
      <VStack fill>
        <Text numberOfLines={1} color={selected ? 'text' : 'muted'} style={styles.value}>
          {selected?.label ?? placeholder}
        </Text>
      </VStack>
      <Icon glyph={ChevronDown} color="muted" size={18} />
    </FieldFrame>
  );

  return (
    <FieldLayout ref={layoutRef} label={label} hint={hint} error={fieldState.error?.message}>
      {isWheel ? (
        <Touchable
          role="combobox"
          aria-label={label}
          aria-valuetext={selected?.label ?? placeholder}
          onPress={() => {
            Keyboard.dismiss();
            setIsWheelOpen(true);
          }}
        >
          {frame}
        </Touchable>
      ) : (
        <View>
          {frame}
          {picker}
        </View>
      )}
      {isWheelOpen && (
        <Sheet
          title={label}
          onClose={() => setIsWheelOpen(false)}
          footer={<Button label="Done" variant="secondary" onPress={() => setIsWheelOpen(false)} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  // The picker's own closed state cannot be themed, so it lies over the frame and takes the tap.
  // TalkBack skips a view whose opacity is 0.
  transparentPicker: {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
  value: { fontSize: 16 },
});
