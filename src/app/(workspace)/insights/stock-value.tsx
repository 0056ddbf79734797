import { withPermission } from '@/components/withPermission';
import { StockValueScreen } from '@/screens/insights/StockValueScreen';

export default withPermission('administer', StockValueScreen);
