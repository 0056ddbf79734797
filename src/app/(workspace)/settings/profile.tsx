import { withPermission } from '@/components/withPermission';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';

export default withPermission('administer', ProfileScreen);
