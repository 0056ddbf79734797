import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';

import { Formatter } from '@/domain/formatter';
import { useForeground } from '@/hooks/useForeground';
import { FormatterContext } from '@/hooks/useFormatter';
import { useBusiness } from '@/hooks/useReplica';
import { useRuntime, useSessionState } from '@/hooks/useRuntime';
import { useSyncState, useWorkspace, WorkspaceContext } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/feedback';

import { FirstDownloadScreen } from './FirstDownloadScreen';

function useRejectionToasts(): void {
  const { engine } = useWorkspace();
  useEffect(
    () =>
      engine.store.subscribe(({ rejectedEntries }, previous) => {
        const entry = rejectedEntries.find(
          (rejected) => !previous.rejectedEntries.includes(rejected),
        );
        if (entry?.rejection) showToast(`Not saved. ${entry.rejection.message}`, 'negative');
      }),
    [engine],
  );
}

function BusinessStack(): ReactElement {
  const { locale } = useRuntime().services;
  const business = useBusiness();
  const formatter = useMemo(() => new Formatter(locale, business), [locale, business]);
  return (
    <FormatterContext value={formatter}>
      <Stack screenOptions={{ headerShown: false }} />
    </FormatterContext>
  );
}

function WorkspaceContent(): ReactElement {
  const workspace = useWorkspace();
  const hasReplica = useSyncState((state) => state.replica !== null);
  useRejectionToasts();
  useForeground(() => {
    workspace.reconnect();
    void workspace.refreshCoordinates();
  });
  return hasReplica ? <BusinessStack /> : <FirstDownloadScreen />;
}

export function WorkspaceLayout(): ReactElement | null {
  const session = useSessionState();
  if (session.status !== 'signed_in') return null;
  return (
    <WorkspaceContext value={session.workspace}>
      <WorkspaceContent />
    </WorkspaceContext>
  );
}
