export { SignInLayout as default } from '@/screens/auth/SignInLayout';
