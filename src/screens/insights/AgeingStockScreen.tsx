import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useMemo } from 'react';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { LeadFigure } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { countDaysBetween } from '@/domain/dates';
import {
  AGEING_THRESHOLD_DAYS,
  findAgeingItems,
  sortByAcquisitionDate,
  sumNetWeight,
} from '@/domain/insightsStock';
import { calculateNetWeight } from '@/domain/pricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { ItemRow } from '@/screens/shared/ItemRow';

import { SummaryCard } from './SummaryCard';
import { useInsightsScope, useStockOnHand } from './useInsightsScope';

export function AgeingStockScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const stock = useStockOnHand(branchId);
  const today = useToday();
  const items = useMemo(() => sortByAcquisitionDate(findAgeingItems(stock, today)), [stock, today]);
  const netWt = useMemo(() => sumNetWeight(items), [items]);
  return (
    <ListScreen
      title="Ageing stock"
      label={label}
      listHeader={
        items.length > 0 && (
          <SummaryCard
            label={`Held over ${AGEING_THRESHOLD_DAYS} days`}
            caption={`${formatter.formatWeight(netWt)} net, oldest first`}
          >
            <LeadFigure major={formatter.formatCount(items.length, 'piece')} />
          </SummaryCard>
        )
      }
      rows={items}
      renderRow={(item) => (
        <ItemRow
          item={item}
          value={formatter.formatWeight(calculateNetWeight(item))}
          detail={
            <Badge
              tone="warning"
              label={formatter.formatCount(countDaysBetween(item.acquiredOn, today), 'day')}
            />
          }
          onPress={() => router.push(`/items/${item.id}`)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Hourglass}
          tone="positive"
          title="No ageing stock"
          message={`A piece shows here once you have held it for over ${AGEING_THRESHOLD_DAYS} days.`}
        />
      }
    />
  );
}
