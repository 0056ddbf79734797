import Big from 'big.js';
import { type ReactElement, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { FormSheet } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { createRequiredText, MAX_LENGTH } from '@/domain/fieldSchemas';
import { createId, getShortReference } from '@/domain/ids';
import { describeItemState } from '@/domain/items';
import { deriveLotId, getScrapLotIdentity } from '@/domain/lots';
import type { Sale, Schemas } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';
import { PAYMENT_METHOD_OPTIONS, PAYMENT_METHOD_SCHEMA } from '@/screens/shared/Payments';
import { showToast } from '@/stores/feedback';

const VOID_SCHEMA = z.object({
  reason: createRequiredText(MAX_LENGTH.note, 'Say why this invoice is being voided'),
  method: PAYMENT_METHOD_SCHEMA,
});

/** A void returns only the items that this invoice holds. */
function StockEffect({ invoice }: { invoice: Sale }): ReactElement {
  const items = useTable('items');
  const branches = useTable('branches');
  const unaffectedItems = invoice.lines.flatMap(({ itemId }) => {
    const item = items.get(itemId);
    return item && item.holderId !== invoice.id ? [item] : [];
  });
  const sentences = unaffectedItems.map(
    (item) => `${describeItemState(item, branches)} That does not change.`,
  );
  // An item named in a review is held by the invoice without being one of its lines.
  const holdsItems = useMemo(
    () => items.getAll().some((item) => item.holderId === invoice.id),
    [items, invoice.id],
  );
  if (holdsItems || unaffectedItems.length < invoice.lines.length) {
    sentences.unshift('What was sold on it goes back into stock.');
  }
  return <Text color="muted">{sentences.join(' ')}</Text>;
}

function ExchangeEffect({
  branchId,
  exchange,
}: {
  branchId: string;
  exchange: Schemas['ExchangeLine'];
}): ReactElement {
  const formatter = useFormatter();
  const lot = useRow('rawLots', deriveLotId(getScrapLotIdentity(branchId, exchange.purity)));
  const weightOnHand = lot?.weightOnHand ?? '0';
  const shortfall = Big(exchange.weight).minus(weightOnHand);
  const weight = formatter.formatWeight(exchange.weight);
  return shortfall.gt(0) ? (
    <Banner
      tone="warning"
      title={`Old gold is ${formatter.formatWeight(shortfall)} short.`}
      message={`${weight} was taken in, and only ${formatter.formatWeight(weightOnHand)} is left to give back.`}
    />
  ) : (
    <Text color="muted">{`${weight} of old gold comes out of stock, to give back.`}</Text>
  );
}

export function VoidInvoiceSheet({
  invoice,
  onClose,
}: {
  invoice: Sale;
  onClose: () => void;
}): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const isHeld = useRow('sales', invoice.id) !== undefined;
  const hasRefund = Big(invoice.paid).gt(0);
  const form = useAppForm({
    schema: VOID_SCHEMA,
    defaultValues: { reason: '', method: invoice.payments.at(-1)?.method ?? 'cash' },
    onSubmit: async ({ reason, method }) => {
      const refund = hasRefund ? { id: createId(), method, amount: invoice.paid } : null;
      const payload = { saleId: invoice.id, reason, refund };
      // An invoice read from history cannot show a queued void, so it waits for the server.
      if (isHeld) await workspace.submit('void_invoice', payload);
      else await workspace.submitOnline('void_invoice', payload);
      showToast('Invoice voided');
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={`Void ${invoice.number ?? getShortReference(invoice.id)}?`}
      subtitle="It stays on record with a VOID mark. This can't be undone."
      form={form}
      submitLabel={
        hasRefund ? `Void and refund ${formatter.formatMoney(invoice.paid)}` : 'Void invoice'
      }
      isDestructive
      onClose={onClose}
    >
      <StockEffect invoice={invoice} />
      {invoice.exchange && (
        <ExchangeEffect branchId={invoice.branchId} exchange={invoice.exchange} />
      )}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Returned, wrong piece, billed twice…"
        onSubmit={() => Keyboard.dismiss()}
      />
      {hasRefund && (
        <SegmentedField
          control={form.control}
          name="method"
          label="Refunded by"
          options={PAYMENT_METHOD_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
