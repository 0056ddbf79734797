import { router, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/theme';
import { usePermission } from '@/hooks/useReplica';
import { useSyncState, useWorkspace } from '@/hooks/useWorkspace';

import { Banner } from './Banner';

/** Fewer writes than this sync too quickly for a banner to be read. */
const BACKLOG_SIZE = 5;

function useSyncNotice(): ReactElement | null {
  const { isOnline, isStorageFull } = useStore(useWorkspace().scheduler.store);
  const pendingCount = useSyncState((state) => state.pendingEntries.length);
  const backlog = useSyncState(({ progress }) =>
    progress && progress.totalCount >= BACKLOG_SIZE ? progress : null,
  );
  const canSell = usePermission('sell');
  const openOutbox = usePathname() === '/outbox' ? undefined : () => router.push('/outbox');

  if (isStorageFull) {
    return (
      <Banner
        tone="negative"
        icon={HardDrive}
        title="This phone is full."
        message="Free up some space."
      />
    );
  }
  if (backlog) {
    const title = backlog.kind === 'upload' ? 'Sending your changes.' : 'Updating your data.';
    return (
      <Banner
        tone="syncing"
        icon={RefreshCw}
        title={title}
        note={`${backlog.doneCount} of ${backlog.totalCount}`}
      />
    );
  }
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title="Offline."
      message={canSell ? 'You can keep selling.' : 'You can keep working.'}
      note={pendingCount > 0 ? `${pendingCount} waiting` : undefined}
      onPress={pendingCount > 0 ? openOutbox : undefined}
    />
  );
}

/** Shows nothing while the device is online and up to date. */
export function SyncBanner(): ReactElement | null {
  const notice = useSyncNotice();
  return notice && <View style={styles.banner}>{notice}</View>;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingBottom: 10 },
});
