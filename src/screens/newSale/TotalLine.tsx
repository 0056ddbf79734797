import type { BigSource } from 'big.js';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LeadAmount } from '@/components/Figures';
import { HStack } from '@/components/Stack';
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
    <HStack accessible aria-live="polite" wrap gap={0} justify="flex-end">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <LeadAmount amount={amount} color={color} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
});
