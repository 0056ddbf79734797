import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { TintedTile } from '@/components/IconTile';
import { Row, type RowProps } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Formatter } from '@/domain/formatter';
import type { Holding } from '@/domain/insightsStock';
import { formatMetalLabel } from '@/domain/labels';

import { useInsightsScope } from './useInsightsScope';

/** "12 pieces · 1 lot". */
export function describeHolding({ items, lots }: Holding, formatter: Formatter): string {
  return [
    items.length > 0 && formatter.formatCount(items.length, 'piece'),
    lots.length > 0 && formatter.formatCount(lots.length, 'lot'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A row that opens the items and lots of one alloy. */
export function HoldingRow({
  holding: { id, metal, purity },
  ...overrides
}: { holding: Holding } & Partial<RowProps>): ReactElement {
  const { openDetail } = useInsightsScope();
  const tone = metal === 'gold' ? 'gold' : 'muted';
  return (
    <Row
      title={formatMetalLabel(metal, purity)}
      leading={
        <TintedTile tone={tone} size={46}>
          <Text variant="badge" color={tone} allowFontScaling={false}>
            {purity}
          </Text>
        </TintedTile>
      }
      onPress={() => openDetail('holding', { holdingId: id })}
      {...overrides}
    />
  );
}

export function NoStockState({ title }: { title: string }): ReactElement {
  return (
    <EmptyState
      icon={Gem}
      tone="gold"
      title={title}
      message="Add a piece or receive raw stock, and it is counted here."
      action={{ label: 'Add piece', onPress: () => router.push('/items/new') }}
    />
  );
}
