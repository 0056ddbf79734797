import { useState } from 'react';
import { z } from 'zod';

import { pickChangedFields } from '@/domain/changedFields';
import {
  createOptionalText,
  createRequiredText,
  MAX_LENGTH,
  OPTIONAL_EMAIL_SCHEMA,
} from '@/domain/fieldSchemas';
import { createId } from '@/domain/ids';
import { type AppForm, useAppForm } from '@/hooks/useAppForm';
import { useWorkspace } from '@/hooks/useWorkspace';

import type { Contact, ContactKind } from './contactKinds';
import { isPhoneNumber } from './contactSearch';

const CONTACT_SCHEMA = z.object({
  name: createRequiredText(MAX_LENGTH.name, 'Enter a name'),
  phone: createOptionalText(MAX_LENGTH.code).refine(
    (phone) => phone === null || isPhoneNumber(phone),
    'Enter one phone number, in digits',
  ),
  email: OPTIONAL_EMAIL_SCHEMA,
  address: createOptionalText(MAX_LENGTH.note),
  taxId: createOptionalText(MAX_LENGTH.code),
  note: createOptionalText(MAX_LENGTH.note),
});

type ContactValues = z.output<typeof CONTACT_SCHEMA>;
export type ContactForm = AppForm<z.input<typeof CONTACT_SCHEMA>, ContactValues>;

interface ContactFormOptions {
  kind: ContactKind;
  /** The contact to edit. Omit it to create one. */
  contact?: Contact;
  /** The search text that found no contact. It prefills the name or the phone. */
  query?: string;
  onSaved: (contactId: string) => void;
}

function createInitialValues(query: string): ContactValues {
  const emptyValues = {
    name: '',
    phone: null,
    email: null,
    address: null,
    taxId: null,
    note: null,
  };
  return isPhoneNumber(query) ? { ...emptyValues, phone: query } : { ...emptyValues, name: query };
}

export function useContactForm({
  kind,
  contact,
  query = '',
  onSaved,
}: ContactFormOptions): ContactForm {
  const workspace = useWorkspace();
  const [id] = useState(() => contact?.id ?? createId());
  // Changes are measured from the values at mount, so a concurrent edit of another field survives.
  const [initialValues] = useState<ContactValues>(
    () => contact ?? createInitialValues(query.trim()),
  );

  async function saveContact(values: ContactValues): Promise<void> {
    if (!contact) return workspace.submit(`create_${kind.noun}`, { id, ...values });
    const changedFields = pickChangedFields(initialValues, values);
    if (Object.keys(changedFields).length === 0) return;
    await workspace.submit(`update_${kind.noun}`, { id, ...changedFields });
  }

  return useAppForm({
    schema: CONTACT_SCHEMA,
    defaultValues: {
      name: initialValues.name,
      phone: initialValues.phone ?? '',
      email: initialValues.email ?? '',
      address: initialValues.address ?? '',
      taxId: initialValues.taxId ?? '',
      note: initialValues.note ?? '',
    },
    onSubmit: saveContact,
    onSaved: () => onSaved(id),
  });
}
