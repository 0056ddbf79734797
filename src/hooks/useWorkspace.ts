import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

import type { LocalValue } from '@/offline/localValues';
import type { SyncState } from '@/offline/syncEngine';
import type { Workspace } from '@/offline/workspace';
import { showError } from '@/stores/feedback';

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace was called outside the signed-in layout');
  return workspace;
}

/** `select` must return a value that the state holds, or a primitive; derive the rest in `useMemo`. */
export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useWorkspace().engine.store, select);
}

export function useIsOnline(): boolean {
  return useStore(useWorkspace().scheduler.store, (state) => state.isOnline);
}

/** A value kept on this device for this member. A failure to store it shows a toast. */
export function useLocalValue<Value>(
  definition: LocalValue<Value>,
): [value: Value, updateValue: (update: (value: Value) => Value) => void] {
  const { localValues } = useWorkspace();
  const value = useStore(localValues.store, () => localValues.getValue(definition));
  const updateValue = useCallback(
    (update: (value: Value) => Value) => {
      localValues.updateValue(definition, update).catch(showError);
    },
    [localValues, definition],
  );
  return [value, updateValue];
}
