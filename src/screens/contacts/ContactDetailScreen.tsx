import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { Button, ButtonRow, type ButtonProps } from '@/components/Button';
import { Card, Divider, MainCard, Section } from '@/components/Card';
import { LeadAmount } from '@/components/Figures';
import { HistoryFooter } from '@/components/History';
import { ListScreen } from '@/components/ListScreen';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { isPending } from '@/domain/replica';
import type { History } from '@/hooks/useHistory';
import { useReplica } from '@/hooks/useReplica';

import { ContactActionMenu } from './ContactActionMenu';
import { ContactCard } from './ContactCard';
import { type Contact, type ContactKind, getDocumentCount } from './contactKinds';

interface ContactDetailScreenProps<Document> {
  kind: ContactKind;
  contact: Contact;
  /** `Stat`s, shown below the balance. */
  stats: ReactNode;
  historyTitle: string;
  history: History<Document>;
  renderDocument: (document: Document) => ReactElement;
  mainAction: ButtonProps;
}

export function sortNewestFirst<Document extends { createdAt: string }>(
  documents: readonly Document[],
): Document[] {
  return [...documents].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1));
}

/** A contact's balance, details and documents. */
export function ContactDetailScreen<Document extends { id: string }>({
  kind,
  contact,
  stats,
  historyTitle,
  history,
  renderDocument,
  mainAction,
}: ContactDetailScreenProps<Document>): ReactElement {
  const balance = useReplica(kind.calculateBalances).get(contact.id);
  const documentCount = getDocumentCount(contact);
  const pluralNoun = `${kind.documentNoun}s`;
  const hasOlderDocuments = history.rows.length < documentCount;
  const openForm = (): void => router.push(`/${kind.collection}/${contact.id}/edit`);
  return (
    <ListScreen
      title={contact.name}
      label={kind.singularTitle}
      actions={<ContactActionMenu kind={kind} contact={contact} onEdit={openForm} />}
      listHeader={
        <>
          <MainCard>
            <VStack gap={2}>
              <HStack justify="space-between">
                <Text variant="label">{kind.balanceLabel}</Text>
                {isPending(contact) ? (
                  <Badge label="Not synced" tone="warning" isPending />
                ) : (
                  !balance && documentCount > 0 && <Badge label="All settled" tone="positive" />
                )}
              </HStack>
              <LeadAmount amount={balance ?? 0} />
            </VStack>
            <Divider />
            <HStack>{stats}</HStack>
          </MainCard>
          <ContactCard contact={contact} onEdit={openForm} />
          <Section title={historyTitle} />
        </>
      }
      rows={history.rows}
      renderRow={renderDocument}
      emptyState={
        <Card>
          <Text color="muted" align="center">
            {hasOlderDocuments
              ? `No recent ${pluralNoun}.`
              : `No ${pluralNoun} yet. Start one with ${mainAction.label}.`}
          </Text>
        </Card>
      }
      listFooter={hasOlderDocuments && <HistoryFooter history={history} noun={pluralNoun} />}
      footer={
        <ButtonRow>
          <Button label="Edit" variant="secondary" onPress={openForm} />
          <Button {...mainAction} />
        </ButtonRow>
      }
    />
  );
}
