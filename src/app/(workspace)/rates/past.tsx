import { withPermission } from '@/components/withPermission';
import { PastRatesScreen } from '@/screens/rates/PastRatesScreen';

export default withPermission('administer', PastRatesScreen);
