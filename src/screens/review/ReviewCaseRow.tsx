import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { isPending } from '@/domain/replica';
import type { ReviewCase } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { useIsOnline } from '@/hooks/useWorkspace';
import { parseMutationJson } from '@/screens/outbox/readablePayload';
import { useMutationDescription } from '@/screens/outbox/useMutationDescription';
import { getBuyerName, SaleRow, SaleStatusBadge } from '@/screens/shared/SaleRow';

import {
  type Decision,
  DECISION_LABELS,
  formatAuthorship,
  getResolutionLabel,
  isAcceptance,
  REVIEW_KINDS,
} from './reviewKinds';

interface InvoiceLinkProps {
  saleId: string;
  /** An invoice with no buyer is otherwise a walk-in sale. */
  isBuyerUnknown: boolean;
}

function InvoiceLink({ saleId, isBuyerUnknown }: InvoiceLinkProps): ReactElement {
  const invoice = useRow('sales', saleId);
  if (!invoice) return <Row title="Open invoice" onPress={() => router.push(`/sales/${saleId}`)} />;
  return (
    <SaleRow
      sale={invoice}
      title={isBuyerUnknown && !invoice.buyer ? 'No customer' : getBuyerName(invoice)}
      subtitle={invoice.number ?? undefined}
      leading={null}
      detail={<SaleStatusBadge sale={invoice} />}
    />
  );
}

interface ContentLinkProps {
  mutationJson: string | null;
  onPress: () => void;
}

function ContentLink({ mutationJson, onPress }: ContentLinkProps): ReactElement {
  const mutation = useMemo(() => parseMutationJson(mutationJson), [mutationJson]);
  const { title, summary, figure } = useMutationDescription(mutation);
  return (
    <Row
      title={title}
      subtitle={summary}
      value={figure}
      detail={
        <Text variant="captionBold" color="accent">
          See details
        </Text>
      }
      onPress={onPress}
    />
  );
}

interface DecisionButtonsProps {
  kind: ReviewCase['kind'];
  onDecide: (decision: Decision) => void;
}

export function DecisionButtons({ kind, onDecide }: DecisionButtonsProps): ReactElement {
  const isOnline = useIsOnline();
  const { mainDecision, otherDecision } = REVIEW_KINDS[kind];
  return (
    <VStack gap={SPACING.inline}>
      <HStack wrap>
        {(otherDecision ? [otherDecision, mainDecision] : [mainDecision]).map((decision) => (
          <VStack key={decision} style={decision === mainDecision ? styles.main : styles.other}>
            <Button
              label={DECISION_LABELS[decision]}
              variant={decision === mainDecision ? 'primary' : 'secondary'}
              icon={decision === mainDecision && isAcceptance(decision) ? Check : undefined}
              isDisabled={!isOnline}
              onPress={() => onDecide(decision)}
            />
          </VStack>
        ))}
      </HStack>
      {!isOnline && (
        <Text variant="caption" color="warning" align="center">
          Deciding needs a connection.
        </Text>
      )}
    </VStack>
  );
}

interface ReviewCaseRowProps {
  reviewCase: ReviewCase;
  onDecide: (decision: Decision) => void;
  onOpenContent: () => void;
}

export function ReviewCaseRow({
  reviewCase,
  onDecide,
  onOpenContent,
}: ReviewCaseRowProps): ReactElement {
  const formatter = useFormatter();
  const { kind, message, saleId, mutationJson } = reviewCase;
  const { title, icon, guidance } = REVIEW_KINDS[kind];
  const resolutionLabel = getResolutionLabel(reviewCase);
  return (
    <VStack style={styles.row}>
      <HStack gap={SPACING.section}>
        <IconTile icon={icon} tone={resolutionLabel ? 'muted' : 'warning'} />
        <VStack fill gap={1}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text variant="caption">{formatAuthorship(reviewCase, formatter)}</Text>
        </VStack>
      </HStack>
      <VStack gap={4}>
        <Text>{message}</Text>
        {!resolutionLabel && <Text variant="caption">{guidance}</Text>}
      </VStack>
      <RowGroup>
        {saleId ? (
          <InvoiceLink saleId={saleId} isBuyerUnknown={kind === 'customer_unknown'} />
        ) : (
          <ContentLink mutationJson={mutationJson} onPress={onOpenContent} />
        )}
      </RowGroup>
      {resolutionLabel ? (
        <HStack>
          <Badge
            label={resolutionLabel}
            tone="positive"
            icon={Check}
            isPending={isPending(reviewCase)}
          />
          {reviewCase.closedAt !== null && (
            <Text variant="caption">
              {formatter.formatDateTime(reviewCase.closedAt, 'D MMM, HH:mm')}
            </Text>
          )}
        </HStack>
      ) : (
        <DecisionButtons kind={kind} onDecide={onDecide} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.gutter },
  // Buttons that do not fit on one line wrap, and each then fills its own.
  main: { flexGrow: 100 },
  other: { flexGrow: 1 },
});
