import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { findItemByCode, isItemSellable } from '@/domain/items';
import type { Item } from '@/domain/types';
import { ItemSearchResults } from '@/screens/shared/ItemSearchResults';
import { ScanBar } from '@/screens/shared/ScanBar';
import { showToast } from '@/stores/feedback';

import { findUnavailableError, hasItem } from './cartEdits';
import type { CartHandle } from './useCart';

/** Adds items by scan or search. Search results take the place of `children`. */
export function ItemFinder({
  handle: { cart, context, addLine },
  children,
}: PropsWithChildren<{ handle: CartHandle }>): ReactElement {
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const exactMatch = isSearching ? findItemByCode(context.items, query) : undefined;
  const unavailableError = exactMatch && findUnavailableError(cart, exactMatch, context);

  function addCode(code: string): boolean {
    const item = findItemByCode(context.items, code);
    if (item) return addLine(item);
    // Typed text that is not a code is a search, and its results are already shown.
    if (isSearching) Keyboard.dismiss();
    else showToast(`No piece has the code ${code}. Try searching by name.`, 'negative');
    return false;
  }

  function selectResult(item: Item): void {
    if (!addLine(item)) return;
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <>
      <ScanBar query={query} onChangeQuery={setQuery} onCode={addCode} />
      {unavailableError && <Banner tone="negative" message={unavailableError.message} />}
      {isSearching ? (
        <ItemSearchResults
          query={query}
          isSelectable={(item) =>
            isItemSellable(item, context.branchId, cart.orderId) &&
            (item === exactMatch || !hasItem(cart, item.id))
          }
          onSelect={selectResult}
        />
      ) : (
        children
      )}
    </>
  );
}
