import { withPermission } from '@/components/withPermission';
import { EditContactScreen } from '@/screens/contacts/ContactFormScreen';
import { VENDOR_KIND } from '@/screens/contacts/contactKinds';

export default withPermission('manageStock', () => <EditContactScreen kind={VENDOR_KIND} />);
