import { withPermission } from '@/components/withPermission';
import { HoldingScreen } from '@/screens/insights/HoldingScreen';

export default withPermission('administer', HoldingScreen);
