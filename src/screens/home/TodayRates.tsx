import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Card, Section } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { formatMetalLabel } from '@/domain/labels';
import { getRateKey } from '@/domain/rates';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission, useTable } from '@/hooks/useReplica';
import { useTodayRates } from '@/hooks/useToday';
import { listItemAlloys } from '@/screens/rates/heldAlloys';
import { RateStrip } from '@/screens/rates/RateStrip';

function openRates(): void {
  router.push('/rates');
}

export function TodayRates(): ReactElement {
  const formatter = useFormatter();
  const isOwner = usePermission('administer');
  const ratesByKey = useTodayRates();
  const unratedLabels = listItemAlloys(useTable('items'))
    .filter((alloy) => !ratesByKey.has(getRateKey(alloy)))
    .map(({ metal, purity }) => formatMetalLabel(metal, purity));
  const rates = [...ratesByKey.values()];
  const onPress = isOwner ? openRates : undefined;

  if (rates.length === 0) {
    return (
      <Banner
        tone="alert"
        icon={Coins}
        title={isOwner ? "Set today's rates" : 'No rates today.'}
        message={isOwner ? undefined : "Ask the owner to set today's rates."}
        onPress={onPress}
      />
    );
  }

  const lastSetAtMs = Math.max(...rates.map((rate) => Date.parse(rate.effectiveAt)));
  const card = (
    <Card style={{ paddingVertical: SPACING.section }}>
      <RateStrip rates={rates} />
    </Card>
  );
  return (
    <Section
      title="Today's rates · per gram"
      accessory={
        <Text
          variant="caption"
          style={{ flexShrink: 0 }}
        >{`Set ${formatter.formatDateTime(lastSetAtMs, 'HH:mm')}`}</Text>
      }
    >
      {onPress ? (
        <Touchable accessibilityHint="Changes today's rates" onPress={onPress}>
          {card}
        </Touchable>
      ) : (
        card
      )}
      {unratedLabels.length > 0 && (
        <Banner
          tone="warning"
          icon={Coins}
          title={`No rate today for ${unratedLabels.join(', ')}.`}
          message={isOwner ? undefined : 'Ask the owner.'}
          onPress={onPress}
        />
      )}
    </Section>
  );
}
