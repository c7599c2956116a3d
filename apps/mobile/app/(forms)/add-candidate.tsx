export { AddCandidateScreen as default } from '@/features/candidates/screens/AddCandidateScreen';
