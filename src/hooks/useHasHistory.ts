import { DAY_MS, WORKING_SET_DAYS } from '@/offline/pruning';

import { useBusiness } from './useReplica';
import { useCurrentMinute } from './useToday';

/** False for a business younger than the working set, whose rows are all on the device. */
export function useHasHistory(): boolean {
  const ageMs = useCurrentMinute() - Date.parse(useBusiness().createdAt);
  return ageMs > WORKING_SET_DAYS * DAY_MS;
}
