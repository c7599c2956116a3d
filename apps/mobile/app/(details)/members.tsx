export { MembersScreen as default } from '@/features/settings/screens/MembersScreen';
