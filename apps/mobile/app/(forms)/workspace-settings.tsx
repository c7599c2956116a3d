export { WorkspaceSettingsScreen as default } from '@/features/settings/screens/WorkspaceSettingsScreen';
