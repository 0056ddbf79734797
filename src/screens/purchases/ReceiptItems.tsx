import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { calculateOutstandingQty, isPurchaseOrderReceivable } from '@/domain/purchasing';
import type { PurchaseLine } from '@/domain/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { ItemRow } from '@/screens/shared/ItemRow';
import { RemoveButton } from '@/screens/shared/RemoveButton';
import { confirmAction } from '@/stores/feedback';

import { LineRow } from './LineRow';
import { buildItemPreview, calculateEntryLimit, type ReceiptEntry } from './receipt';
import { useReceiptDraft } from './useReceiptDraft';
import type { OrderProps } from './withOrder';

/** The items entered for one line, each of which can be corrected or removed. */
export function ItemLineCard({ order, line }: OrderProps & { line: PurchaseLine }): ReactElement {
  const formatter = useFormatter();
  const draft = useReceiptDraft(order);
  const entries = draft.entries.filter(({ lineId }) => lineId === line.id);
  const isReceivable = isPurchaseOrderReceivable(order);
  const dueCount = isReceivable ? calculateOutstandingQty(line).toNumber() : 0;
  const itemFormPath = `/purchases/${order.id}/item?lineId=${line.id}`;
  const [removeEntry] = useAsyncAction(async (entry: ReceiptEntry) => {
    const isConfirmed = await confirmAction({
      title: 'Remove this piece?',
      message: `What you entered for ${entry.item.name} (${entry.item.sku}) will be lost.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await draft.removeEntries([entry]);
  });
  return (
    <RowGroup>
      <LineRow
        line={line}
        subtitle={`${formatter.formatCount(dueCount, 'piece')} due`}
        value={`${formatter.formatNumber(entries.length)} entered`}
        valueColor={entries.length > dueCount ? 'negative' : 'muted'}
      />
      {entries.map((entry) => (
        <ItemRow
          key={entry.item.id}
          item={buildItemPreview(entry, order)}
          leading={null}
          detail={undefined}
          onPress={() => router.push(`${itemFormPath}&itemId=${entry.item.id}`)}
          accessory={<RemoveButton name={entry.item.sku} onPress={() => removeEntry(entry)} />}
        />
      ))}
      {isReceivable && entries.length < calculateEntryLimit(line) && (
        <Row
          title="Add piece"
          titleColor="accent"
          leading={<IconTile icon={Plus} />}
          onPress={() => router.push(itemFormPath)}
        />
      )}
    </RowGroup>
  );
}

export function RejectedReceiptNotice({ order }: OrderProps): ReactElement | null {
  const formatter = useFormatter();
  const { rejectedReceipt } = useReceiptDraft(order);
  const [restoreEntries, isRestoring] = useAsyncAction(async () => {
    await rejectedReceipt?.restoreEntries();
  });
  if (!rejectedReceipt) return null;
  return (
    <>
      <Banner tone="negative" title="A receipt wasn't saved." message={rejectedReceipt.reason} />
      <Button
        variant="secondary"
        label={`Bring back its ${formatter.formatCount(rejectedReceipt.itemCount, 'piece')}`}
        isLoading={isRestoring}
        onPress={restoreEntries}
      />
    </>
  );
}
