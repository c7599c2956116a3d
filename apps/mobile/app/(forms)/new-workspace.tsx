export { NewWorkspaceScreen as default } from '@/features/sign-in/screens/NewWorkspaceScreen';
