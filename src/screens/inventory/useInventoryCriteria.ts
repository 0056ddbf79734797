import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useActiveBranches, useCurrentBranch } from '@/hooks/useReplica';

import { type InventoryFilters, NO_FILTERS } from './inventoryFilters';

type LinkParameters = Partial<Record<'category' | 'branchId', string>>;

export interface InventoryCriteria {
  query: string;
  filters: InventoryFilters;
}

/** Starts at the current branch. A switch of branch, or a link's parameters, replace the criteria. */
export function useInventoryCriteria(): [InventoryCriteria, (criteria: InventoryCriteria) => void] {
  const { category, branchId } = useLocalSearchParams<LinkParameters>();
  const navigation = useNavigation<{ setParams: (parameters: LinkParameters) => void }>();
  const [currentBranch] = useCurrentBranch();
  const defaultBranchId = useActiveBranches().length > 1 ? currentBranch.id : null;
  const linkKey = category || branchId ? `${category}/${branchId}` : null;
  const initialCriteria = {
    query: '',
    filters: { ...NO_FILTERS, category: category || null, branchId: branchId || defaultBranchId },
  };
  const [criteria, setCriteria] = useState<InventoryCriteria>(initialCriteria);

  // The tab stays mounted, so later links and branch switches arrive as changed inputs.
  const [applied, setApplied] = useState({ linkKey, defaultBranchId });
  if (applied.linkKey !== linkKey || applied.defaultBranchId !== defaultBranchId) {
    setApplied({ linkKey, defaultBranchId });
    if (linkKey !== null || applied.defaultBranchId !== defaultBranchId) {
      setCriteria(initialCriteria);
    }
  }

  // Clearing the parameters lets the same link apply again after the user changes a filter.
  useEffect(() => {
    if (linkKey !== null) navigation.setParams({ category: undefined, branchId: undefined });
  }, [linkKey, navigation]);

  return [criteria, setCriteria];
}
