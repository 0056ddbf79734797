/** What the signed-in role can do with an item in its current status. */
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';

import type { MenuAction } from '@/components/ActionMenu';
import type { ButtonProps } from '@/components/Button';
import { navigateBack } from '@/components/ScreenHeader';
import { isItemDeletable, isItemEditable } from '@/domain/items';
import { getBranchName } from '@/domain/replica';
import { isTransitionAllowed, type ItemAction } from '@/domain/transitions';
import type { Item } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useActiveBranches, useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useTransferActions } from '@/screens/transfers/useTransferActions';
import { confirmAction, showToast } from '@/stores/feedback';

import type { StatusChange } from './StatusChangeSheet';

type CommandName = 'startSale' | 'confirmArrival' | 'cancelTransfer' | 'deleteItem';

function useItemCommands(item: Item): Record<CommandName, () => void> {
  const workspace = useWorkspace();
  const branches = useTable('branches');
  const [currentBranch, selectBranch] = useCurrentBranch();
  const branchName = getBranchName(branches, item.branchId);
  const { cancelTransfer } = useTransferActions(currentBranch.id);

  const [startSale] = useAsyncAction(async () => {
    if (item.branchId !== currentBranch.id) {
      const isConfirmed = await confirmAction({
        title: `Switch to ${branchName}?`,
        message: `This piece is at ${branchName}, and this phone sells from ${currentBranch.name}.`,
        confirmLabel: 'Switch and sell',
      });
      if (!isConfirmed) return;
      selectBranch(item.branchId);
    }
    router.push(`/sales/new?itemId=${item.id}`);
  });

  const [confirmArrival] = useAsyncAction(async () => {
    const branchId = item.toBranchId;
    if (branchId === null) return;
    const destinationName = getBranchName(branches, branchId);
    const isConfirmed =
      branchId === currentBranch.id ||
      (await confirmAction({
        title: `Has it reached ${destinationName}?`,
        message: `This phone is at ${currentBranch.name}. The piece will be in stock at ${destinationName}.`,
        confirmLabel: 'Yes, it arrived',
      }));
    if (!isConfirmed) return;
    await workspace.submit('receive_transfer', { itemIds: [item.id], branchId });
    showToast(`${item.name} is in stock at ${destinationName}`);
  });

  const [deleteItem] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${item.name}?`,
      message:
        "It leaves your inventory, and its SKU and barcode become free. This can't be undone.",
      confirmLabel: 'Delete piece',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.submit('delete_item', { id: item.id });
    navigateBack();
    showToast(`${item.name} deleted`);
    await workspace.photoQueue.discardPhotos(({ itemId }) => itemId === item.id);
  });

  return { startSale, confirmArrival, cancelTransfer: () => cancelTransfer([item]), deleteItem };
}

interface ItemActions {
  /** The last one is the main action. */
  buttons: ButtonProps[];
  menuActions: (MenuAction | false)[];
}

export function useItemActions(
  item: Item,
  openStatusChange: (type: StatusChange) => void,
): ItemActions {
  const canSell = usePermission('sell');
  const canManageStock = usePermission('manageStock');
  const isOwner = usePermission('administer');
  const hasOtherBranch = useActiveBranches().length > 1;
  const commands = useItemCommands(item);
  const canApply = (action: ItemAction): boolean =>
    canManageStock && isTransitionAllowed(action, item);

  const buttons: (ButtonProps | false)[] = [
    canManageStock &&
      isItemEditable(item) && {
        label: 'Edit',
        onPress: () => router.push(`/items/${item.id}/edit`),
      },
    canApply('dispatch') &&
      hasOtherBranch && {
        label: 'Transfer',
        onPress: () => router.push(`/transfers/new?itemId=${item.id}`),
      },
    canApply('arrive') && {
      label: 'Confirm arrival',
      icon: Check,
      onPress: commands.confirmArrival,
    },
    canApply('restore') && { label: 'Restore', onPress: () => openStatusChange('restore_items') },
    canSell && item.status === 'in_stock' && { label: 'Sell', onPress: commands.startSale },
  ];

  const menuActions: ItemActions['menuActions'] = [
    canApply('cancel_transfer') && {
      label: 'Cancel transfer',
      description: 'Put it back in stock where it was',
      icon: Undo,
      onPress: commands.cancelTransfer,
    },
    canApply('damage') && {
      label: 'Mark damaged',
      description: "Take it out of stock until it's repaired",
      icon: Hammer,
      onPress: () => openStatusChange('mark_items_damaged'),
    },
    isOwner &&
      canApply('mark_missing') && {
        label: 'Mark missing',
        description: "Take it out of stock until it's found",
        icon: SearchX,
        onPress: () => openStatusChange('mark_items_missing'),
      },
    isOwner &&
      isItemDeletable(item) && {
        label: 'Delete',
        description: 'For a piece that was added by mistake',
        icon: Trash,
        isDestructive: true,
        onPress: commands.deleteItem,
      },
  ];

  return { buttons: buttons.filter((button) => button !== false), menuActions };
}
