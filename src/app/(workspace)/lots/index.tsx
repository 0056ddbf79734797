export { LotsScreen as default } from '@/screens/lots/LotsScreen';
