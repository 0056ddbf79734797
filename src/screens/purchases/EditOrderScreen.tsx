import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { navigateBack } from '@/components/ScreenHeader';
import { pickChangedFields } from '@/domain/changedFields';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatPurchaseOrderNumber } from '@/screens/shared/PurchaseOrderRow';

import { ORDER_SCHEMA, OrderForm } from './OrderForm';
import { convertToLineInput } from './purchaseLines';
import { type OrderProps, withOrder } from './withOrder';

function EditOrder({ order }: OrderProps): ReactElement {
  const workspace = useWorkspace();
  // A later change from another client neither closes the form nor counts as an edit made here.
  const [{ id, status, vendorId, branchId, expectedDate, note, lines }] = useState(order);
  const header = { title: 'Edit order', label: formatPurchaseOrderNumber(order) };
  if (status !== 'draft') {
    return (
      <Screen {...header}>
        <EmptyState
          icon={Lock}
          title="Only a draft can be edited"
          message="To buy something different, create a new order."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
        />
      </Screen>
    );
  }
  const defaultValues = {
    vendorId,
    branchId,
    expectedDate,
    note: note ?? '',
    lines: lines.map(convertToLineInput),
  };
  return (
    <OrderForm
      {...header}
      defaultValues={defaultValues}
      onSubmit={async (output) => {
        const changes = pickChangedFields(ORDER_SCHEMA.parse(defaultValues), output);
        if (Object.keys(changes).length === 0) return;
        await workspace.submit('update_purchase_order', { ...changes, id });
      }}
      onSaved={navigateBack}
    />
  );
}

export const EditOrderScreen = withOrder(EditOrder);
