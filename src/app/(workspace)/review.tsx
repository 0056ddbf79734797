import { withPermission } from '@/components/withPermission';
import { ReviewScreen } from '@/screens/review/ReviewScreen';

export default withPermission('administer', ReviewScreen);
