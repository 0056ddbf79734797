import { router } from 'expo-router';
import Cuboid from 'lucide-react-native/icons/cuboid';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { IconButton } from '@/components/Button';
import { Divider, MainCard } from '@/components/Card';
import { ChipRow, ChoiceChips, FilterChip } from '@/components/Chip';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { AmountLine } from '@/components/Figures';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import { listOptions } from '@/domain/labels';
import { getBranchName } from '@/domain/replica';
import type { RawLot } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { listBranchOptions } from '@/screens/shared/BranchField';

import { LeadQuantity } from './LotBalanceCard';
import { LotRow } from './LotRow';
import {
  calculateCostValue,
  calculateLotTotals,
  filterLots,
  LOT_KIND_LABELS,
  type LotFilters,
} from './lotSummary';

const KIND_OPTIONS = [{ value: null, label: 'All' }, ...listOptions(LOT_KIND_LABELS)];

function LotTotalsCard({ lots }: { lots: readonly RawLot[] }): ReactElement {
  const formatter = useFormatter();
  const canSeeCosts = usePermission('manageStock');
  const [leadTotal, ...otherTotals] = calculateLotTotals(lots);
  return (
    <MainCard style={{ gap: SPACING.inline }}>
      {leadTotal && (
        <VStack gap={0}>
          <Text variant="label">{`${leadTotal.label} in these lots`}</Text>
          <LeadQuantity quantity={leadTotal.quantity} unit={leadTotal.unit} />
        </VStack>
      )}
      {otherTotals.map(({ label, quantity, unit }) => (
        <AmountLine key={label} label={label} value={formatter.formatQuantity(quantity, unit)} />
      ))}
      {canSeeCosts && (
        <>
          <Divider />
          <AmountLine
            isEmphasized
            label="Value at cost"
            value={formatter.formatMoney(calculateCostValue(lots), 0)}
          />
        </>
      )}
    </MainCard>
  );
}

export function LotsScreen(): ReactElement {
  const formatter = useFormatter();
  const allLots = useTable('rawLots').getAll();
  const branches = useTable('branches');
  const activeBranches = useActiveBranches();
  const [currentBranch] = useCurrentBranch();
  const canManage = usePermission('manageStock');
  const [filters, setFilters] = useState<LotFilters>({
    branchId: currentBranch.id,
    kind: null,
    query: '',
  });
  const lots = useMemo(() => filterLots(allLots, filters), [allLots, filters]);
  const openReceipt = (): void =>
    router.push(`/lots/receive?branchId=${filters.branchId ?? currentBranch.id}`);

  const emptyState =
    filters.kind !== null || filters.query !== '' ? (
      <NoMatchState onClear={() => setFilters({ ...filters, kind: null, query: '' })} />
    ) : (
      <EmptyState
        icon={Cuboid}
        tone="gold"
        title="No raw stock here yet"
        message={
          canManage
            ? 'Keep track of bullion, old gold, loose stones and supplies, down to the last gram.'
            : 'Bullion, old gold, loose stones and supplies appear here once they are received.'
        }
        action={
          canManage ? { label: 'Receive stock', icon: Plus, onPress: openReceipt } : undefined
        }
      />
    );

  return (
    <ListScreen
      title="Raw stock"
      label={allLots.length > 0 ? formatter.formatCount(lots.length, 'lot') : 'Inventory'}
      actions={
        canManage && (
          <IconButton icon={Plus} label="Receive stock" variant="primary" onPress={openReceipt} />
        )
      }
      toolbar={
        allLots.length > 0 && (
          <>
            <SearchField
              label="Search lots"
              value={filters.query}
              onChange={(query) => setFilters({ ...filters, query })}
            />
            <ChipRow>
              {activeBranches.length > 1 && (
                <FilterChip
                  label="All branches"
                  allLabel="All branches"
                  options={listBranchOptions(activeBranches)}
                  value={filters.branchId}
                  onChange={(branchId) => setFilters({ ...filters, branchId })}
                />
              )}
              <ChoiceChips
                options={KIND_OPTIONS}
                value={filters.kind}
                onChange={(kind) => setFilters({ ...filters, kind })}
              />
            </ChipRow>
          </>
        )
      }
      listHeader={lots.length > 0 && <LotTotalsCard lots={lots} />}
      scrollResetKey={JSON.stringify(filters)}
      rows={lots}
      renderRow={(lot) => (
        <LotRow
          lot={lot}
          caption={filters.branchId ? undefined : getBranchName(branches, lot.branchId)}
        />
      )}
      emptyState={emptyState}
    />
  );
}
