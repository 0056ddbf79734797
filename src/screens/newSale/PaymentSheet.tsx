import Big from 'big.js';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { AmountLine } from '@/components/Figures';
import { FormSheet } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RuleError } from '@/domain/errors';
import type { Customer } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { PAYMENT_METHOD_OPTIONS } from '@/screens/shared/Payments';

import { type Allocation, listCashSuggestions } from './tenders';
import { TotalLine } from './TotalLine';
import { useTenderForm } from './useTenderForm';

/** The server's limit on the payments of one posting. */
const MAX_TENDERS = 10;

function AllocationSummary({
  total,
  allocation,
}: {
  total: string;
  allocation?: Allocation;
}): ReactElement {
  const formatter = useFormatter();
  if (!allocation || (allocation.change.eq(0) && allocation.balance.eq(0))) {
    return <TotalLine label="Total" amount={total} />;
  }
  return (
    <>
      <AmountLine label="Total" value={formatter.formatMoney(total)} />
      {allocation.change.gt(0) ? (
        <TotalLine label="Change" amount={allocation.change} color="positive" />
      ) : (
        <TotalLine label="Left to pay" amount={allocation.balance} color="warning" />
      )}
    </>
  );
}

interface PaymentSheetProps {
  total: string;
  /** Undefined for a walk-in sale, which must be paid in full. */
  customer: Customer | undefined;
  onPost: (allocation: Allocation) => Promise<void>;
  onClose: () => void;
}

/** Opens on the whole total in cash, so the commonest sale needs no typing. */
export function PaymentSheet({
  total,
  customer,
  onPost,
  onClose,
}: PaymentSheetProps): ReactElement {
  const formatter = useFormatter();
  const tenderForm = useTenderForm(total, onPost);
  const { form, fields, typedTenders, allocation } = tenderForm;
  const { control } = form;
  const hasAmountDue = Big(total).gt(0);
  const isCashOnly = fields.length === 1 && typedTenders[0]?.method === 'cash';

  return (
    <FormSheet
      title="Take payment"
      subtitle={customer?.name ?? 'Walk-in · pays in full'}
      form={form}
      submitLabel={fields.length === 0 && hasAmountDue ? 'Post unpaid' : 'Confirm and post'}
      onClose={onClose}
      summary={
        <>
          {allocation instanceof RuleError && form.errorMessage === undefined && (
            <Banner tone="negative" message={allocation.message} />
          )}
          <AllocationSummary
            total={total}
            allocation={allocation instanceof RuleError ? undefined : allocation}
          />
        </>
      }
    >
      {fields.map((field, index) => {
        const suffix = fields.length > 1 ? ` (payment ${index + 1})` : '';
        return (
          <Fragment key={field.id}>
            {index > 0 && <Divider />}
            <SegmentedField
              control={control}
              name={`tenders.${index}.method`}
              label={`Paid by${suffix}`}
              options={PAYMENT_METHOD_OPTIONS}
            />
            <TextField
              control={control}
              name={`tenders.${index}.amount`}
              label={(typedTenders[index]?.method === 'cash' ? 'Cash received' : 'Amount') + suffix}
              kind="decimal"
              placeholder="0"
              onChangeText={() => tenderForm.handleAmountChange(index)}
              onSubmit={() => Keyboard.dismiss()}
              unit={formatter.currencySymbol}
              accessory={
                fields.length > 1 && (
                  <IconButton
                    icon={X}
                    label={`Remove payment ${index + 1}`}
                    variant="plain"
                    color="muted"
                    onPress={() => tenderForm.removeTender(index)}
                  />
                )
              }
            />
          </Fragment>
        );
      })}
      {isCashOnly && (
        <ChipRow>
          {listCashSuggestions(total).map((amount) => (
            <Chip
              key={amount}
              label={formatter.formatMoney(amount, 0)}
              isSelected={typedTenders[0]?.amount === amount}
              onPress={() => form.setValue('tenders.0.amount', amount, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      {fields.length === 0 && (
        <Text color="muted">
          {hasAmountDue
            ? "The total goes on the customer's balance. Record payments on the invoice as they come in."
            : 'There is nothing to pay.'}
        </Text>
      )}
      {hasAmountDue && (
        <HStack wrap style={{ rowGap: 0 }}>
          {fields.length < MAX_TENDERS && (
            <Chip
              label={fields.length > 0 ? 'Split payment' : 'Add a payment'}
              icon={fields.length > 0 ? Split : Plus}
              onPress={tenderForm.addTender}
            />
          )}
          {customer && fields.length > 0 && (
            <Chip label="Pay later" icon={Clock} onPress={() => tenderForm.removeTender()} />
          )}
        </HStack>
      )}
    </FormSheet>
  );
}
