import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RuleError } from '@/domain/errors';
import { calculateNetWeight } from '@/domain/pricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useTodayRates } from '@/hooks/useToday';

import { parsePricingFields } from './itemForm';
import { calculateItemPrice } from './itemPrice';
import type { ItemForm } from './useItemForm';

const NO_VALUE = '—';

/** The live net weight and price, for a form's `summary`. */
export function ItemPriceSummary({ form }: { form: ItemForm }): ReactElement {
  const formatter = useFormatter();
  const rates = useTodayRates();
  const item = parsePricingFields(useWatch({ control: form.control }), formatter);
  const price = item && calculateItemPrice(item, rates, formatter.currencyScale);
  return (
    <HStack gap={16} align="flex-start" aria-live="polite">
      <VStack gap={0} accessible>
        <Text variant="caption">Net weight</Text>
        <Text variant="figure" color={item ? 'gold' : 'muted'}>
          {item ? formatter.formatWeight(calculateNetWeight(item)) : NO_VALUE}
        </Text>
      </VStack>
      <VStack fill gap={0} align="flex-end" accessible>
        <Text variant="caption">Price before tax</Text>
        {price instanceof RuleError ? (
          <Text variant="captionBold" color="warning" align="right">
            {price.message}
          </Text>
        ) : (
          <Text variant="figure" color={price ? 'text' : 'muted'} align="right">
            {price ? formatter.formatMoney(price.lineTotal) : NO_VALUE}
          </Text>
        )}
      </VStack>
    </HStack>
  );
}
