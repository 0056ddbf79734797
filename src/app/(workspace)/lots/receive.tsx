import { withPermission } from '@/components/withPermission';
import { ReceiveLotScreen } from '@/screens/lots/ReceiveLotScreen';

export default withPermission('manageStock', ReceiveLotScreen);
