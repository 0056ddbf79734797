import { withPermission } from '@/components/withPermission';
import { CUSTOMER_KIND } from '@/screens/contacts/contactKinds';
import { ContactListScreen } from '@/screens/contacts/ContactListScreen';

export default withPermission('sell', () => <ContactListScreen kind={CUSTOMER_KIND} />);
