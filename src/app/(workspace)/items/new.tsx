import { withPermission } from '@/components/withPermission';
import { AddItemScreen } from '@/screens/items/ItemFormScreen';

export default withPermission('manageStock', AddItemScreen);
