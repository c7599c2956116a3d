export { InterviewsScreen as default } from '@/features/interviews/screens/InterviewsScreen';
