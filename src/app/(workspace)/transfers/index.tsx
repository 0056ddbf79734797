import { withPermission } from '@/components/withPermission';
import { TransfersScreen } from '@/screens/transfers/TransfersScreen';

export default withPermission('manageStock', TransfersScreen);
