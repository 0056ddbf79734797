import { withPermission } from '@/components/withPermission';
import { PeriodSalesScreen } from '@/screens/insights/PeriodSalesScreen';

export default withPermission('administer', PeriodSalesScreen);
