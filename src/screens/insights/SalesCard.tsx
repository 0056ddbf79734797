import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Divider, MainCard } from '@/components/Card';
import { ChoiceChips } from '@/components/Chip';
import { LeadAmount } from '@/components/Figures';
import { Icon } from '@/components/Icon';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SalesPeriod } from '@/domain/insightsMoney';
import { useFormatter } from '@/hooks/useFormatter';

import { SalesChart } from './SalesChart';
import { useInsightsScope } from './useInsightsScope';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

function ChangeBadge({ period: { changePct, days } }: { period: SalesPeriod }): ReactElement {
  const formatter = useFormatter();
  const previousPeriod = days.length === 7 ? 'the week before' : `the ${days.length} days before`;
  if (changePct === null) return <Badge tone="muted" label={`No sales in ${previousPeriod}`} />;
  if (changePct === 0) return <Badge tone="muted" label={`Same as ${previousPeriod}`} />;
  const change = `${formatter.formatPercent(Math.abs(changePct))} on ${previousPeriod}`;
  return changePct > 0 ? (
    <Badge tone="positive" icon={ArrowUp} label={`Up ${change}`} />
  ) : (
    <Badge tone="negative" icon={ArrowDown} label={`Down ${change}`} />
  );
}

interface SalesCardProps {
  period: SalesPeriod;
  onChangeDayCount: (dayCount: number) => void;
}

export function SalesCard({ period, onChangeDayCount }: SalesCardProps): ReactElement {
  const formatter = useFormatter();
  const { openDetail } = useInsightsScope();
  const { days, total } = period;
  const [selectedDate, setSelectedDate] = useState<string>();
  const day = days.find(({ date }) => date === selectedDate) ?? days[days.length - 1];
  if (!day) throw new Error('period.days is empty');
  const dateText = formatter.formatDate(day.date, 'ddd D MMM');
  const countText = formatter.formatCount(day.invoices.length, 'invoice');
  const valueText = formatter.formatMoney(day.value, 0);
  const selectionText = `${dateText}, ${countText}, ${valueText}`;
  return (
    <MainCard style={styles.card}>
      <HStack justify="space-between">
        <Text variant="label">Sales</Text>
        <HStack role="radiogroup" aria-label="Period" gap={6}>
          <ChoiceChips options={PERIOD_OPTIONS} value={days.length} onChange={onChangeDayCount} />
        </HStack>
      </HStack>
      <VStack gap={10}>
        <Touchable onPress={() => openDetail('sales', { dayCount: days.length })}>
          <VStack gap={2}>
            <LeadAmount amount={total} scale={0} />
            <HStack>
              <ChangeBadge period={period} />
            </HStack>
          </VStack>
        </Touchable>
        <SalesChart
          days={days}
          selectedIndex={days.indexOf(day)}
          selectionText={selectionText}
          onSelect={(index) => setSelectedDate(days[index]?.date)}
        />
        <Divider />
      </VStack>
      <Touchable
        aria-label={selectionText}
        onPress={() => openDetail('sales', { dayCount: 1, endDate: day.date })}
      >
        <HStack gap={6} style={styles.readout}>
          <VStack fill gap={0}>
            <Text variant="title">{dateText}</Text>
            <Text variant="caption">{countText}</Text>
          </VStack>
          <Text variant="title">{valueText}</Text>
          <Icon glyph={ChevronRight} color="muted" size={18} />
        </HStack>
      </Touchable>
    </MainCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 4, gap: 0 },
  readout: { paddingVertical: 8 },
});
