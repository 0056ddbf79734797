import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { isPending } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';

import { RateStrip } from './RateStrip';
import type { RateUpdate } from './rateUpdates';

export function RateUpdateRow({ update }: { update: RateUpdate }): ReactElement {
  const formatter = useFormatter();
  const author = useRow('members', update.setBy);
  const time = formatter.formatDateTime(update.effectiveAt, 'HH:mm');
  return (
    <VStack gap={SPACING.inline} style={styles.row}>
      <HStack>
        <Text variant="title">
          {formatter.formatDateTime(update.effectiveAt, 'ddd D MMM YYYY')}
        </Text>
        <VStack fill align="flex-end">
          {update.rates.some(isPending) ? (
            <Badge tone="warning" label={time} isPending />
          ) : (
            <Text variant="caption" numberOfLines={1} style={styles.author}>
              {author ? `${time} · ${author.name}` : time}
            </Text>
          )}
        </VStack>
      </HStack>
      <RateStrip rates={update.rates} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.section },
  author: { maxWidth: '100%' },
});
