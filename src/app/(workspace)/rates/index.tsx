import { withPermission } from '@/components/withPermission';
import { RatesScreen } from '@/screens/rates/RatesScreen';

export default withPermission('administer', RatesScreen);
