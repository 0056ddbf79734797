import type { ReactElement } from 'react';

import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { sumGrossWeight } from '@/domain/counts';
import type { Item } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';

export function ItemTotals({ items }: { items: readonly Item[] }): ReactElement {
  const formatter = useFormatter();
  return (
    <HStack accessible wrap justify="space-between">
      <Text variant="heading">{formatter.formatCount(items.length, 'piece')}</Text>
      <Text variant="heading" color="gold">
        {formatter.formatWeight(sumGrossWeight(items))}
      </Text>
    </HStack>
  );
}
