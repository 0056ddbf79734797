import { withPermission } from '@/components/withPermission';
import { NewSaleScreen } from '@/screens/newSale/NewSaleScreen';

export default withPermission('sell', NewSaleScreen);
