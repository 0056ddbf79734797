import type { ReactElement } from 'react';

import type { RowProps } from '@/components/Row';
import { isPending } from '@/domain/replica';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

import { ItemRow } from './ItemRow';

interface CompactItemRowProps extends Pick<RowProps, 'accessory' | 'onPress'> {
  item: Item;
  /** A line below the SKU and weight. */
  caption?: string;
}

/** An item with its weight below its name, which leaves room for a control at the right. */
export function CompactItemRow({ item, caption, ...rowProps }: CompactItemRowProps): ReactElement {
  const summary = `${item.sku} · ${useFormatter().formatWeight(item.grossWt)}`;
  return (
    <ItemRow
      item={item}
      subtitle={caption ? `${summary}\n${caption}` : summary}
      value={undefined}
      detail={undefined}
      isPending={isPending(item)}
      {...rowProps}
    />
  );
}
