import { withPermission } from '@/components/withPermission';
import { ReceiptItemScreen } from '@/screens/purchases/ReceiptItemScreen';

export default withPermission('manageStock', ReceiptItemScreen);
