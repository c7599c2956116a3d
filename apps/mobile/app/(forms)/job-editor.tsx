export { JobEditorScreen as default } from '@/features/jobs/screens/JobEditorScreen';
