/** Search over keys that are computed once per item, newest item first. */
import { convertToMilligrams } from './decimals';
import { normalizeBarcode } from './items';
import { createSortedIndex } from './sortedIndex';
import type { Table } from './table';
import type { Item } from './types';

export interface ItemSearchResult {
  items: Item[];
  grossMilligrams: number;
}

const getEntries = createSortedIndex((item: Item) => ({
  item,
  sortKey: item.createdAt + item.id,
  searchKey: `${item.name} ${item.sku} ${normalizeBarcode(item.barcode ?? '')}`.toLowerCase(),
  grossMilligrams: convertToMilligrams(item.grossWt),
}));

export function splitSearchTerms(query: string): string[] {
  return query.toLowerCase().split(/\s+/).filter(Boolean);
}

/** Every word of `query` must occur in the name, SKU or barcode. */
export function searchItems(
  items: Table<Item>,
  query: string,
  predicate: (item: Item) => boolean,
): ItemSearchResult {
  let entries = getEntries(items);
  for (const term of splitSearchTerms(query)) {
    entries = entries.filter((entry) => entry.searchKey.includes(term));
  }
  const result: ItemSearchResult = { items: [], grossMilligrams: 0 };
  entries.forEach((entry) => {
    if (!predicate(entry.item)) return;
    result.items.push(entry.item);
    result.grossMilligrams += entry.grossMilligrams;
  });
  return result;
}
