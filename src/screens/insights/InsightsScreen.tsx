import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { calculateSalesPeriod, calculateTakings } from '@/domain/insightsMoney';
import { PAYMENT_METHOD_LABELS } from '@/domain/labels';
import { sortBranches } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';
import { useReplica, useTable } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { listBranchOptions } from '@/screens/shared/BranchField';
import { PAYMENT_METHOD_ICONS } from '@/screens/shared/Payments';

import { FigureTiles } from './FigureTiles';
import { SalesCard } from './SalesCard';
import { TopCategories } from './TopCategories';
import { useInsightsScope } from './useInsightsScope';

const SOURCE_COLLECTIONS = ['items', 'rawLots', 'sales', 'purchaseOrders'] as const;

function BranchButton(): ReactElement | null {
  const { branchId } = useInsightsScope();
  // An inactive branch is offered too, since its sales are still part of the figures.
  const branches = sortBranches(useTable('branches'));
  const [isOpen, setIsOpen] = useState(false);
  if (branches.length < 2) return null;
  return (
    <>
      <IconButton
        icon={Store}
        label="Choose branch"
        variant={branchId ? 'primary' : 'outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Show figures for"
          options={[{ value: '', label: 'All branches' }, ...listBranchOptions(branches)]}
          value={branchId ?? ''}
          onSelect={(value) => router.setParams({ branchId: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function TakingsSection(): ReactElement {
  const formatter = useFormatter();
  const { branchId, openDetail } = useInsightsScope();
  const sales = useTable('sales');
  const today = useToday();
  const takings = useMemo(() => calculateTakings(sales, today, branchId), [sales, today, branchId]);
  return (
    <Section title="Today's takings">
      <RowGroup>
        {takings.methods.map(({ method, total }) => (
          <Row
            key={method}
            title={PAYMENT_METHOD_LABELS[method]}
            leading={<IconTile icon={PAYMENT_METHOD_ICONS[method]} size={36} />}
            value={formatter.formatMoney(total)}
            valueColor={total.eq(0) ? 'muted' : 'text'}
            onPress={() => openDetail('takings', { method })}
          />
        ))}
        <Row
          title="Total"
          subtitle="Payments less refunds"
          value={formatter.formatMoney(takings.total)}
          onPress={() => openDetail('takings')}
        />
      </RowGroup>
    </Section>
  );
}

export function InsightsScreen(): ReactElement {
  const { branchId, label } = useInsightsScope();
  const sales = useTable('sales');
  const today = useToday();
  const isFirstUse = useReplica((replica) =>
    SOURCE_COLLECTIONS.every((name) => replica[name].size === 0),
  );
  const [dayCount, setDayCount] = useState(7);
  const period = useMemo(
    () => calculateSalesPeriod(sales, today, dayCount, branchId),
    [sales, today, dayCount, branchId],
  );
  if (isFirstUse) {
    return (
      <Screen title="Insights" label={label}>
        <EmptyState
          icon={ChartLine}
          title="No figures yet"
          message="Add your stock and post an invoice to see sales, stock value and gold on hand."
          action={{ label: 'Add piece', onPress: () => router.push('/items/new') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Insights" label={label} actions={<BranchButton />}>
      <SalesCard period={period} onChangeDayCount={setDayCount} />
      <FigureTiles />
      <TopCategories period={period} />
      <TakingsSection />
    </Screen>
  );
}
