import type { ReactElement } from 'react';

import { TintedTile } from '@/components/IconTile';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import type { Item } from '@/domain/types';

import { ItemPhoto } from './ItemPhoto';

const DRAWING_RATIO = 0.56;

interface ItemThumbnailProps {
  item: Pick<Item, 'category' | 'photoIds'>;
  size?: number;
}

/** The item's first photo, over the drawing that shows until the photo has loaded. */
export function ItemThumbnail({ item, size = 46 }: ItemThumbnailProps): ReactElement {
  const [photoId] = item.photoIds;
  return (
    <TintedTile tone="gold" size={size}>
      <JewelleryIcon category={item.category} size={Math.round(size * DRAWING_RATIO)} />
      {photoId !== undefined && <ItemPhoto photoId={photoId} size="thumbnail" />}
    </TintedTile>
  );
}
