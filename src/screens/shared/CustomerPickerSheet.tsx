import type { ReactElement } from 'react';

import { CUSTOMER_KIND } from '@/screens/contacts/contactKinds';
import { type ContactPickerProps, ContactPickerSheet } from '@/screens/contacts/ContactPickerSheet';

/** Closes itself on a choice. Without `onSelectWalkIn`, it offers no walk-in. */
export function CustomerPickerSheet(
  props: ContactPickerProps & { onSelectWalkIn?: () => void },
): ReactElement {
  return <ContactPickerSheet kind={CUSTOMER_KIND} {...props} />;
}
