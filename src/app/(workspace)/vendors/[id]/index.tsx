import { withPermission } from '@/components/withPermission';
import { VendorScreen } from '@/screens/vendors/VendorScreen';

export default withPermission('manageStock', VendorScreen);
