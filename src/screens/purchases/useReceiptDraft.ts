import type { PurchaseOrder } from '@/domain/types';
import { useTable } from '@/hooks/useReplica';
import { useLocalValue, useSyncState, useWorkspace } from '@/hooks/useWorkspace';
import type { LocalValue } from '@/offline/localValues';
import type { OutboxEntry } from '@/offline/outbox';

import type { ReceiptEntry } from './receipt';

/** For all orders: a line id is unique across them. */
const RECEIPT_ENTRIES: LocalValue<ReceiptEntry[]> = { name: 'receiptEntries', defaultValue: [] };

interface RejectedReceipt {
  reason: string;
  itemCount: number;
  /** Moves its items back into the draft. */
  restoreEntries: () => Promise<void>;
}

export interface ReceiptDraft {
  entries: ReceiptEntry[];
  /** Adds each entry, or replaces the one with its item id. */
  saveEntries: (entries: readonly ReceiptEntry[]) => Promise<void>;
  removeEntries: (entries: readonly ReceiptEntry[]) => Promise<void>;
  /** A receipt of items for this order that the server refused. */
  rejectedReceipt: RejectedReceipt | undefined;
}

function listEntriesOfMutation({ mutation }: OutboxEntry, orderId: string): ReceiptEntry[] {
  if (mutation.type !== 'receive_goods' || mutation.payload.purchaseOrderId !== orderId) return [];
  return mutation.payload.lines.flatMap(({ lineId, items }) =>
    items.map((item) => ({ lineId, item })),
  );
}

/** The items entered for an order's next receipt. Each is stored as soon as it is entered. */
export function useReceiptDraft(order: PurchaseOrder): ReceiptDraft {
  const { engine, localValues } = useWorkspace();
  const [storedEntries] = useLocalValue(RECEIPT_ENTRIES);
  const items = useTable('items');
  const rejectedEntry = useSyncState(({ rejectedEntries }) =>
    rejectedEntries.find((entry) => listEntriesOfMutation(entry, order.id).length > 0),
  );

  function saveEntries(savedEntries: readonly ReceiptEntry[]): Promise<void> {
    return localValues.updateValue(RECEIPT_ENTRIES, (entries) =>
      Array.from(
        new Map([...entries, ...savedEntries].map((entry) => [entry.item.id, entry])).values(),
      ),
    );
  }

  function removeEntries(removedEntries: readonly ReceiptEntry[]): Promise<void> {
    const itemIds = new Set(removedEntries.map(({ item }) => item.id));
    return localValues.updateValue(RECEIPT_ENTRIES, (entries) =>
      entries.filter(({ item }) => !itemIds.has(item.id)),
    );
  }

  function describeRejection(outboxEntry: OutboxEntry): RejectedReceipt {
    const entries = listEntriesOfMutation(outboxEntry, order.id);
    return {
      reason: outboxEntry.rejection?.message ?? '',
      itemCount: entries.length,
      restoreEntries: async () => {
        await saveEntries(entries);
        await engine.dismissRejection(outboxEntry);
      },
    };
  }

  return {
    // An item is in the replica already if the app stopped between queuing a receipt and clearing it.
    entries: storedEntries.filter(
      ({ lineId, item }) => order.lines.some(({ id }) => id === lineId) && !items.get(item.id),
    ),
    saveEntries,
    removeEntries,
    rejectedReceipt: rejectedEntry && describeRejection(rejectedEntry),
  };
}
