import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';

import { LeadAmount } from '@/components/Figures';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/theme';

interface TotalLineProps {
  label: string;
  amount: BigSource;
  color?: ColorName;
}

/** The lead amount above a pinned button. */
export function TotalLine({ label, amount, color }: TotalLineProps): ReactElement {
  return (
    <HStack accessible aria-live="polite">
      <Text variant="label">{label}</Text>
      <VStack fill align="flex-end">
        <LeadAmount amount={amount} color={color} />
      </VStack>
    </HStack>
  );
}
