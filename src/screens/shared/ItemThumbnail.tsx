import type { ReactElement } from 'react';

import { TintedTile } from '@/components/IconTile';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import type { Item } from '@/domain/types';

const THUMBNAIL_SIZE = 46;

export function ItemThumbnail({
  item,
}: {
  item: Pick<Item, 'category' | 'photoIds'>;
}): ReactElement {
  return (
    <TintedTile tone="gold" size={THUMBNAIL_SIZE}>
      <JewelleryIcon category={item.category} size={26} />
    </TintedTile>
  );
}
