import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { formatLotName } from '@/domain/lots';
import { type CategoryLevel, findLowStock } from '@/domain/lowStock';
import { useFormatter } from '@/hooks/useFormatter';
import { useCurrentBranch, usePermission, useTable } from '@/hooks/useReplica';
import { LotRow } from '@/screens/lots/LotRow';
import { compareLots } from '@/screens/lots/lotSummary';
import { ItemThumbnail } from '@/screens/shared/ItemThumbnail';

function CategoryRow({
  level,
  branchId,
}: {
  level: CategoryLevel;
  branchId: string;
}): ReactElement {
  const formatter = useFormatter();
  const { category, inStockCount, reorderLevel } = level;
  return (
    <Row
      title={category}
      subtitle={`Reorder at ${formatter.formatNumber(reorderLevel)}`}
      leading={<ItemThumbnail item={{ category, photoIds: [] }} />}
      value={formatter.formatCount(inStockCount, 'piece')}
      detail={
        inStockCount === 0 ? (
          <Badge label="None left" tone="negative" />
        ) : (
          <Badge label="Low" tone="warning" />
        )
      }
      onPress={() => router.dismissTo({ pathname: '/inventory', params: { category, branchId } })}
    />
  );
}

export function LowStockScreen(): ReactElement {
  const formatter = useFormatter();
  const [branch] = useCurrentBranch();
  const canPurchase = usePermission('manageStock');
  const isOwner = usePermission('administer');
  const { categories, lots } = findLowStock(useTable('items'), useTable('rawLots'), branch);
  const isEmpty = categories.length + lots.length === 0;
  return (
    <Screen
      title="Low stock"
      label={branch.name}
      footer={
        canPurchase &&
        !isEmpty && (
          <Button
            label="New purchase order"
            icon={Plus}
            onPress={() => router.push('/purchases/new')}
          />
        )
      }
    >
      {isEmpty && (
        <EmptyState
          icon={PackageCheck}
          tone="positive"
          title="Nothing is running low"
          message="A category or a lot appears here when it falls to its reorder level."
        />
      )}
      {categories.length > 0 && (
        <Section title="Categories">
          <RowGroup>
            {[...categories]
              .sort((left, right) => left.inStockCount - right.inStockCount)
              .map((level) => (
                <CategoryRow key={level.category} level={level} branchId={branch.id} />
              ))}
          </RowGroup>
        </Section>
      )}
      {lots.length > 0 && (
        <Section title="Raw stock">
          <RowGroup>
            {[...lots].sort(compareLots).map((lot) => (
              <LotRow
                key={lot.id}
                lot={lot}
                subtitle={`Reorder at ${formatter.formatQuantity(lot.reorderLevel ?? 0, lot.unit)}`}
                title={formatLotName(lot)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isOwner && (
        <Button
          label="Change reorder levels"
          variant="link"
          icon={SlidersHorizontal}
          onPress={() => router.push('/settings/reorder-levels')}
        />
      )}
    </Screen>
  );
}
