import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';

import { useActiveBranches, useCurrentBranch } from '@/hooks/useReplica';

import { type InventoryCriteria, NO_FILTERS } from './inventoryFilters';

type LinkParameters = Partial<Record<'category' | 'branchId', string>>;

interface Selection {
  criteria: InventoryCriteria;
  /** The selection lapses when the device switches to another branch. */
  defaultBranchId: string | null;
}

/** A link's parameters apply first, then the user's selection, then the current branch. */
export function useInventoryCriteria(): [InventoryCriteria, (criteria: InventoryCriteria) => void] {
  const { category, branchId } = useLocalSearchParams<LinkParameters>();
  const navigation = useNavigation<{ setParams: (parameters: LinkParameters) => void }>();
  const [currentBranch] = useCurrentBranch();
  const defaultBranchId = useActiveBranches().length > 1 ? currentBranch.id : null;
  const [selection, setSelection] = useState<Selection | null>(null);
  const hasLink = Boolean(category || branchId);

  const criteria = useMemo(() => {
    if (!hasLink && selection?.defaultBranchId === defaultBranchId) return selection.criteria;
    return {
      query: '',
      filters: { ...NO_FILTERS, category: category || null, branchId: branchId || defaultBranchId },
    };
  }, [hasLink, selection, category, branchId, defaultBranchId]);

  function selectCriteria(selectedCriteria: InventoryCriteria): void {
    setSelection({ criteria: selectedCriteria, defaultBranchId });
    if (hasLink) navigation.setParams({ category: undefined, branchId: undefined });
  }

  return [criteria, selectCriteria];
}
