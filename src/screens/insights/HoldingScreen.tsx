import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { LeadFigure } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { Screen } from '@/components/Screen';
import { convertToGrams } from '@/domain/decimals';
import { sortByAcquisitionDate } from '@/domain/insightsStock';
import { formatMetalLabel } from '@/domain/labels';
import { calculateNetWeight } from '@/domain/pricing';
import { getBranchName } from '@/domain/replica';
import { useFormatter } from '@/hooks/useFormatter';
import { useTable } from '@/hooks/useReplica';
import { LotRow } from '@/screens/lots/LotRow';
import { compareLots } from '@/screens/lots/lotSummary';
import { ItemRow } from '@/screens/shared/ItemRow';

import { describeHolding, NoStockState } from './HoldingRow';
import { SummaryCard } from './SummaryCard';
import { useInsightsScope, useStockOnHand } from './useInsightsScope';

/** The lots and items of one alloy, each with its net weight. */
export function HoldingScreen(): ReactElement {
  const formatter = useFormatter();
  const { branchId, label } = useInsightsScope();
  const branches = useTable('branches');
  const { holdingId } = useLocalSearchParams<{ holdingId?: string }>();
  const holding = useStockOnHand(branchId).holdings.find(({ id }) => id === holdingId);
  const rows = useMemo(
    () =>
      holding
        ? [...[...holding.lots].sort(compareLots), ...sortByAcquisitionDate(holding.items)]
        : [],
    [holding],
  );
  const emptyState = <NoStockState title="None on hand" />;
  if (!holding) {
    return (
      <Screen title="Stock" label={label}>
        {emptyState}
      </Screen>
    );
  }
  return (
    <ListScreen
      title={formatMetalLabel(holding.metal, holding.purity)}
      label={label}
      listHeader={
        <SummaryCard label="Net weight" caption={describeHolding(holding, formatter)}>
          <LeadFigure major={formatter.formatWeight(convertToGrams(holding.netMilligrams))} />
        </SummaryCard>
      }
      rows={rows}
      renderRow={(row) =>
        'sku' in row ? (
          <ItemRow
            item={row}
            value={formatter.formatWeight(calculateNetWeight(row))}
            onPress={() => router.push(`/items/${row.id}`)}
          />
        ) : (
          <LotRow lot={row} subtitle={getBranchName(branches, row.branchId)} />
        )
      }
      emptyState={emptyState}
    />
  );
}
