export { LotScreen as default } from '@/screens/lots/LotScreen';
