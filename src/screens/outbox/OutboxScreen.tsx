import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { RowGroup, Section } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSyncState, useWorkspace } from '@/hooks/useWorkspace';
import { showToast } from '@/stores/feedback';

import { OutboxEntrySheet, OutboxRow } from './OutboxEntryViews';

function SyncNowButton(): ReactElement {
  const { scheduler, engine } = useWorkspace();
  const [syncNow, isSyncing] = useAsyncAction(async () => {
    const previousRejections = engine.store.getState().rejectedEntries;
    await scheduler.requestSync();
    if (!scheduler.store.getState().isOnline) {
      showToast('No connection yet. Your changes are safe on this phone.', 'warning');
    } else if (engine.store.getState().rejectedEntries === previousRejections) {
      // A new rejection shows its own toast, which this one must not replace.
      showToast('Synced');
    }
  });
  return <Button label="Sync now" icon={RefreshCw} isLoading={isSyncing} onPress={syncNow} />;
}

export function OutboxScreen(): ReactElement {
  const pendingEntries = useSyncState((state) => state.pendingEntries);
  const rejectedEntries = useSyncState((state) => state.rejectedEntries);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pendingRows = useMemo(
    () => pendingEntries.map((entry) => ({ id: entry.mutation.id, entry })).reverse(),
    [pendingEntries],
  );
  // Looked up on each render, so that an open sheet follows its entry's result.
  const selectedEntry = [...rejectedEntries, ...pendingEntries].find(
    ({ mutation }) => mutation.id === selectedId,
  );
  const hasRejections = rejectedEntries.length > 0;

  const listHeader = (
    <>
      {hasRejections && (
        <Section title={`Not saved · ${rejectedEntries.length}`}>
          <Text variant="caption">
            These were refused, so they are not in your books. Open one to see what it held.
          </Text>
          <RowGroup>
            {[...rejectedEntries].reverse().map((entry) => (
              <OutboxRow
                key={entry.mutation.id}
                entry={entry}
                onPress={() => setSelectedId(entry.mutation.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {pendingRows.length > 0 && (
        <Section title={`Waiting to sync · ${pendingRows.length}`}>
          <Text variant="caption">Safe on this phone, and sent as soon as it connects.</Text>
        </Section>
      )}
    </>
  );
  return (
    <>
      <ListScreen
        title="Sync"
        label="This phone"
        listHeader={listHeader}
        rows={pendingRows}
        renderRow={({ id, entry }) => <OutboxRow entry={entry} onPress={() => setSelectedId(id)} />}
        emptyState={
          hasRejections ? (
            <Text variant="caption" align="center">
              Nothing else is waiting to sync.
            </Text>
          ) : (
            <EmptyState
              icon={CloudCheck}
              tone="positive"
              title="Everything is saved"
              message="Changes made without a connection wait here until they are sent."
            />
          )
        }
        footer={<SyncNowButton />}
      />
      {selectedEntry && (
        <OutboxEntrySheet entry={selectedEntry} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
