import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { Avatar, IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { calculateCustomerBalances } from '@/domain/sales';
import type { Customer } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';

interface CustomerCardProps {
  /** Undefined for a walk-in sale. */
  customer: Customer | undefined;
  onPress: () => void;
}

export function CustomerCard({ customer, onPress }: CustomerCardProps): ReactElement {
  const formatter = useFormatter();
  const sales = useTable('sales');
  const balance = customer && calculateCustomerBalances(sales).get(customer.id);
  const balanceText = balance ? `${formatter.formatMoney(balance)} due` : 'No balance due';
  return (
    <RowGroup>
      <Row
        title={customer?.name ?? 'Walk-in'}
        subtitle={customer ? balanceText : 'Pays in full'}
        leading={
          customer ? <Avatar name={customer.name} /> : <IconTile icon={Footprints} tone="muted" />
        }
        value={customer ? 'Change' : 'Add customer'}
        valueColor="accent"
        onPress={onPress}
      />
    </RowGroup>
  );
}
