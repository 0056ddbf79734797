import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { IconTile } from '@/components/IconTile';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RuleError } from '@/domain/errors';
import { calculateNetWeight } from '@/domain/pricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useTodayRates } from '@/hooks/useToday';

import { parsePricingFields } from './itemForm';
import { calculateItemPrice } from './itemPrice';
import type { ItemForm } from './useItemForm';

/** The live net weight and price, for a form's `summary`. */
export function ItemPriceSummary({ form }: { form: ItemForm }): ReactElement {
  const formatter = useFormatter();
  const rates = useTodayRates();
  const values = useWatch({ control: form.control });
  const item = parsePricingFields(values, formatter);
  if (!item) {
    return (
      <HStack gap={12} aria-live="polite">
        <IconTile icon={Scale} tone="gold" />
        <VStack fill>
          <Text variant="caption">
            {values.grossWt
              ? 'Check the weights and amounts to see the price.'
              : "Type the weight to see today's price."}
          </Text>
        </VStack>
      </HStack>
    );
  }
  const price = calculateItemPrice(item, rates, formatter.currencyScale);
  return (
    <HStack gap={16} align="flex-start" aria-live="polite">
      <VStack gap={0} accessible>
        <Text variant="caption">Net weight</Text>
        <Text variant="figure" color="gold">
          {formatter.formatWeight(calculateNetWeight(item))}
        </Text>
      </VStack>
      <VStack fill gap={0} align="flex-end" accessible>
        <Text variant="caption">Price before tax</Text>
        {price instanceof RuleError ? (
          <Text variant="captionBold" color="warning" align="right">
            {price.message}
          </Text>
        ) : (
          <Text variant="figure" align="right">
            {formatter.formatMoney(price.lineTotal)}
          </Text>
        )}
      </VStack>
    </HStack>
  );
}
