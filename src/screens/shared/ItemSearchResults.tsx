import { type ReactElement, useDeferredValue } from 'react';

import { RowGroup } from '@/components/Card';
import { Text } from '@/components/Text';
import { searchItems } from '@/domain/itemSearch';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';

import { ItemRow } from './ItemRow';

const MAX_RESULTS = 20;

interface ItemSearchResultsProps {
  query: string;
  isSelectable: (item: Item) => boolean;
  onSelect: (item: Item) => void;
}

/** The first matches of a `ScanBar`'s text, for choosing one item. */
export function ItemSearchResults({
  query,
  isSelectable,
  onSelect,
}: ItemSearchResultsProps): ReactElement {
  const formatter = useFormatter();
  const { items } = searchItems(useTable('items'), useDeferredValue(query), isSelectable);
  if (items.length === 0) {
    return (
      <Text color="muted" align="center">
        No available piece matches. Check the name or code.
      </Text>
    );
  }
  return (
    <>
      <RowGroup>
        {items.slice(0, MAX_RESULTS).map((item) => (
          <ItemRow key={item.id} item={item} onPress={() => onSelect(item)} />
        ))}
      </RowGroup>
      {items.length > MAX_RESULTS && (
        <Text variant="caption" align="center">
          {`${formatter.formatNumber(items.length - MAX_RESULTS)} more. Keep typing to narrow them down.`}
        </Text>
      )}
    </>
  );
}
