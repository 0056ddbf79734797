import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HEIGHTS, SPACING } from '@/constants/theme';
import type { Option } from '@/domain/labels';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            >
              <VStack fill>
                <Text
                  variant={isSelected ? 'title' : 'body'}
                  color={isSelected ? 'accent' : 'text'}
                >
                  {option.label}
                </Text>
              </VStack>
              {isSelected && <Icon glyph={Check} color="accent" size={18} />}
            </Touchable>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: HEIGHTS.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
