import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useMemo, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { SegmentedControl } from '@/components/form/SegmentedField';
import { ListScreen } from '@/components/ListScreen';
import { Screen } from '@/components/Screen';
import { describeItemState, findItemByCode } from '@/domain/items';
import { searchItems } from '@/domain/itemSearch';
import { getBranchName } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CompactItemRow } from '@/screens/shared/CompactItemRow';
import { ScanBar } from '@/screens/shared/ScanBar';
import { type ScanFeedback, ScanFeedbackBanner } from '@/screens/shared/ScanFeedbackBanner';
import { describeError } from '@/stores/feedback';

import { ItemTotals } from './ItemTotals';
import { SingleBranchState } from './SingleBranchState';
import { describeUnknownCode, listTransfers, type TransferDirection } from './transfers';
import { TransferSheet } from './TransferSheet';
import { useTransferActions } from './useTransferActions';

function openNewTransfer(): void {
  router.push('/transfers/new');
}

function NoTransfersState({ isIncoming }: { isIncoming: boolean }): ReactElement {
  return (
    <EmptyState
      icon={isIncoming ? PackageCheck : Truck}
      title={isIncoming ? 'Nothing on its way here' : 'Nothing on its way out'}
      message={
        isIncoming
          ? 'Pieces that another branch sends wait here until you confirm their arrival.'
          : 'Pieces that you send stay here until the other branch confirms their arrival.'
      }
      action={{ label: 'Send pieces', onPress: openNewTransfer }}
    />
  );
}

export function TransfersScreen(): ReactElement {
  const params = useLocalSearchParams<{ direction?: TransferDirection }>();
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const items = useTable('items');
  const branches = useTable('branches');
  const branchCount = useActiveBranches().length;
  const [branch] = useCurrentBranch();
  const actions = useTransferActions(branch.id);
  const [query, setQuery] = useState('');
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { incoming, outgoing } = useMemo(() => listTransfers(items, branch.id), [items, branch.id]);
  const isIncoming = params.direction !== 'outgoing';
  const transfers = isIncoming ? incoming : outgoing;
  const selectedItem = transfers.find((item) => item.id === selectedId);
  const isSearching = isIncoming && query.trim() !== '';
  const rows = isSearching
    ? searchItems(items, query, (item) => item.toBranchId === branch.id).items
    : transfers;

  function receiveCode(code: string): boolean {
    const item = findItemByCode(items, code);
    if (!item) {
      if (!isSearching || rows.length === 0) setFeedback(describeUnknownCode(code));
      return false;
    }
    setQuery('');
    if (item.toBranchId !== branch.id) {
      const message = describeItemState(item, branches);
      const isAtBranch = item.status === 'in_stock' && item.branchId === branch.id;
      setFeedback(
        isAtBranch
          ? { tone: 'accent', title: 'Already here.', message }
          : { tone: 'warning', title: 'Not on its way here.', message },
      );
      return false;
    }
    // Not `useAsyncAction`, which would drop a scan made while the previous one is being stored.
    workspace.submit('receive_transfer', { itemIds: [item.id], branchId: branch.id }).then(
      () =>
        setFeedback({ tone: 'positive', title: 'Arrived.', message: `${item.name} (${item.sku})` }),
      (error: unknown) =>
        setFeedback({ tone: 'negative', title: 'Not saved.', message: describeError(error) }),
    );
    return true;
  }

  function renderRow(item: Item): ReactElement {
    const route = isIncoming
      ? `From ${getBranchName(branches, item.branchId)}`
      : `To ${getBranchName(branches, item.toBranchId)}`;
    return (
      <CompactItemRow
        item={item}
        caption={route}
        onPress={() => setSelectedId(item.id)}
        accessory={
          isIncoming && (
            <IconButton
              icon={Check}
              color="positive"
              label={`Confirm arrival of ${item.sku}`}
              onPress={() => actions.confirmArrival([item])}
            />
          )
        }
      />
    );
  }

  if (branchCount < 2 && incoming.length + outgoing.length === 0) {
    return (
      <Screen title="Transfers" label={branch.name}>
        <SingleBranchState />
      </Screen>
    );
  }

  const batchButton = isIncoming ? (
    <Button
      label={transfers.length > 1 ? 'Confirm all arrived' : 'Confirm arrival'}
      icon={CheckCheck}
      isLoading={actions.isConfirming}
      onPress={() => actions.confirmArrival(transfers)}
    />
  ) : (
    <Button
      label={transfers.length > 1 ? 'Cancel all' : 'Cancel transfer'}
      variant="secondary"
      icon={Undo2}
      onPress={() => actions.cancelTransfer(transfers)}
    />
  );

  return (
    <>
      <ListScreen
        title="Transfers"
        label={branch.name}
        actions={
          <IconButton
            icon={Plus}
            label="New transfer"
            variant="primary"
            onPress={openNewTransfer}
          />
        }
        toolbar={
          <>
            <SegmentedControl
              label="Direction"
              options={[
                {
                  value: 'incoming',
                  label: `Incoming · ${formatter.formatNumber(incoming.length)}`,
                },
                {
                  value: 'outgoing',
                  label: `Outgoing · ${formatter.formatNumber(outgoing.length)}`,
                },
              ]}
              value={isIncoming ? 'incoming' : 'outgoing'}
              onChange={(direction) => {
                setFeedback(null);
                router.setParams({ direction });
              }}
            />
            {isIncoming && incoming.length > 0 && (
              <ScanBar query={query} onChangeQuery={setQuery} onCode={receiveCode} />
            )}
            {isIncoming && feedback && <ScanFeedbackBanner feedback={feedback} />}
          </>
        }
        scrollResetKey={`${isIncoming} ${query}`}
        rows={rows}
        renderRow={renderRow}
        emptyState={
          transfers.length > 0 ? (
            <NoMatchState onClear={() => setQuery('')} />
          ) : (
            <NoTransfersState isIncoming={isIncoming} />
          )
        }
        footer={
          transfers.length > 0 &&
          !isSearching && (
            <>
              <ItemTotals items={transfers} />
              {batchButton}
            </>
          )
        }
      />
      {selectedItem && (
        <TransferSheet
          item={selectedItem}
          isIncoming={isIncoming}
          actions={actions}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
