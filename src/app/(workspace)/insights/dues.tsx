import { withPermission } from '@/components/withPermission';
import { VendorDuesScreen } from '@/screens/insights/VendorDuesScreen';

export default withPermission('administer', VendorDuesScreen);
