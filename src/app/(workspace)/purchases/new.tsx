import { withPermission } from '@/components/withPermission';
import { NewOrderScreen } from '@/screens/purchases/NewOrderScreen';

export default withPermission('manageStock', NewOrderScreen);
