import type { ReactElement, ReactNode } from 'react';

import { ProgressBar } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { convertToGrams, WEIGHT_SCALE } from '@/domain/decimals';
import { useFormatter } from '@/hooks/useFormatter';

import type { CountProgress, ExpectedStock } from './openCount';

interface CountProgressSummaryProps {
  expected: ExpectedStock;
  progress: CountProgress;
  accessory?: ReactNode;
}

export function CountProgressSummary(props: CountProgressSummaryProps): ReactElement {
  const { expected, progress, accessory } = props;
  const formatter = useFormatter();
  const countedCount = progress.countedItems.length;
  const expectedCount = expected.entriesById.size;
  const countedWeight = formatter.formatNumber(
    convertToGrams(progress.countedMilligrams),
    WEIGHT_SCALE,
  );
  return (
    <VStack gap={10}>
      <ProgressBar fraction={countedCount / expectedCount} label="Count progress" />
      <HStack>
        <VStack fill accessible gap={0}>
          <Text variant="figure">
            {`${formatter.formatNumber(countedCount)} of ${formatter.formatCount(expectedCount, 'piece')}`}
          </Text>
          <Text variant="caption">
            {`${countedWeight} of ${formatter.formatWeight(convertToGrams(expected.milligrams))}`}
          </Text>
        </VStack>
        {accessory}
      </HStack>
    </VStack>
  );
}
