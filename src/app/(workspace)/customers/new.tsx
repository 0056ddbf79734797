import { withPermission } from '@/components/withPermission';
import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { CUSTOMER_KIND } from '@/screens/contacts/contactKinds';

export default withPermission('sell', () => <ContactFormScreen kind={CUSTOMER_KIND} />);
