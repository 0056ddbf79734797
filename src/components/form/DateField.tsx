import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { HEIGHTS, RADII } from '@/constants/theme';
import { addDays, parseDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useScrollOnFocus } from '@/hooks/useScrollToField';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

import { FieldFrame, FieldLayout, type FieldProps } from './Field';

const WEEK_LENGTH = 7;
const GRID_LENGTH = 6 * WEEK_LENGTH;

interface DateRange {
  minimumDate?: string;
  maximumDate?: string;
}

interface MonthGridProps extends DateRange {
  value: string;
  onSelect: (date: string) => void;
}

function MonthGrid({ value, onSelect, minimumDate, maximumDate }: MonthGridProps): ReactElement {
  const { colors } = useTheme();
  const [month, setMonth] = useState(() => parseDate(value).startOf('month'));
  const firstDate = month.startOf('week').format('YYYY-MM-DD');
  const dates = Array.from({ length: GRID_LENGTH }, (_, index) => addDays(firstDate, index));
  const showMonth = (offset: number): void => setMonth(month.add(offset, 'month'));
  return (
    <>
      <HStack gap={0}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          variant="plain"
          onPress={() => showMonth(-12)}
        />
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          onPress={() => showMonth(-1)}
        />
        <VStack fill>
          <Text variant="title" align="center">
            {month.format('MMMM YYYY')}
          </Text>
        </VStack>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="plain"
          onPress={() => showMonth(1)}
        />
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          variant="plain"
          onPress={() => showMonth(12)}
        />
      </HStack>
      <HStack gap={0} wrap>
        {dates.slice(0, WEEK_LENGTH).map((date) => (
          <Text key={`weekday-${date}`} variant="label" align="center" style={styles.column}>
            {parseDate(date).format('dd')}
          </Text>
        ))}
        {dates.map((date) => {
          const day = parseDate(date);
          const restingColor = day.month() === month.month() ? 'text' : 'muted';
          return (
            <Touchable
              key={date}
              aria-label={day.format('D MMMM YYYY')}
              disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
              onPress={() => onSelect(date)}
              style={[
                styles.column,
                styles.day,
                date === value && { backgroundColor: colors.primary },
              ]}
            >
              <Text align="center" color={date === value ? 'onPrimary' : restingColor}>
                {day.date()}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </>
  );
}

/** The field's value is a `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...range
}: FieldProps<Values, Output> & DateRange): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const layoutRef = useScrollOnFocus(field.ref);
  const dateText = useFormatter().formatDate(field.value, 'ddd D MMM YYYY');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldLayout ref={layoutRef} label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <FieldFrame hasError={Boolean(fieldState.error)}>
          <VStack fill>
            <Text>{dateText}</Text>
          </VStack>
          <Icon glyph={Calendar} color="muted" size={18} />
        </FieldFrame>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthGrid
            {...range}
            value={field.value}
            onSelect={(date) => {
              field.onChange(date);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  column: { width: '14.28%' },
  day: { height: HEIGHTS.touchTarget, justifyContent: 'center', borderRadius: RADII.field },
});
