import Big from 'big.js';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { RuleError } from '@/domain/errors';
import { formatPurityLabel } from '@/domain/labels';
import { calculateExchangeValue, calculateLineAmounts } from '@/domain/pricing';
import { formatMaking } from '@/domain/saleText';
import type { SaleLine, Schemas } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { describeExchange } from '@/screens/sales/exchangeText';
import { SaleLineSheet } from '@/screens/sales/SaleLineSheet';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';

import type { PricedLine } from './cartPricing';
import type { CartHandle } from './useCart';

const EXCHANGE_TILE_SIZE = 46;

function LineRow({ line, onRemove }: { line: PricedLine; onRemove: () => void }): ReactElement {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const item = useRow('items', line.itemId);
  const thumbnail = <ItemThumbnail item={item ?? { category: line.category, photoIds: [] }} />;
  if (line.input instanceof RuleError) {
    return (
      <Row
        title={line.name}
        titleColor="negative"
        subtitle={line.input.message}
        leading={thumbnail}
        accessory={
          <IconButton
            icon={Trash2}
            label={`Remove ${line.name}`}
            variant="plain"
            color="negative"
            onPress={onRemove}
          />
        }
      />
    );
  }
  const saleLine: SaleLine = {
    ...line.input,
    ...calculateLineAmounts(line.input, formatter.currencyScale),
  };
  const { name, metal, purity, netWt, rate, making, makingMode, lineTotal } = saleLine;
  const makingText =
    makingMode === 'percent' ? formatMaking(saleLine, formatter) : formatter.formatRate(making);
  return (
    <>
      <Row
        title={name}
        subtitle={`${formatPurityLabel(metal, purity)} · ${formatter.formatWeight(netWt)} ×\u00a0${formatter.formatRate(rate)}`}
        leading={thumbnail}
        value={formatter.formatMoney(lineTotal)}
        detail={`Making ${makingText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SaleLineSheet
          line={saleLine}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label="Remove from sale"
              variant="destructive"
              icon={Trash2}
              onPress={onRemove}
            />
          }
        />
      )}
    </>
  );
}

interface ExchangeRowProps {
  exchange: Schemas['ExchangeInput'] | RuleError;
  onPress: () => void;
}

function ExchangeRow({ exchange, onPress }: ExchangeRowProps): ReactElement {
  const formatter = useFormatter();
  const common = {
    title: 'Old gold',
    leading: <IconTile icon={Repeat2} tone="positive" size={EXCHANGE_TILE_SIZE} />,
    onPress,
  };
  if (exchange instanceof RuleError) {
    return <Row {...common} titleColor="negative" subtitle={exchange.message} />;
  }
  return (
    <Row
      {...common}
      subtitle={describeExchange(exchange, formatter)}
      value={formatter.formatMoney(
        Big(calculateExchangeValue(exchange, formatter.currencyScale)).neg(),
      )}
      valueColor="positive"
    />
  );
}

interface CartLinesProps {
  handle: CartHandle;
  onEditExchange: () => void;
}

/** The newest line comes first, so that a scanned item appears directly below the camera. */
export function CartLines({ handle, onEditExchange }: CartLinesProps): ReactElement {
  const { lines, exchange } = handle.pricedCart;
  return (
    <RowGroup>
      {[...lines].reverse().map((line) => (
        <LineRow key={line.itemId} line={line} onRemove={() => handle.removeLine(line.itemId)} />
      ))}
      {exchange && <ExchangeRow exchange={exchange} onPress={onEditExchange} />}
    </RowGroup>
  );
}
