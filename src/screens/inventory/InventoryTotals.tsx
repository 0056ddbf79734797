import { type ReactElement, useMemo } from 'react';

import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { convertToGrams } from '@/domain/decimals';
import type { Formatter } from '@/domain/formatter';
import type { ItemSearchResult } from '@/domain/itemSearch';
import { ITEM_STATUS_LABELS } from '@/domain/labels';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

const UNAVAILABLE_STATUSES = ['reserved', 'in_transit', 'damaged', 'missing'] as const;

/** "3 reserved, 1 damaged", or an empty string if every item is in stock. */
function describeUnavailableItems(items: readonly Item[], formatter: Formatter): string {
  const unavailableItems = items.filter((item) => item.status !== 'in_stock');
  return UNAVAILABLE_STATUSES.flatMap((status) => {
    const count = unavailableItems.filter((item) => item.status === status).length;
    const label = ITEM_STATUS_LABELS[status].toLowerCase();
    return count > 0 ? `${formatter.formatNumber(count)}\u00a0${label}` : [];
  }).join(', ');
}

interface InventoryTotalsProps extends ItemSearchResult {
  /** True with no search and no status filter, when `items` is all the unsold stock. */
  isUnsoldList: boolean;
}

/** The totals of the listed rows, and what they hold beyond the header's in-stock count. */
export function InventoryTotals(props: InventoryTotalsProps): ReactElement {
  const { items, grossMilligrams, isUnsoldList } = props;
  const formatter = useFormatter();
  const unavailableText = useMemo(
    () => (isUnsoldList ? describeUnavailableItems(items, formatter) : ''),
    [isUnsoldList, items, formatter],
  );
  return (
    <VStack gap={0} accessible>
      <HStack justify="space-between" wrap style={{ rowGap: 0 }}>
        <Text variant="captionBold">
          {formatter.formatCount(items.length, isUnsoldList ? 'unsold piece' : 'piece')}
        </Text>
        <Text variant="captionBold">
          {`${formatter.formatWeight(convertToGrams(grossMilligrams))} gross`}
        </Text>
      </HStack>
      {unavailableText !== '' && <Text variant="caption">{`Includes ${unavailableText}`}</Text>}
    </VStack>
  );
}
