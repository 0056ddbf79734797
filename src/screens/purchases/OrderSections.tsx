import Big from 'big.js';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, RowGroup, Section } from '@/components/Card';
import { AmountLine, ProgressBar } from '@/components/Figures';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import {
  calculateOutstandingQty,
  calculatePurchaseValue,
  isPurchaseOrderReceivable,
} from '@/domain/purchasing';
import { getBranchName } from '@/domain/replica';
import type { PurchaseLine, Schemas } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { PaymentRow } from '@/screens/shared/Payments';

import { LineRow } from './LineRow';
import { formatLineQuantity } from './purchaseLines';
import type { OrderProps } from './withOrder';

function LineProgress({ order, line }: OrderProps & { line: PurchaseLine }): ReactElement {
  const formatter = useFormatter();
  const outstandingQty = calculateOutstandingQty(line);
  const outstandingLabel = isPurchaseOrderReceivable(order) ? 'due' : 'short';
  return (
    <VStack gap={6} style={styles.progress}>
      <ProgressBar
        label={`${line.description} received`}
        fraction={Big(line.qtyReceived).div(line.qtyOrdered).toNumber()}
      />
      <HStack justify="space-between" wrap gap={0}>
        <Text variant="caption">
          {`${formatLineQuantity(line, line.qtyReceived, formatter)} received`}
        </Text>
        {outstandingQty.eq(0) ? (
          <Text variant="captionBold" color="positive">
            Complete
          </Text>
        ) : (
          <Text variant="captionBold">
            {`${formatLineQuantity(line, outstandingQty, formatter)} ${outstandingLabel}`}
          </Text>
        )}
      </HStack>
    </VStack>
  );
}

export function LinesSection({ order }: OrderProps): ReactElement {
  const hasProgress = order.status !== 'draft' && order.status !== 'cancelled';
  return (
    <Section title="Goods">
      <RowGroup>
        {order.lines.map((line) => (
          <View key={line.id}>
            <LineRow line={line} />
            {hasProgress && <LineProgress order={order} line={line} />}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

function ReceiptRow({
  order,
  receipt,
}: OrderProps & { receipt: Schemas['Receipt'] }): ReactElement {
  const formatter = useFormatter();
  const receivedLines = receipt.lines.flatMap(({ lineId, qty }) =>
    order.lines.filter(({ id }) => id === lineId).map((line) => ({ ...line, qty })),
  );
  const lineTexts = receivedLines.map(
    (line) => `${formatLineQuantity(line, line.qty, formatter)} ${line.description}`,
  );
  return (
    <Row
      title={formatter.formatDateTime(receipt.at, 'D MMM, HH:mm')}
      subtitle={[...lineTexts, `By ${receipt.memberName}`].join('\n')}
      leading={<IconTile icon={PackagePlus} tone="positive" />}
      value={formatter.formatMoney(calculatePurchaseValue(receivedLines, formatter.currencyScale))}
      detail={receipt.businessDate > order.expectedDate ? 'Late' : 'On time'}
    />
  );
}

export function ReceiptsSection({ order }: OrderProps): ReactElement | null {
  if (order.receipts.length === 0) return null;
  return (
    <Section title="Receipts">
      <RowGroup>
        {order.receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} order={order} receipt={receipt} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PaymentsSection({ order }: OrderProps): ReactElement | null {
  if (order.payments.length === 0) return null;
  return (
    <Section title="Payments">
      <RowGroup>
        {order.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function DetailsSection({ order }: OrderProps): ReactElement {
  const formatter = useFormatter();
  const branches = useTable('branches');
  return (
    <Section title="Details">
      <Card style={styles.details}>
        <AmountLine label="Order total" value={formatter.formatMoney(order.total)} />
        <AmountLine label="Deliver to" value={getBranchName(branches, order.branchId)} />
        <AmountLine label="Expected on" value={formatter.formatDate(order.expectedDate)} />
        <AmountLine label="Raised by" value={order.memberName} />
      </Card>
      {order.note !== null && (
        <Card style={styles.details}>
          <Text color="muted">Note</Text>
          <Text>{order.note}</Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 14, paddingBottom: 12 },
  details: { gap: 6 },
});
