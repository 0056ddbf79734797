import PackageX from 'lucide-react-native/icons/package-x';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { AmountLine } from '@/components/Figures';
import { FormScreen } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { createId } from '@/domain/ids';
import { calculateOutstandingQty, isPurchaseOrderReceivable } from '@/domain/purchasing';
import { getBranchName } from '@/domain/replica';
import type { PurchaseLine, PurchaseOrder } from '@/domain/types';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatPurchaseOrderNumber } from '@/screens/shared/PurchaseOrderRow';
import { showError, showToast } from '@/stores/feedback';

import { LineRow } from './LineRow';
import { formatLineQuantity, UNIT_BY_LINE_KIND } from './purchaseLines';
import {
  buildReceiptLines,
  calculateReceiptValue,
  createReceiptSchema,
  listLotLines,
  type LotQuantities,
} from './receipt';
import { ItemLineCard, RejectedReceiptNotice } from './ReceiptItems';
import { useReceiptDraft } from './useReceiptDraft';
import { type OrderProps, withOrder } from './withOrder';

const TITLE = 'Receive goods';

const REFUSAL_BY_STATUS: Partial<Record<PurchaseOrder['status'], string>> = {
  draft: "This order hasn't been approved yet. The owner must approve it first.",
  received: 'This order is already complete. Create a new one for more goods.',
  cancelled: 'This order was cancelled. Create a new one for these goods.',
};

interface LotLineCardProps {
  form: AppForm<LotQuantities, LotQuantities>;
  line: PurchaseLine;
}

function LotLineCard({ form, line }: LotLineCardProps): ReactElement {
  const formatter = useFormatter();
  const outstandingQty = calculateOutstandingQty(line);
  const unit = UNIT_BY_LINE_KIND[line.kind];

  function fillOutstandingQty(): void {
    const text = formatter.formatInput(outstandingQty.toFixed());
    form.setValue(line.id, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card style={styles.lotCard}>
      <LineRow
        isFlush
        line={line}
        subtitle={`${formatLineQuantity(line, outstandingQty, formatter)} due`}
        value={undefined}
      />
      <TextField
        control={form.control}
        name={line.id}
        label={`${line.description} received`}
        kind={unit === 'pc' ? 'integer' : 'decimal'}
        placeholder="0"
        unit={unit}
        accessory={<Button variant="link" label="All due" onPress={fillOutstandingQty} />}
      />
    </Card>
  );
}

function ReceiptForm({ order }: OrderProps): ReactElement {
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const branchName = getBranchName(useTable('branches'), order.branchId);
  const { entries, removeEntries } = useReceiptDraft(order);
  const schema = createReceiptSchema(order, formatter);
  const form = useAppForm({
    schema,
    defaultValues: Object.fromEntries(listLotLines(order).map(({ id }) => [id, ''])),
    onSubmit: async (quantities) => {
      const lines = buildReceiptLines(order, quantities, entries);
      await workspace.submit('receive_goods', { id: createId(), purchaseOrderId: order.id, lines });
      showToast('Goods added to stock');
      // The receipt is queued, so a failure here must not invite a second submit.
      await removeEntries(entries).catch(showError);
    },
    onSaved: navigateBack,
  });
  const typedQuantities = useWatch({ control: form.control });
  const quantities = schema.safeParse(typedQuantities).data;
  const value =
    quantities && calculateReceiptValue(order, quantities, entries, formatter.currencyScale);
  // A line that another client completed stays visible while it holds input, so it can be cleared.
  const visibleLines = order.lines.filter(
    (line) =>
      calculateOutstandingQty(line).gt(0) ||
      Boolean(typedQuantities[line.id]) ||
      entries.some(({ lineId }) => lineId === line.id),
  );
  return (
    <FormScreen
      title={TITLE}
      label={formatPurchaseOrderNumber(order)}
      form={form}
      submitLabel="Add to stock"
      summary={
        <AmountLine
          isEmphasized
          label="Value received"
          value={value ? formatter.formatMoney(value) : '—'}
        />
      }
    >
      <RejectedReceiptNotice order={order} />
      <Text variant="caption">{`Enter what arrived at ${branchName}. The rest stays due.`}</Text>
      {visibleLines.map((line) =>
        line.kind === 'item' ? (
          <ItemLineCard key={line.id} order={order} line={line} />
        ) : (
          <LotLineCard key={line.id} form={form} line={line} />
        ),
      )}
    </FormScreen>
  );
}

/** Still lists any items that were entered, so their details are not lost with the order. */
function ReceiptRefusal({ order }: OrderProps): ReactElement {
  const { entries } = useReceiptDraft(order);
  return (
    <Screen title={TITLE} label={formatPurchaseOrderNumber(order)}>
      <RejectedReceiptNotice order={order} />
      <EmptyState
        icon={PackageX}
        tone="warning"
        title="Can't receive goods"
        message={REFUSAL_BY_STATUS[order.status] ?? ''}
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
      {order.lines
        .filter(({ id }) => entries.some(({ lineId }) => lineId === id))
        .map((line) => (
          <ItemLineCard key={line.id} order={order} line={line} />
        ))}
    </Screen>
  );
}

function ReceiveGoods({ order }: OrderProps): ReactElement {
  // The form stays mounted when its own receipt completes the order.
  const [hasBeenReceivable, setHasBeenReceivable] = useState(isPurchaseOrderReceivable(order));
  if (!hasBeenReceivable && isPurchaseOrderReceivable(order)) setHasBeenReceivable(true);
  return hasBeenReceivable ? <ReceiptForm order={order} /> : <ReceiptRefusal order={order} />;
}

export const ReceiveGoodsScreen = withOrder(ReceiveGoods);

const styles = StyleSheet.create({
  lotCard: { gap: 4, paddingTop: 4, paddingHorizontal: 14, paddingBottom: 14 },
});
