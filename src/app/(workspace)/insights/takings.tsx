import { withPermission } from '@/components/withPermission';
import { TakingsScreen } from '@/screens/insights/TakingsScreen';

export default withPermission('administer', TakingsScreen);
