import { withPermission } from '@/components/withPermission';
import { EditItemScreen } from '@/screens/items/ItemFormScreen';

export default withPermission('manageStock', EditItemScreen);
