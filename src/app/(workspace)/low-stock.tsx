export { LowStockScreen as default } from '@/screens/lowStock/LowStockScreen';
