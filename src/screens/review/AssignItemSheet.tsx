import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup, Section } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { describeItemState, findItemByCode } from '@/domain/items';
import { isTransitionAllowed } from '@/domain/transitions';
import type { Item, ReviewCase, Sale } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ItemRow } from '@/screens/shared/ItemRow';
import { ItemSearchResults } from '@/screens/shared/ItemSearchResults';
import { ScanBar } from '@/screens/shared/ScanBar';
import { confirmAction, showToast } from '@/stores/feedback';

function isItemAssignable(item: Item): boolean {
  return isTransitionAllowed('sell_after_review', item);
}

interface AssignItemSheetProps {
  reviewCase: ReviewCase;
  invoice: Sale;
  onClose: () => void;
}

/** Names the item that really left the shop on an invoice whose billed item was unavailable. */
export function AssignItemSheet({
  reviewCase,
  invoice,
  onClose,
}: AssignItemSheetProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const items = useTable('items');
  const branches = useTable('branches');
  const [query, setQuery] = useState('');
  const [scanError, setScanError] = useState<string | null>(null);
  const billedLine = invoice.lines.find((line) => line.itemId === reviewCase.itemId);
  const billedItem = items.get(reviewCase.itemId);

  const [assignItem] = useAsyncAction(async (item: Item) => {
    const isConfirmed = await confirmAction({
      title: 'Was this the piece?',
      message: `${describeItemState(item, branches)} It weighs ${formatter.formatWeight(item.grossWt)}, and will be marked sold on invoice ${invoice.number}. The invoice's amounts stay as they are.`,
      confirmLabel: 'Mark it sold',
    });
    if (!isConfirmed) return;
    onClose();
    await workspace.submitOnline('assign_review_item', { caseId: reviewCase.id, itemId: item.id });
    showToast(`${item.sku} is marked sold`);
  });

  function assignItemByCode(code: string): boolean {
    const item = findItemByCode(items, code);
    if (!item || !isItemAssignable(item)) {
      setScanError(item ? describeItemState(item, branches) : `No piece has the code ${code}.`);
      return false;
    }
    setScanError(null);
    assignItem(item);
    return true;
  }

  function changeQuery(text: string): void {
    setScanError(null);
    setQuery(text);
  }

  return (
    <Sheet
      title="Which piece was handed over?"
      subtitle={
        billedLine &&
        `Billed: ${billedLine.name} · ${billedLine.sku} · ${formatter.formatWeight(billedLine.grossWt)}`
      }
      toolbar={<ScanBar query={query} onChangeQuery={changeQuery} onCode={assignItemByCode} />}
      onClose={onClose}
    >
      {scanError !== null && <Banner tone="negative" message={scanError} />}
      {query === '' && billedItem && isItemAssignable(billedItem) && (
        <Section title="The billed piece">
          <RowGroup>
            <ItemRow item={billedItem} onPress={() => assignItem(billedItem)} />
          </RowGroup>
        </Section>
      )}
      <Section title={query === '' ? 'Unsold pieces' : 'Matches'}>
        <ItemSearchResults
          query={query}
          isSelectable={(item) => isItemAssignable(item) && (query !== '' || item !== billedItem)}
          onSelect={assignItem}
        />
      </Section>
    </Sheet>
  );
}
