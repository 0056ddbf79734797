import { withPermission } from '@/components/withPermission';
import { CustomerScreen } from '@/screens/customers/CustomerScreen';

export default withPermission('sell', CustomerScreen);
