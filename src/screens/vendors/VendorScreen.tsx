import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Stat } from '@/components/Figures';
import { MissingRowScreen } from '@/components/History';
import { summarizeNames } from '@/domain/labels';
import { isPurchaseOrderOpen } from '@/domain/purchasing';
import { useFormatter } from '@/hooks/useFormatter';
import { useHistory } from '@/hooks/useHistory';
import { useRow, useTable } from '@/hooks/useReplica';
import { ContactDetailScreen, sortNewestFirst } from '@/screens/contacts/ContactDetailScreen';
import { VENDOR_KIND } from '@/screens/contacts/contactKinds';
import { PurchaseOrderRow } from '@/screens/shared/PurchaseOrderRow';

export function VendorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const vendor = useRow('vendors', id);
  const orders = useTable('purchaseOrders');
  const recentOrders = useMemo(
    () => sortNewestFirst(orders.getAll().filter((order) => order.vendorId === id)),
    [orders, id],
  );
  const history = useHistory('purchaseOrders', { vendorId: id }, recentOrders);
  if (!vendor) return <MissingRowScreen noun="Vendor" />;

  const { onTimeDeliveryPct } = vendor;
  return (
    <ContactDetailScreen
      kind={VENDOR_KIND}
      contact={vendor}
      stats={
        <>
          <Stat label="Orders" value={formatter.formatNumber(vendor.purchaseOrderCount)} />
          <Stat
            label="Open"
            value={formatter.formatNumber(recentOrders.filter(isPurchaseOrderOpen).length)}
          />
          <Stat
            label="On time"
            value={onTimeDeliveryPct === null ? '—' : formatter.formatPercent(onTimeDeliveryPct)}
          />
        </>
      }
      historyTitle="Purchase orders"
      history={history}
      renderDocument={(order) => (
        <PurchaseOrderRow
          order={order}
          title={summarizeNames(order.lines.map((line) => line.description))}
        />
      )}
      mainAction={{
        label: 'New order',
        onPress: () => router.push(`/purchases/new?vendorId=${id}`),
      }}
    />
  );
}
