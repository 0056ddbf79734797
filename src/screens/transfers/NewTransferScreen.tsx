import { router, useLocalSearchParams } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/components/ScreenHeader';
import { VStack } from '@/components/Stack';
import { MAX_BATCH_ITEMS } from '@/domain/itemBatches';
import { findItemByCode } from '@/domain/items';
import { ITEM_STATUS_LABELS } from '@/domain/labels';
import { getBranchName } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useActiveBranches, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { CompactItemRow } from '@/screens/shared/CompactItemRow';
import { ItemSearchResults } from '@/screens/shared/ItemSearchResults';
import { RemoveButton } from '@/screens/shared/RemoveButton';
import { ScanBar } from '@/screens/shared/ScanBar';
import { type ScanFeedback, ScanFeedbackBanner } from '@/screens/shared/ScanFeedbackBanner';

import { DispatchSheet } from './DispatchSheet';
import { ItemTotals } from './ItemTotals';
import { SingleBranchState } from './SingleBranchState';
import { describeUnknownCode, findDispatchRefusal, isItemDispatchable } from './transfers';

function BatchEditor({ initialItemId }: { initialItemId?: string }): ReactElement {
  const items = useTable('items');
  const branches = useTable('branches');
  const [currentBranch] = useCurrentBranch();
  const initialItem = items.get(initialItemId);
  const [branchId] = useState(initialItem?.branchId ?? currentBranch.id);
  const [feedback, setFeedback] = useState<ScanFeedback | null>(
    initialItem ? findDispatchRefusal(initialItem, { branchId, itemIds: [] }, branches) : null,
  );
  const [itemIds, setItemIds] = useState(initialItem && !feedback ? [initialItem.id] : []);
  const [step, setStep] = useState<'items' | 'destination' | 'sent'>(
    itemIds.length > 0 ? 'destination' : 'items',
  );
  const [query, setQuery] = useState('');
  const batchItems = itemIds.flatMap((id) => items.get(id) ?? []);
  const isSearching = query.trim() !== '';

  useDiscardGuard(step !== 'sent' && itemIds.some((id) => id !== initialItemId));
  // Navigation waits for the render that switches the discard guard off.
  useEffect(() => {
    if (step !== 'sent') return;
    if (initialItemId) navigateBack();
    else router.dismissTo('/transfers?direction=outgoing');
  }, [step, initialItemId]);

  function addItem(item: Item): boolean {
    const refusal = findDispatchRefusal(item, { branchId, itemIds }, branches);
    setQuery('');
    setFeedback(
      refusal ?? { tone: 'positive', title: 'Added.', message: `${item.name} (${item.sku})` },
    );
    // Two codes in one camera frame arrive before the next render.
    if (!refusal) setItemIds((ids) => [...new Set([item.id, ...ids])]);
    return !refusal;
  }

  function addCode(code: string): boolean {
    // The camera keeps scanning behind the sheet, where an addition would go unseen.
    if (step !== 'items') return false;
    const item = findItemByCode(items, code);
    if (!item) setFeedback(describeUnknownCode(code));
    return item !== undefined && addItem(item);
  }

  function removeItem(item: Item): void {
    setFeedback(null);
    setItemIds((ids) => ids.filter((id) => id !== item.id));
  }

  return (
    <>
      <ListScreen
        title="New transfer"
        label={`From ${getBranchName(branches, branchId)}`}
        toolbar={
          <>
            <ScanBar query={query} onChangeQuery={setQuery} onCode={addCode} />
            {feedback && <ScanFeedbackBanner feedback={feedback} />}
          </>
        }
        scrollResetKey={query}
        rows={isSearching ? [] : batchItems}
        renderRow={(item) => (
          <CompactItemRow
            item={item}
            // Another phone may have taken the item since it was added.
            caption={item.status === 'in_stock' ? undefined : ITEM_STATUS_LABELS[item.status]}
            accessory={<RemoveButton name={item.sku} onPress={() => removeItem(item)} />}
          />
        )}
        emptyState={
          isSearching ? (
            <VStack>
              <ItemSearchResults
                query={query}
                isSelectable={(item) =>
                  isItemDispatchable(item, branchId) && !itemIds.includes(item.id)
                }
                onSelect={addItem}
              />
            </VStack>
          ) : (
            <EmptyState
              icon={ScanBarcode}
              title="Add the pieces to send"
              message={`Scan each tag as you pack it, or search by name. One transfer holds up to ${MAX_BATCH_ITEMS} pieces.`}
            />
          )
        }
        footer={
          batchItems.length > 0 && (
            <>
              <ItemTotals items={batchItems} />
              <Button label="Choose branch" onPress={() => setStep('destination')} />
            </>
          )
        }
      />
      {step === 'destination' && (
        <DispatchSheet
          items={batchItems}
          fromBranchId={branchId}
          onSent={() => setStep('sent')}
          onClose={() => setStep('items')}
        />
      )}
    </>
  );
}

export function NewTransferScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  if (useActiveBranches().length > 1) return <BatchEditor initialItemId={itemId} />;
  return (
    <Screen title="New transfer">
      <SingleBranchState />
    </Screen>
  );
}
