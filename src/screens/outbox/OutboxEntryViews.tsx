/** An outbox entry as a list row and as a sheet. */
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { OutboxEntry } from '@/offline/outbox';
import { confirmAction } from '@/stores/feedback';

import { MutationSheet } from './MutationSheet';
import { useMutationDescription } from './useMutationDescription';

export function OutboxRow({
  entry: { mutation, rejection },
  onPress,
}: {
  entry: OutboxEntry;
  onPress: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const { title, icon, summary, figure } = useMutationDescription(mutation);
  return (
    <Touchable onPress={onPress}>
      <Row
        title={title}
        subtitle={summary}
        leading={<IconTile icon={icon} tone={rejection ? 'negative' : 'accent'} />}
        value={figure}
        detail={formatter.formatDateTime(mutation.occurredAt, 'D MMM, HH:mm')}
        isPending={!rejection}
      />
      {rejection && (
        <Text variant="caption" color="negative" style={styles.rejection}>
          {rejection.message}
        </Text>
      )}
    </Touchable>
  );
}

export function OutboxEntrySheet({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactElement {
  const { engine } = useWorkspace();
  const formatter = useFormatter();
  const { mutation, rejection } = entry;
  const [dismissEntry] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Dismiss this change?',
      message:
        'It was not saved, and its details will be removed from this phone. If it still applies, enter it again first.',
      confirmLabel: 'Dismiss',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await engine.dismissRejection(entry);
  });
  return (
    <MutationSheet
      mutation={mutation}
      subtitle={formatter.formatDateTime(mutation.occurredAt)}
      banner={
        rejection ? (
          <Banner tone="negative" title="Not saved." message={rejection.message} />
        ) : (
          <Banner
            tone="syncing"
            icon={Clock}
            title="Waiting to sync."
            message="It is safe on this phone."
          />
        )
      }
      footer={rejection && <Button label="Dismiss" variant="destructive" onPress={dismissEntry} />}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  // Aligned with the row's title.
  rejection: { marginTop: -6, paddingLeft: 66, paddingRight: 14, paddingBottom: 12 },
});
