import { withPermission } from '@/components/withPermission';
import { PurchasesScreen } from '@/screens/purchases/PurchasesScreen';

export default withPermission('manageStock', PurchasesScreen);
