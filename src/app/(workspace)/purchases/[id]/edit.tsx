import { withPermission } from '@/components/withPermission';
import { EditOrderScreen } from '@/screens/purchases/EditOrderScreen';

export default withPermission('manageStock', EditOrderScreen);
