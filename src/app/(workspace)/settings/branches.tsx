import { withPermission } from '@/components/withPermission';
import { BranchesScreen } from '@/screens/settings/BranchesScreen';

export default withPermission('administer', BranchesScreen);
