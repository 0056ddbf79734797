import { withPermission } from '@/components/withPermission';
import { ReorderLevelsScreen } from '@/screens/settings/ReorderLevelsScreen';

export default withPermission('administer', ReorderLevelsScreen);
