/** Reads of the confirmed rows with the pending writes applied. */
import { useMemo } from 'react';

import { hasPermission, type Permission } from '@/domain/permissions';
import { getBusiness, type Replica, sortBranches } from '@/domain/replica';
import type { Branch, Business, Collection, Member, RowByCollection } from '@/domain/types';
import type { LocalValue } from '@/offline/localValues';

import { useLocalValue, useSyncState, useWorkspace } from './useWorkspace';

const CURRENT_BRANCH_ID: LocalValue<string | null> = {
  name: 'currentBranchId',
  defaultValue: null,
};

/** `select` must return a value that the replica holds, or a primitive. */
export function useReplica<Value>(select: (replica: Replica) => Value): Value {
  return useSyncState(({ replica }) => {
    if (!replica) throw new Error('useReplica was called before the first download');
    return select(replica);
  });
}

export function useTable<Name extends Collection>(collection: Name): Replica[Name] {
  return useReplica((replica) => replica[collection]);
}

export function useRow<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): RowByCollection[Name] | undefined {
  return useReplica((replica) => replica[collection].get(id));
}

export function useBusiness(): Business {
  return useReplica(getBusiness);
}

export function useMember(): Member {
  const { memberId } = useWorkspace().options;
  const member = useRow('members', memberId);
  if (!member) throw new Error(`replica.members has no row for the signed-in member ${memberId}`);
  return member;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useMember().role, permission);
}

export function useActiveBranches(): Branch[] {
  const branches = useTable('branches');
  return useMemo(() => sortBranches(branches).filter((branch) => branch.active), [branches]);
}

/** The branch that this device sells from. */
export function useCurrentBranch(): [branch: Branch, selectBranch: (branchId: string) => void] {
  const branches = useActiveBranches();
  const [branchId, updateBranchId] = useLocalValue(CURRENT_BRANCH_ID);
  const branch = branches.find(({ id }) => id === branchId) ?? branches[0];
  if (!branch) throw new Error('replica.branches has no active branch');
  return [branch, (selectedId) => updateBranchId(() => selectedId)];
}
