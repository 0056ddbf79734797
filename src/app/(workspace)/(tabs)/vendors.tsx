import { withPermission } from '@/components/withPermission';
import { VENDOR_KIND } from '@/screens/contacts/contactKinds';
import { ContactListScreen } from '@/screens/contacts/ContactListScreen';

export default withPermission('manageStock', () => <ContactListScreen kind={VENDOR_KIND} />);
