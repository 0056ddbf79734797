import { sumGrossWeight } from '@/domain/counts';
import { splitIntoIdBatches } from '@/domain/itemBatches';
import type { Item } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { confirmAction, showToast } from '@/stores/feedback';

export interface TransferActions {
  confirmArrival: (items: readonly Item[]) => void;
  cancelTransfer: (items: readonly Item[]) => void;
  markMissing: (item: Item) => void;
  isConfirming: boolean;
}

export function useTransferActions(branchId: string): TransferActions {
  const workspace = useWorkspace();
  const formatter = useFormatter();

  function describeItems(items: readonly Item[]): string {
    const [first] = items;
    if (first && items.length === 1) return `${first.name} (${first.sku})`;
    const weight = formatter.formatWeight(sumGrossWeight(items));
    return `${formatter.formatCount(items.length, 'piece')} (${weight})`;
  }

  const [confirmArrival, isConfirming] = useAsyncAction(async (items: readonly Item[]) => {
    const isConfirmed =
      items.length === 1 ||
      (await confirmAction({
        title: 'Has everything arrived?',
        message: `${describeItems(items)} will go into stock at this branch.`,
        confirmLabel: 'Confirm arrival',
      }));
    if (!isConfirmed) return;
    for (const itemIds of splitIntoIdBatches(items)) {
      await workspace.submit('receive_transfer', { itemIds, branchId });
    }
    showToast(`${describeItems(items)} arrived`);
  });

  const [cancelTransfer] = useAsyncAction(async (items: readonly Item[]) => {
    const isConfirmed = await confirmAction({
      title: 'Cancel the transfer?',
      message: `${describeItems(items)} will go back into stock at the sending branch.`,
      confirmLabel: 'Cancel transfer',
      cancelLabel: 'Keep in transit',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const itemIds of splitIntoIdBatches(items)) {
      await workspace.submit('cancel_transfer', { itemIds });
    }
    showToast('Transfer cancelled');
  });

  const [markMissing] = useAsyncAction(async (item: Item) => {
    const isConfirmed = await confirmAction({
      title: 'Mark as missing?',
      message: `${describeItems([item])} will leave your stock. You can restore it if it turns up.`,
      confirmLabel: 'Mark missing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.submit('mark_items_missing', { itemIds: [item.id], note: 'Lost in transit' });
    showToast('Marked missing');
  });

  return { confirmArrival, cancelTransfer, markMissing, isConfirming };
}
