/** Payments, for invoices and for purchase orders. */
import Big from 'big.js';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import type { IconGlyph } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row, type RowProps } from '@/components/Row';
import { createRequiredDecimal, getMoneyLimits } from '@/domain/fieldSchemas';
import { createId } from '@/domain/ids';
import { listOptions, PAYMENT_METHOD_LABELS } from '@/domain/labels';
import type { Payment, PaymentMethod, Schemas } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';

export const PAYMENT_METHOD_SCHEMA = z.enum(['cash', 'card', 'transfer', 'other']);
export const PAYMENT_METHOD_OPTIONS = listOptions(PAYMENT_METHOD_LABELS);

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconGlyph> = {
  cash: Banknote,
  card: CreditCard,
  transfer: Landmark,
  other: Wallet,
};

/** Any `Row` prop overrides the default. */
export function PaymentRow({
  payment,
  ...overrides
}: { payment: Payment } & Partial<RowProps>): ReactElement {
  const formatter = useFormatter();
  const isRefund = Big(payment.amount).lt(0);
  const methodLabel = PAYMENT_METHOD_LABELS[payment.method];
  return (
    <Row
      title={isRefund ? `Refund · ${methodLabel}` : methodLabel}
      subtitle={`${formatter.formatDateTime(payment.at, 'D MMM, HH:mm')} · ${payment.memberName}`}
      leading={
        <IconTile
          icon={PAYMENT_METHOD_ICONS[payment.method]}
          tone={isRefund ? 'negative' : 'accent'}
        />
      }
      value={formatter.formatMoney(payment.amount)}
      valueColor={isRefund ? 'negative' : 'text'}
      {...overrides}
    />
  );
}

interface RecordPaymentSheetProps {
  /** The amount is prefilled with it. An `overpayment` refusal shows on the amount field. */
  balance: Big;
  /** "Balance due", "Amount owed". */
  balanceLabel: string;
  onRecord: (payment: Schemas['PaymentInput']) => Promise<void>;
  onClose: () => void;
}

export function RecordPaymentSheet({
  balance,
  balanceLabel,
  onRecord,
  onClose,
}: RecordPaymentSheetProps): ReactElement {
  const formatter = useFormatter();
  const { locale, currencyScale } = formatter;
  const form = useAppForm({
    schema: z.object({
      method: PAYMENT_METHOD_SCHEMA,
      amount: createRequiredDecimal(locale, getMoneyLimits(currencyScale), 'Enter the amount paid'),
    }),
    defaultValues: {
      method: 'cash',
      amount: formatter.formatInput(balance.toFixed(currencyScale)),
    },
    onSubmit: (payment) => onRecord({ ...payment, id: createId() }),
    onSaved: onClose,
    fieldByErrorCode: { overpayment: 'amount' },
  });
  return (
    <FormSheet
      title="Record payment"
      subtitle={`${balanceLabel} ${formatter.formatMoney(balance)}`}
      form={form}
      submitLabel="Save payment"
      onClose={onClose}
    >
      <SegmentedField
        control={form.control}
        name="method"
        label="Paid by"
        options={PAYMENT_METHOD_OPTIONS}
      />
      <TextField
        control={form.control}
        name="amount"
        label="Amount"
        kind="decimal"
        unit={formatter.currencySymbol}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}
