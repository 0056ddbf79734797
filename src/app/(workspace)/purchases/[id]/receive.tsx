import { withPermission } from '@/components/withPermission';
import { ReceiveGoodsScreen } from '@/screens/purchases/ReceiveGoodsScreen';

export default withPermission('manageStock', ReceiveGoodsScreen);
