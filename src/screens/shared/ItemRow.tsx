import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Row, type RowProps } from '@/components/Row';
import type { Tone } from '@/constants/theme';
import { formatPurityLabel, ITEM_STATUS_LABELS } from '@/domain/labels';
import { isPending } from '@/domain/replica';
import type { Item, ItemStatus } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

import { ItemThumbnail } from './ItemThumbnail';

export const ITEM_STATUS_TONES: Record<ItemStatus, Tone> = {
  in_stock: 'positive',
  reserved: 'accent',
  sold: 'warning',
  in_transit: 'gold',
  damaged: 'negative',
  missing: 'negative',
};

/** An item's thumbnail, SKU, weight and status. Any `Row` prop overrides the default. */
export function ItemRow({ item, ...overrides }: { item: Item } & Partial<RowProps>): ReactElement {
  const formatter = useFormatter();
  return (
    <Row
      title={item.name}
      subtitle={`${item.sku} · ${formatPurityLabel(item.metal, item.purity)}`}
      leading={<ItemThumbnail item={item} />}
      value={formatter.formatWeight(item.grossWt)}
      detail={
        <Badge
          label={ITEM_STATUS_LABELS[item.status]}
          tone={ITEM_STATUS_TONES[item.status]}
          isPending={isPending(item)}
        />
      }
      {...overrides}
    />
  );
}
