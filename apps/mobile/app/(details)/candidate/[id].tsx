export { CandidateScreen as default } from '@/features/candidate/screens/CandidateScreen';
