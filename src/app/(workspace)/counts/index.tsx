import { withPermission } from '@/components/withPermission';
import { CountsScreen } from '@/screens/counts/CountsScreen';

export default withPermission('manageStock', CountsScreen);
