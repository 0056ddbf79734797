import { withPermission } from '@/components/withPermission';
import { CountResultScreen } from '@/screens/counts/CountResultScreen';

export default withPermission('manageStock', CountResultScreen);
