import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { MissingRowScreen } from '@/components/History';
import type { PurchaseOrder } from '@/domain/types';
import { useRowLookup } from '@/hooks/useHistory';

export interface OrderProps {
  order: PurchaseOrder;
}

/** Gives a screen the order that the route's `id` names, or shows why there is none. */
export function withOrder(Component: ComponentType<OrderProps>): ComponentType {
  return function OrderRoute(): ReactElement {
    const lookup = useRowLookup('purchaseOrders', useLocalSearchParams<{ id: string }>().id);
    if (!lookup.row) return <MissingRowScreen noun="Order" lookup={lookup} />;
    return <Component order={lookup.row} />;
  };
}
