export { SetupScreen as default } from '@/screens/auth/SetupScreen';
