import { withPermission } from '@/components/withPermission';
import { StaffScreen } from '@/screens/settings/StaffScreen';

export default withPermission('administer', StaffScreen);
