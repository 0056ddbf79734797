import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { AmountLine } from '@/components/Figures';
import { Row } from '@/components/Row';
import { VStack } from '@/components/Stack';
import { formatPurityLabel } from '@/domain/labels';
import { listTotalLines } from '@/domain/saleText';
import type { Sale, SaleLine } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

import { SaleLineSheet } from './SaleLineSheet';

export function SaleLinesCard({ sale }: { sale: Sale }): ReactElement {
  const formatter = useFormatter();
  const [openLine, setOpenLine] = useState<SaleLine | null>(null);

  function openItem(itemId: string): void {
    setOpenLine(null);
    router.push(`/items/${itemId}`);
  }

  return (
    <>
      <RowGroup>
        {sale.lines.map((line) => (
          <Row
            key={line.itemId}
            title={line.name}
            subtitle={`${line.sku} · ${formatPurityLabel(line.metal, line.purity)} · ${formatter.formatWeight(line.netWt)}`}
            value={formatter.formatMoney(line.lineTotal)}
            onPress={() => setOpenLine(line)}
          />
        ))}
        <VStack gap={4} style={styles.totals}>
          {listTotalLines(sale, formatter).map((line) => (
            <AmountLine key={line.label} {...line} />
          ))}
        </VStack>
      </RowGroup>
      {openLine && (
        <SaleLineSheet
          line={openLine}
          onClose={() => setOpenLine(null)}
          footer={
            <Button
              label="Open piece"
              variant="secondary"
              onPress={() => openItem(openLine.itemId)}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { padding: 14 },
});
