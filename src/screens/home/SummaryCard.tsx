import { type Href, router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, MainCard } from '@/components/Card';
import { LeadAmount, LeadFigure, Stat } from '@/components/Figures';
import { TintedTile } from '@/components/IconTile';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import { Sparkline } from '@/components/Sparkline';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { addDays } from '@/domain/dates';
import { findLowStock } from '@/domain/lowStock';
import { isPurchaseOrderOpen } from '@/domain/purchasing';
import { calculateDailySales } from '@/domain/sales';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';

import { calculateBranchStock, calculateNetWeightSold, countOpenOrders } from './homeFigures';

const TREND_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
/** The sparkline narrows beside an amount with more characters than this. */
const SHORT_AMOUNT_LENGTH = 9;

interface HeadlineProps {
  label: string;
  figure: ReactElement;
  caption: string;
  illustration: ReactElement | false;
  href: Href;
}

function Headline({ label, figure, caption, illustration, href }: HeadlineProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.headline}>
      <Text variant="label">{label}</Text>
      <HStack>
        <VStack fill gap={0}>
          {figure}
          <Text variant="caption">{caption}</Text>
        </VStack>
        {illustration}
      </HStack>
    </Touchable>
  );
}

function SalesHeadline({ branchId }: { branchId: string }): ReactElement {
  const formatter = useFormatter();
  const sales = useTable('sales');
  const today = useToday();
  const days = useMemo(() => {
    const dates = TREND_DAY_OFFSETS.map((offset) => addDays(today, offset));
    return calculateDailySales(sales, dates, branchId);
  }, [sales, today, branchId]);
  const { invoices = [], value = 0 } = days.at(-1) ?? {};
  const weightSold = formatter.formatWeight(calculateNetWeightSold(invoices));
  const isAmountShort = formatter.formatMoney(value, 0).length <= SHORT_AMOUNT_LENGTH;
  return (
    <Headline
      label="Sales today"
      href="/sales"
      figure={<LeadAmount amount={value} scale={0} />}
      caption={
        invoices.length > 0
          ? `${formatter.formatCount(invoices.length, 'invoice')} · ${weightSold} sold`
          : 'No invoices yet today'
      }
      illustration={
        days.some((day) => day.invoices.length > 0) && (
          <Sparkline
            values={days.map((day) => day.value.toNumber())}
            width={isAmountShort ? 100 : 56}
            height={52}
          />
        )
      }
    />
  );
}

function StockHeadline({ branchId }: { branchId: string }): ReactElement {
  const formatter = useFormatter();
  const { itemCount, netWt } = calculateBranchStock(useTable('items'), branchId);
  return (
    <Headline
      label="In stock"
      href="/inventory"
      figure={
        <LeadFigure
          major={formatter.formatNumber(itemCount)}
          minor={itemCount === 1 ? ' piece' : ' pieces'}
        />
      }
      caption={`${formatter.formatWeight(netWt)} net weight`}
      illustration={
        <TintedTile tone="gold" size={56}>
          <JewelleryIcon category="Rings" size={32} />
        </TintedTile>
      }
    />
  );
}

export function SummaryCard(): ReactElement {
  const formatter = useFormatter();
  const [branch] = useCurrentBranch();
  const canSell = usePermission('sell');
  const canManageStock = usePermission('manageStock');
  const items = useTable('items');
  const lots = useTable('rawLots');
  const sales = useTable('sales');
  const purchaseOrders = useTable('purchaseOrders');
  const lowStock = useMemo(() => findLowStock(items, lots, branch), [items, lots, branch]);
  const lowStockCount = lowStock.categories.length + lowStock.lots.length;
  return (
    <MainCard style={styles.card}>
      {canSell ? <SalesHeadline branchId={branch.id} /> : <StockHeadline branchId={branch.id} />}
      <Divider />
      <HStack>
        <Stat
          value={formatter.formatNumber(lowStockCount)}
          label="Low on stock"
          color={lowStockCount > 0 ? 'warning' : 'text'}
          onPress={() => router.push('/low-stock')}
        />
        {canManageStock ? (
          <Stat
            value={formatter.formatNumber(
              purchaseOrders.getAll().filter(isPurchaseOrderOpen).length,
            )}
            label="Open purchase orders"
            onPress={() => router.navigate('/purchases?filter=open')}
          />
        ) : (
          <Stat
            value={formatter.formatNumber(countOpenOrders(sales, branch.id))}
            label="Open orders"
            onPress={() => router.navigate(`/sales?filter=orders&branchId=${branch.id}`)}
          />
        )}
      </HStack>
    </MainCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 14 },
  headline: { gap: 2 },
});
