import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { useRow } from '@/hooks/useReplica';
import { useLocalValue } from '@/hooks/useWorkspace';
import { SALE_DRAFTS, type SaleDraft } from '@/stores/cart';
import { confirmAction } from '@/stores/feedback';

export function DraftRow({ draft }: { draft: SaleDraft }): ReactElement {
  const formatter = useFormatter();
  const [, setDrafts] = useLocalValue(SALE_DRAFTS);
  const customerName = useRow('customers', draft.cart.customerId)?.name ?? 'Walk-in';
  const [firstLine, ...otherLines] = draft.cart.lines;
  const contents =
    (firstLine?.name ?? 'Old gold') + (otherLines.length > 0 ? ` +${otherLines.length}` : '');

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this draft?',
      message: `${customerName} · ${contents}. Stock is not changed.`,
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isConfirmed) setDrafts((drafts) => drafts.filter(({ id }) => id !== draft.id));
  }

  return (
    <Row
      title={customerName}
      subtitle={`Draft · ${contents} · ${formatter.formatDateTime(draft.savedAt, 'D\u00a0MMM')}`}
      leading={<IconTile icon={Bookmark} tone="muted" />}
      onPress={() => router.push(`/sales/new?draftId=${draft.id}`)}
      accessory={
        <IconButton
          icon={Trash2}
          label={`Delete draft for ${customerName}`}
          variant="plain"
          color="muted"
          onPress={() => void deleteDraft()}
        />
      }
    />
  );
}
