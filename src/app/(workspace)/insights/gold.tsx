import { withPermission } from '@/components/withPermission';
import { GoldOnHandScreen } from '@/screens/insights/GoldOnHandScreen';

export default withPermission('administer', GoldOnHandScreen);
