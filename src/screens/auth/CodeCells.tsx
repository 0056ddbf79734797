import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/form/Field';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';

export const CODE_LENGTH = 6;

/** Pasted text may hold other numbers too, so a run of exactly six digits is preferred. */
function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeCellsProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One input lies over the cells, so that paste, autofill and backspace work as in any field. */
export function CodeCells({ code, hasError, onChange }: CodeCellsProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <HStack aria-hidden gap={7}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <FieldFrame
            key={index}
            hasError={hasError}
            isFocused={isFocused && index === code.length}
            style={styles.cell}
          >
            <Text variant="heading">{code[index]}</Text>
          </FieldFrame>
        ))}
      </HStack>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
