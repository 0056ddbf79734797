import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Section } from '@/components/Card';
import { FormScreen } from '@/components/form/Form';
import { MissingRowScreen } from '@/components/History';
import { navigateBack } from '@/components/ScreenHeader';
import { useRow } from '@/hooks/useReplica';
import { showToast } from '@/stores/feedback';

import { BillingFields, IdentityFields } from './ContactFields';
import { useContactForm } from './contactForm';
import type { Contact, ContactKind } from './contactKinds';

interface ContactFormScreenProps {
  kind: ContactKind;
  /** The contact to edit. Omit it to create one. */
  contact?: Contact;
}

export function ContactFormScreen({ kind, contact }: ContactFormScreenProps): ReactElement {
  const form = useContactForm({
    kind,
    contact,
    onSaved: (contactId) => {
      showToast(`${kind.singularTitle} saved`);
      if (contact) navigateBack();
      else router.replace(`/${kind.collection}/${contactId}`);
    },
  });
  return (
    <FormScreen
      title={`${contact ? 'Edit' : 'New'} ${kind.noun}`}
      label={contact?.name ?? kind.pluralTitle}
      form={form}
      submitLabel={`Save ${kind.noun}`}
    >
      <Card>
        <IdentityFields kind={kind} form={form} contactId={contact?.id} />
      </Card>
      <Section title="Billing and notes">
        <Card>
          <BillingFields form={form} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function EditContactScreen({ kind }: { kind: ContactKind }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contact = useRow(kind.collection, id);
  if (!contact) return <MissingRowScreen noun={kind.singularTitle} />;
  return <ContactFormScreen kind={kind} contact={contact} />;
}
