import { useMemo } from 'react';

import { convertToMilligrams } from '@/domain/decimals';
import { type ItemSearchResult, searchItems } from '@/domain/itemSearch';
import type { Item } from '@/domain/types';
import { type History, useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useReplica';

import { includesSoldItems, type InventoryCriteria, matchesFilters } from './inventoryFilters';

const NO_ITEMS: Item[] = [];

interface InventoryRows extends ItemSearchResult {
  history: History<Item>;
}

/** The matching items on this device, then the older sold ones that the user has loaded. */
export function useInventoryRows({ query, filters }: InventoryCriteria): InventoryRows {
  const table = useTable('items');
  const history = useHistory(
    'items',
    { status: 'sold', search: query.trim() || undefined },
    NO_ITEMS,
  );
  const result = useMemo(() => {
    const includesSold = includesSoldItems({ query, filters });
    const isListed = (item: Item): boolean =>
      (includesSold || item.status !== 'sold') && matchesFilters(item, filters);
    const matches = searchItems(table, query, isListed);
    for (const item of history.rows) {
      if (table.get(item.id) || !isListed(item)) continue;
      matches.items.push(item);
      matches.grossMilligrams += convertToMilligrams(item.grossWt);
    }
    return matches;
  }, [table, query, filters, history.rows]);
  return { ...result, history };
}
