/** The two field groups of the contact form, for a screen or a sheet. */
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';

import type { ContactForm } from './contactForm';
import type { ContactKind } from './contactKinds';
import { useContactSearch } from './useContactSearch';

/** A shorter number is probably still being typed. */
const COMPLETE_PHONE_PATTERN = /(\d\D*){8}/;

interface IdentityFieldsProps {
  kind: ContactKind;
  form: ContactForm;
  /** The contact being edited, which is not its own duplicate. */
  contactId?: string;
}

export function IdentityFields({ kind, form, contactId }: IdentityFieldsProps): ReactElement {
  const { control } = form;
  const phone = useWatch({ control, name: 'phone' });
  const { matches } = useContactSearch(kind, phone);
  // Families share a number, so a duplicate is a hint and not an error.
  const duplicate = COMPLETE_PHONE_PATTERN.test(phone)
    ? matches.find(({ id }) => id !== contactId)
    : undefined;
  return (
    <>
      <TextField control={control} name="name" label="Name" kind="name" autoFocus={!contactId} />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        placeholder="Optional"
        hint={duplicate && `${duplicate.name} has this number too.`}
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="Optional"
      />
    </>
  );
}

export function BillingFields({ form: { control } }: { form: ContactForm }): ReactElement {
  return (
    <>
      <TextField control={control} name="taxId" label="Tax ID" kind="code" placeholder="Optional" />
      <TextField
        control={control}
        name="address"
        label="Address"
        kind="note"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        kind="note"
        placeholder="Only your staff see this"
      />
    </>
  );
}
