import Cuboid from 'lucide-react-native/icons/cuboid';
import Gem from 'lucide-react-native/icons/gem';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';

import { IconTile, TintedTile } from '@/components/IconTile';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import { Row, type RowProps } from '@/components/Row';
import { calculatePurchaseValue } from '@/domain/purchasing';
import { useFormatter } from '@/hooks/useFormatter';

import { formatLineName, formatLineQuantity, type LineInput } from './purchaseLines';

const ICON_BY_LOT_KIND = { metal: Cuboid, stone: Gem, general: Package };

function LineTile({ line: { kind, category } }: { line: LineInput }): ReactElement {
  if (kind !== 'item') {
    return <IconTile icon={ICON_BY_LOT_KIND[kind]} tone={kind === 'metal' ? 'gold' : 'accent'} />;
  }
  return (
    <TintedTile tone="gold">
      <JewelleryIcon category={category ?? ''} size={22} />
    </TintedTile>
  );
}

/** A line's name, quantity, unit cost and value. Any `Row` prop overrides the default. */
export function LineRow({
  line,
  ...overrides
}: { line: LineInput } & Partial<RowProps>): ReactElement {
  const formatter = useFormatter();
  const { qtyOrdered: qty, unitCost } = line;
  const value = calculatePurchaseValue([{ qty, unitCost }], formatter.currencyScale);
  return (
    <Row
      title={formatLineName(line)}
      subtitle={`${formatLineQuantity(line, qty, formatter)} × ${formatter.formatRate(unitCost)}`}
      leading={<LineTile line={line} />}
      value={formatter.formatMoney(value)}
      {...overrides}
    />
  );
}
