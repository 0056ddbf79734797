import { withPermission } from '@/components/withPermission';
import { AgeingStockScreen } from '@/screens/insights/AgeingStockScreen';

export default withPermission('administer', AgeingStockScreen);
