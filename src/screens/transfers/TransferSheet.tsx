import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Sheet } from '@/components/Sheet';
import { getBranchName } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useTable } from '@/hooks/useReplica';
import { ItemRow } from '@/screens/shared/ItemRow';

import { getDispatchMovement } from './transfers';
import type { TransferActions } from './useTransferActions';

interface TransferSheetProps {
  item: Item;
  isIncoming: boolean;
  actions: TransferActions;
  onClose: () => void;
}

export function TransferSheet(props: TransferSheetProps): ReactElement {
  const { item, isIncoming, actions, onClose } = props;
  const formatter = useFormatter();
  const branches = useTable('branches');
  const isOwner = usePermission('administer');
  const dispatch = getDispatchMovement(item);

  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet title={isIncoming ? 'Incoming piece' : 'Outgoing piece'} onClose={onClose}>
      <RowGroup>
        <ItemRow item={item} onPress={closeBefore(() => router.push(`/items/${item.id}`))} />
      </RowGroup>
      <Card>
        <AmountLine label="From" value={getBranchName(branches, item.branchId)} />
        <AmountLine label="To" value={getBranchName(branches, item.toBranchId)} />
        {dispatch && (
          <>
            <AmountLine label="Sent" value={formatter.formatDateTime(dispatch.at)} />
            <AmountLine label="By" value={dispatch.memberName} />
            {dispatch.note ? <AmountLine label="Note" value={dispatch.note} /> : null}
          </>
        )}
      </Card>
      {isIncoming && (
        <Button
          label="Confirm arrival"
          icon={Check}
          onPress={closeBefore(() => actions.confirmArrival([item]))}
        />
      )}
      <Button
        label="Cancel transfer"
        variant="secondary"
        icon={Undo2}
        onPress={closeBefore(() => actions.cancelTransfer([item]))}
      />
      {isOwner && (
        <Button
          label="Mark missing"
          variant="destructive"
          icon={SearchX}
          onPress={closeBefore(() => actions.markMissing(item))}
        />
      )}
    </Sheet>
  );
}
