import Big from 'big.js';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Divider, MainCard } from '@/components/Card';
import { AmountLine, LeadFigure, ProgressBar } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { formatCoordinates } from '@/domain/coordinates';
import { isPending } from '@/domain/replica';
import type { CountSession } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

export function CountSummaryCard({ count }: { count: CountSession }): ReactElement {
  const formatter = useFormatter();
  const hasMissingItems = count.missingIds.length > 0;
  const foundCount = count.expectedCount - count.missingIds.length;
  return (
    <MainCard>
      <VStack gap={2}>
        <HStack justify="space-between">
          <Text variant="label">Found</Text>
          {isPending(count) && <Badge isPending label="Saved on this phone" tone="warning" />}
        </HStack>
        <LeadFigure
          major={formatter.formatNumber(foundCount)}
          minor={` of ${formatter.formatCount(count.expectedCount, 'piece')}`}
        />
      </VStack>
      <ProgressBar fraction={foundCount / count.expectedCount} label="Pieces found" />
      <VStack gap={SPACING.inline}>
        <AmountLine
          label="Weight found"
          value={formatter.formatWeight(Big(count.expectedWt).minus(count.missingWt))}
        />
        {hasMissingItems && (
          <AmountLine
            label="Weight missing"
            value={formatter.formatWeight(count.missingWt)}
            color="negative"
          />
        )}
      </VStack>
      <Divider />
      <VStack gap={2}>
        <Text variant="caption">
          {`Counted by ${count.memberName}, ${formatter.formatDateTime(count.closedAt)}`}
        </Text>
        <Text variant="caption">{`Location: ${formatCoordinates(count) ?? 'not recorded'}`}</Text>
      </VStack>
    </MainCard>
  );
}
