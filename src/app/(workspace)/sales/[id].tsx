import { withPermission } from '@/components/withPermission';
import { SaleScreen } from '@/screens/sales/SaleScreen';

export default withPermission('sell', SaleScreen);
