import type { ReactElement } from 'react';

import { VENDOR_KIND } from '@/screens/contacts/contactKinds';
import { type ContactPickerProps, ContactPickerSheet } from '@/screens/contacts/ContactPickerSheet';

/** Closes itself on a choice. */
export function VendorPickerSheet(props: ContactPickerProps): ReactElement {
  return <ContactPickerSheet kind={VENDOR_KIND} {...props} />;
}
