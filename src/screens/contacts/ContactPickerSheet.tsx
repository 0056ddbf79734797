import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/Card';
import { FormSheet } from '@/components/form/Form';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { BillingFields, IdentityFields } from './ContactFields';
import { useContactForm } from './contactForm';
import type { ContactKind } from './contactKinds';
import { ContactRow } from './ContactRow';
import { useContactSearch } from './useContactSearch';

const MAX_RESULTS = 30;

export interface ContactPickerProps {
  /** Called after `onClose`. */
  onSelect: (contactId: string) => void;
  onClose: () => void;
}

function NewContactSheet({
  kind,
  query,
  onSelect,
  onClose,
}: ContactPickerProps & { kind: ContactKind; query: string }): ReactElement {
  const form = useContactForm({ kind, query, onSaved: onSelect });
  return (
    <FormSheet
      title={`New ${kind.noun}`}
      form={form}
      submitLabel={`Save ${kind.noun}`}
      onClose={onClose}
    >
      <IdentityFields kind={kind} form={form} />
      <BillingFields form={form} />
    </FormSheet>
  );
}

/** Finds a contact by name or phone, or creates one from the search text. */
export function ContactPickerSheet({
  kind,
  onSelect,
  onSelectWalkIn,
  onClose,
}: ContactPickerProps & { kind: ContactKind; onSelectWalkIn?: () => void }): ReactElement {
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { matches, balances, totalCount } = useContactSearch(kind, query);
  const searchText = query.trim();

  function selectContact(contactId: string): void {
    onClose();
    onSelect(contactId);
  }

  if (isCreating) {
    return (
      <NewContactSheet
        kind={kind}
        query={query}
        onSelect={selectContact}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title={`Choose ${kind.noun}`}
      onClose={onClose}
      toolbar={<SearchField label="Name or phone" value={query} onChange={setQuery} />}
    >
      <RowGroup>
        <Row
          title={`New ${kind.noun}`}
          titleColor="accent"
          subtitle={searchText && `Add “${searchText}”`}
          leading={<IconTile icon={Plus} />}
          onPress={() => setIsCreating(true)}
        />
        {onSelectWalkIn && searchText === '' && (
          <Row
            title="Walk-in"
            subtitle="No name, paid in full"
            leading={<IconTile icon={Footprints} tone="muted" />}
            onPress={() => {
              onClose();
              onSelectWalkIn();
            }}
          />
        )}
      </RowGroup>
      {matches.length > 0 ? (
        <RowGroup>
          {matches.slice(0, MAX_RESULTS).map((contact) => (
            <ContactRow
              key={contact.id}
              kind={kind}
              contact={contact}
              balance={balances.get(contact.id)}
              onPress={() => selectContact(contact.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text color="muted" align="center">
          {totalCount === 0
            ? `No ${kind.collection} yet. Add the first one above.`
            : `No ${kind.noun} matches. Check the spelling, or add them above.`}
        </Text>
      )}
      {matches.length > MAX_RESULTS && (
        <Text variant="caption" align="center">
          {`${formatter.formatNumber(matches.length - MAX_RESULTS)} more. Search to find them.`}
        </Text>
      )}
    </Sheet>
  );
}
