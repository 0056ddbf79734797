import { withPermission } from '@/components/withPermission';
import { NewTransferScreen } from '@/screens/transfers/NewTransferScreen';

export default withPermission('manageStock', NewTransferScreen);
