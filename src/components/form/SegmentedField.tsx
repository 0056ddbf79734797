import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { HEIGHTS, RADII } from '@/constants/theme';
import type { Option } from '@/domain/labels';
import { useScrollOnFocus } from '@/hooks/useScrollToField';
import { useTheme } from '@/hooks/useTheme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { FieldFrame, FieldLayout, type FieldProps } from './Field';

interface SegmentedControlProps<Value> {
  label: string;
  /** Two to four, with short labels. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <FieldFrame role="radiogroup" aria-label={label} hasError={false} style={styles.frame}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: tints.accent, borderColor: colors.accent },
            ]}
          >
            <Text variant="captionBold" color={isSelected ? 'text' : 'muted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </FieldFrame>
  );
}

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<string>[];
}

export function SegmentedField<Values extends FieldValues, Output>(
  props: SegmentedFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  const layoutRef = useScrollOnFocus(field.ref);
  return (
    <FieldLayout ref={layoutRef} label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: 1, paddingVertical: 1, alignItems: 'stretch' },
  segment: {
    flex: 1,
    minHeight: HEIGHTS.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.field - 2,
  },
});
