import { withPermission } from '@/components/withPermission';
import { SalesScreen } from '@/screens/sales/SalesScreen';

export default withPermission('sell', SalesScreen);
