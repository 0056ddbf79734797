import { withPermission } from '@/components/withPermission';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';

export default withPermission('administer', InsightsScreen);
