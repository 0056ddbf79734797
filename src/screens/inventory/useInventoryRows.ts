import { useMemo } from 'react';

import { convertToMilligrams } from '@/domain/decimals';
import { type ItemSearchResult, searchItems } from '@/domain/itemSearch';
import type { Item } from '@/domain/types';
import { type History, useHistory } from '@/hooks/useHistory';
import { useTable } from '@/hooks/useReplica';

import { matchesFilters } from './inventoryFilters';
import type { InventoryCriteria } from './useInventoryCriteria';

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
    const matches = searchItems(table, query, (item) => matchesFilters(item, filters));
    for (const item of history.rows) {
      if (table.get(item.id) || !matchesFilters(item, filters)) continue;
      matches.items.push(item);
      matches.grossMilligrams += convertToMilligrams(item.grossWt);
    }
    return matches;
  }, [table, query, filters, history.rows]);
  return { ...result, history };
}
