import { withPermission } from '@/components/withPermission';
import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { VENDOR_KIND } from '@/screens/contacts/contactKinds';

export default withPermission('manageStock', () => <ContactFormScreen kind={VENDOR_KIND} />);
