import type { ReactElement } from 'react';
import { CandidateDetail } from '@/features/candidate/CandidateDetail';
import { CandidatesScreen } from '@/features/candidates/screens/CandidatesScreen';

export default function CandidatesTab(): ReactElement {
  return <CandidatesScreen Detail={CandidateDetail} />;
}
