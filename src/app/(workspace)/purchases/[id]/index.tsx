import { withPermission } from '@/components/withPermission';
import { OrderScreen } from '@/screens/purchases/OrderScreen';

export default withPermission('manageStock', OrderScreen);
