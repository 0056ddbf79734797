import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { addDays } from '@/domain/dates';
import { createId } from '@/domain/ids';
import { useCurrentBranch, useRow } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useWorkspace } from '@/hooks/useWorkspace';

import { OrderForm } from './OrderForm';

const DEFAULT_LEAD_TIME_DAYS = 7;

export function NewOrderScreen(): ReactElement {
  const workspace = useWorkspace();
  const vendor = useRow('vendors', useLocalSearchParams<{ vendorId?: string }>().vendorId);
  const [branch] = useCurrentBranch();
  const today = useToday();
  const [id] = useState(createId);
  return (
    <OrderForm
      title="New order"
      label="Purchases"
      defaultValues={{
        vendorId: vendor?.id ?? '',
        branchId: branch.id,
        expectedDate: addDays(today, DEFAULT_LEAD_TIME_DAYS),
        note: '',
        lines: [],
      }}
      onSubmit={(output) => workspace.submit('create_purchase_order', { ...output, id })}
      onSaved={() => router.replace(`/purchases/${id}`)}
    />
  );
}
