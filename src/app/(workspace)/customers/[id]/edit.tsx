import { withPermission } from '@/components/withPermission';
import { EditContactScreen } from '@/screens/contacts/ContactFormScreen';
import { CUSTOMER_KIND } from '@/screens/contacts/contactKinds';

export default withPermission('sell', () => <EditContactScreen kind={CUSTOMER_KIND} />);
