import { router } from 'expo-router';
import Cuboid from 'lucide-react-native/icons/cuboid';
import Gem from 'lucide-react-native/icons/gem';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import type { IconGlyph } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row, type RowProps } from '@/components/Row';
import type { Tone } from '@/constants/theme';
import { formatMetalLabel } from '@/domain/labels';
import { isLotLow } from '@/domain/lowStock';
import { isPending } from '@/domain/replica';
import type { RawLot } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

import { LOT_KIND_LABELS } from './lotSummary';

const TILE_BY_KIND: Record<RawLot['kind'], { icon: IconGlyph; tone: Tone }> = {
  metal: { icon: Cuboid, tone: 'gold' },
  stone: { icon: Gem, tone: 'accent' },
  general: { icon: Package, tone: 'muted' },
};

/** "24K gold", "Stones". */
export function describeLotContents({ kind, metal, purity }: RawLot): string {
  return metal && purity ? formatMetalLabel(metal, purity) : LOT_KIND_LABELS[kind];
}

interface LotRowProps extends Partial<RowProps> {
  lot: RawLot;
  /** Follows the lot's contents in the subtitle. */
  caption?: string;
}

export function LotRow({ lot, caption, ...overrides }: LotRowProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Row
      title={lot.description}
      subtitle={[describeLotContents(lot), caption].filter(Boolean).join(' · ')}
      leading={<IconTile {...TILE_BY_KIND[lot.kind]} size={46} />}
      value={formatter.formatQuantity(lot.weightOnHand, lot.unit)}
      detail={isLotLow(lot) ? <Badge label="Low" tone="warning" /> : undefined}
      isPending={isPending(lot)}
      onPress={() => router.push(`/lots/${lot.id}`)}
      {...overrides}
    />
  );
}
