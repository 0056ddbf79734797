import { z } from 'zod';

import type { Option } from '@/domain/labels';
import { useActiveBranches } from '@/hooks/useReplica';

export const DESTINATION_SCHEMA = z.string().min(1, 'Choose a branch');

interface Destinations {
  options: Option<string>[];
  /** Empty unless there is exactly one destination. */
  defaultBranchId: string;
}

export function useDestinations(fromBranchId: string): Destinations {
  const options = useActiveBranches()
    .filter((branch) => branch.id !== fromBranchId)
    .map((branch) => ({ value: branch.id, label: branch.name }));
  const [first] = options;
  return { options, defaultBranchId: first && options.length === 1 ? first.value : '' };
}
