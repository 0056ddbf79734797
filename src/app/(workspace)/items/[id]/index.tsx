export { ItemDetailScreen as default } from '@/screens/items/ItemDetailScreen';
