import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ChipRow, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FormSheet } from '@/components/form/Form';
import { TextField } from '@/components/form/TextField';
import { IconTile, TintedTile } from '@/components/IconTile';
import { JewelleryIcon } from '@/components/JewelleryIcon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { createRequiredDecimal, WHOLE_NUMBER_LIMITS } from '@/domain/fieldSchemas';
import { type CategoryLevel, listCategoryLevels } from '@/domain/lowStock';
import type { Branch } from '@/domain/types';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveBranches, useCurrentBranch, useTable } from '@/hooks/useReplica';
import { useWorkspace } from '@/hooks/useWorkspace';

const LEVEL_LIMITS = { ...WHOLE_NUMBER_LIMITS, allowZero: true };

interface LevelSheetProps {
  branch: Branch;
  categoryLevel: CategoryLevel;
  onClose: () => void;
}

function LevelSheet({ branch, categoryLevel, onClose }: LevelSheetProps): ReactElement {
  const { category, inStockCount, reorderLevel } = categoryLevel;
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const form = useAppForm({
    schema: z.object({
      level: createRequiredDecimal(
        formatter.locale,
        LEVEL_LIMITS,
        'Enter a number of pieces',
      ).transform(Number),
    }),
    defaultValues: { level: String(reorderLevel) },
    onSubmit: async ({ level }) => {
      if (level === reorderLevel) return;
      await workspace.submit('set_reorder_level', { branchId: branch.id, category, level });
    },
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={category}
      subtitle={`${formatter.formatCount(inStockCount, 'piece')} in stock at ${branch.name}`}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="level"
        label="Reorder level"
        kind="integer"
        unit="pieces"
        hint="Use 0 to hear only when it runs out."
        autoFocus
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

export function ReorderLevelsScreen(): ReactElement {
  const formatter = useFormatter();
  const items = useTable('items');
  const branches = useActiveBranches();
  const [currentBranch] = useCurrentBranch();
  const [branchId, setBranchId] = useState(currentBranch.id);
  const [editedLevel, setEditedLevel] = useState<CategoryLevel | null>(null);
  const branch = branches.find(({ id }) => id === branchId) ?? currentBranch;
  const levels = useMemo(() => listCategoryLevels(items, branch), [items, branch]);
  return (
    <Screen
      label="Settings"
      title="Reorder levels"
      toolbar={
        branches.length > 1 && (
          <ChipRow>
            <ChoiceChips
              options={branches.map(({ id, name }) => ({ value: id, label: name }))}
              value={branch.id}
              onChange={setBranchId}
            />
          </ChipRow>
        )
      }
    >
      {levels.length === 0 ? (
        <EmptyState
          icon={TrendingDown}
          title="No categories yet"
          message="Once this branch holds pieces, each category gets its level here."
          action={{ label: 'Add piece', onPress: () => router.push('/items/new') }}
        />
      ) : (
        <>
          <Text variant="caption">A category is low on stock at or below its level.</Text>
          <RowGroup>
            {levels.map((level) => (
              <Row
                key={level.category}
                title={level.category}
                subtitle={`${formatter.formatNumber(level.inStockCount)} in stock`}
                leading={
                  <TintedTile tone="gold">
                    <JewelleryIcon category={level.category} size={22} />
                  </TintedTile>
                }
                value={`Level ${formatter.formatNumber(level.reorderLevel)}`}
                valueColor="accent"
                detail={
                  level.inStockCount <= level.reorderLevel ? (
                    <Badge tone="warning" label="Low" />
                  ) : undefined
                }
                onPress={() => setEditedLevel(level)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <RowGroup>
        <Row
          title="Raw stock"
          subtitle="Each lot has its own level"
          leading={<IconTile icon={Layers} />}
          onPress={() => router.push('/lots')}
        />
      </RowGroup>
      {editedLevel && (
        <LevelSheet
          branch={branch}
          categoryLevel={editedLevel}
          onClose={() => setEditedLevel(null)}
        />
      )}
    </Screen>
  );
}
