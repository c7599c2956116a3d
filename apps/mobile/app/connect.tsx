export { ConnectScreen as default } from '@/features/sign-in/screens/ConnectScreen';
