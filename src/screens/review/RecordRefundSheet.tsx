import Big from 'big.js';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { LeadAmount } from '@/components/Figures';
import { FormSheet } from '@/components/form/Form';
import { SegmentedField } from '@/components/form/SegmentedField';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createId } from '@/domain/ids';
import type { Sale } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { PAYMENT_METHOD_OPTIONS, PAYMENT_METHOD_SCHEMA } from '@/screens/shared/Payments';
import { showToast } from '@/stores/feedback';

interface RecordRefundSheetProps {
  caseId: string;
  /** A void invoice. `paid` is negative if more was refunded than had been paid. */
  invoice: Sale;
  onClose: () => void;
}

export function RecordRefundSheet({
  caseId,
  invoice,
  onClose,
}: RecordRefundSheetProps): ReactElement {
  const workspace = useWorkspace();
  const isOverRefunded = Big(invoice.paid).lt(0);
  const form = useAppForm({
    schema: z.object({ method: PAYMENT_METHOD_SCHEMA }),
    defaultValues: { method: 'cash' },
    onSubmit: ({ method }) =>
      workspace.submitOnline('record_review_refund', { caseId, paymentId: createId(), method }),
    onSaved: () => {
      onClose();
      showToast(isOverRefunded ? 'Payment recorded' : 'Refund recorded');
    },
  });
  return (
    <FormSheet
      title="Record the rest"
      subtitle={`Invoice ${invoice.number}`}
      form={form}
      submitLabel={isOverRefunded ? 'Record payment' : 'Record refund'}
      onClose={onClose}
    >
      <VStack gap={2}>
        <Text variant="label">
          {isOverRefunded ? 'To take back from the customer' : 'To hand back to the customer'}
        </Text>
        <LeadAmount amount={Big(invoice.paid).abs()} />
      </VStack>
      <SegmentedField
        control={form.control}
        name="method"
        label="Paid by"
        options={PAYMENT_METHOD_OPTIONS}
      />
    </FormSheet>
  );
}
