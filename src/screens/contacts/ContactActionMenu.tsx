import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { navigateBack } from '@/components/ScreenHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { confirmAction, showToast } from '@/stores/feedback';

import { type Contact, type ContactKind, getDocumentCount } from './contactKinds';

interface ContactActionMenuProps {
  kind: ContactKind;
  contact: Contact;
  onEdit: () => void;
}

export function ContactActionMenu({ kind, contact, onEdit }: ContactActionMenuProps): ReactElement {
  const workspace = useWorkspace();
  const formatter = useFormatter();
  const [isRefusalShown, setIsRefusalShown] = useState(false);
  const documentCount = getDocumentCount(contact);
  const closeRefusal = (): void => setIsRefusalShown(false);

  const [deleteContact] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete this ${kind.noun}?`,
      message: `${contact.name} and their details will be removed from every phone. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the "not found" state from showing during the transition.
    navigateBack();
    await workspace.submit(`delete_${kind.noun}`, { id: contact.id });
    showToast(`${kind.singularTitle} deleted`);
  });

  return (
    <>
      <ActionMenu
        title={contact.name}
        actions={[
          { label: 'Edit details', icon: Pencil, onPress: onEdit },
          {
            label: `Delete ${kind.noun}`,
            icon: Trash,
            isDestructive: true,
            onPress: documentCount > 0 ? () => setIsRefusalShown(true) : deleteContact,
          },
        ]}
      />
      {isRefusalShown && (
        <Sheet
          title={`This ${kind.noun} can't be deleted`}
          onClose={closeRefusal}
          footer={<Button label="OK" variant="secondary" onPress={closeRefusal} />}
        >
          <Text color="muted">
            {`${contact.name} has ${formatter.formatCount(documentCount, kind.documentNoun)} in your books, so their record has to stay. You can still edit their details.`}
          </Text>
        </Sheet>
      )}
    </>
  );
}
