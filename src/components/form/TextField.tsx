import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '../Text';
import { TextInput } from '../TextInput';

import { FieldFrame, FieldLayout, type FieldProps } from './Field';

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  note: {
    autoCapitalize: 'sentences',
    multiline: true,
    returnKeyType: 'default',
    submitBehavior: 'newline',
  },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Picks the keyboard. */
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  placeholder?: string;
  /** A unit or currency symbol at the right. */
  unit?: string;
  /** An `IconButton` at the right. */
  accessory?: ReactNode;
  autoFocus?: boolean;
  /** Set it on a form's last field. On the others, the return key moves to the next field. */
  onSubmit?: () => void;
  onChangeText?: (text: string) => void;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, kind = 'text', unit, accessory, onSubmit } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout label={label} hint={hint} error={error?.message}>
      <FieldFrame
        hasError={Boolean(error)}
        isFocused={isFocused}
        style={Boolean(accessory) && styles.withAccessory}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          placeholder={props.placeholder}
          autoFocus={props.autoFocus}
          returnKeyType={onSubmit ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next'))}
          onChangeText={(text) => {
            onChange(text);
            props.onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={kind === 'note' && styles.note}
          {...INPUT_PROPS_BY_KIND[kind]}
        />
        {unit ? <Text color="muted">{unit}</Text> : null}
        {accessory}
      </FieldFrame>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  withAccessory: { paddingRight: 2 },
  note: { minHeight: 76, paddingVertical: 12, textAlignVertical: 'top' },
});
