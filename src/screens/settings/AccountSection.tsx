import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { RowGroup, Section } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useBusiness, useMember } from '@/hooks/useReplica';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsOnline, useLocalValue, useSyncState, useWorkspace } from '@/hooks/useWorkspace';
import { PHOTO_ENTRIES } from '@/offline/photoQueue';
import { confirmAction } from '@/stores/feedback';

export function AccountSection(): ReactElement {
  const formatter = useFormatter();
  const { session } = useRuntime();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const business = useBusiness();
  const { email } = useMember();
  const [photoEntries] = useLocalValue(PHOTO_ENTRIES);
  const pendingCount =
    useSyncState((state) => state.pendingEntries.length) +
    photoEntries.filter((entry) => entry.status === 'queued').length;

  const [signOut] = useAsyncAction(async () => {
    const waitingChanges = formatter.formatCount(pendingCount, "change hasn't", "changes haven't");
    const isConfirmed = await confirmAction(
      pendingCount > 0
        ? {
            title: `${waitingChanges} synced`,
            message: `Nobody else will see this work until you sign in again on this phone as ${email}.`,
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: "You'll need a connection and a new e-mail code to sign in again.",
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) await session.signOut();
  });

  const [leaveBusiness] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Leave ${business.name}?`,
      message: 'You lose access on every phone. Only a new invitation can bring you back.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.submitOnline('leave_business', {});
    // The server refuses this sync, which ends the session and removes the member's data.
    await workspace.scheduler.requestSync();
  });

  return (
    <Section title="Account">
      <RowGroup>
        <Row title="Sign out" leading={<IconTile icon={LogOut} />} onPress={signOut} />
        <Row
          title="Leave the business"
          titleColor={isOnline ? 'negative' : 'muted'}
          subtitle={isOnline ? undefined : 'Needs a connection'}
          leading={<IconTile icon={DoorOpen} tone={isOnline ? 'negative' : 'muted'} />}
          onPress={isOnline ? leaveBusiness : undefined}
        />
      </RowGroup>
    </Section>
  );
}
