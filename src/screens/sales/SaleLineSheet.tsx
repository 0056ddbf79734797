import Big from 'big.js';
import type { ReactElement, ReactNode } from 'react';

import { Card, Divider } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/constants/theme';
import { formatMetalLabel } from '@/domain/labels';
import { formatMaking } from '@/domain/saleText';
import type { SaleLine } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

interface SaleLineSheetProps {
  line: SaleLine;
  footer: ReactNode;
  onClose: () => void;
}

/** How one line's price is made up, for a cart or a stored sale. */
export function SaleLineSheet({ line, footer, onClose }: SaleLineSheetProps): ReactElement {
  const formatter = useFormatter();
  const makingLabel =
    line.makingMode === 'flat' ? 'Making' : `Making at ${formatMaking(line, formatter)}`;
  return (
    <Sheet
      title={line.name}
      subtitle={`${line.sku} · ${formatMetalLabel(line.metal, line.purity)}`}
      footer={footer}
      onClose={onClose}
    >
      <Card style={{ gap: SPACING.inline }}>
        <AmountLine label="Gross weight" value={formatter.formatWeight(line.grossWt)} />
        {Big(line.stoneWt).gt(0) && (
          <AmountLine label="Stone weight" value={formatter.formatWeight(line.stoneWt)} />
        )}
        <AmountLine label="Net weight" value={formatter.formatWeight(line.netWt)} color="gold" />
        <Divider />
        <AmountLine
          label={`Metal at ${formatter.formatRate(line.rate)}/g`}
          value={formatter.formatMoney(line.metalValue)}
        />
        <AmountLine label={makingLabel} value={formatter.formatMoney(line.making)} />
        {Big(line.stoneValue).gt(0) && (
          <AmountLine label="Stones" value={formatter.formatMoney(line.stoneValue)} />
        )}
        <Divider />
        <AmountLine label="Before tax" value={formatter.formatMoney(line.lineTotal)} isEmphasized />
      </Card>
    </Sheet>
  );
}
