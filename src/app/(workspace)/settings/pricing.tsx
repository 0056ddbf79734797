import { withPermission } from '@/components/withPermission';
import { PricingScreen } from '@/screens/settings/PricingScreen';

export default withPermission('administer', PricingScreen);
