import { withPermission } from '@/components/withPermission';
import { CurrentCountScreen } from '@/screens/counts/CurrentCountScreen';

export default withPermission('manageStock', CurrentCountScreen);
