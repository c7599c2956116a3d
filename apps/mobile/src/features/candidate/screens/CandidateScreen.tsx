import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CandidateDetail } from '../CandidateDetail';

export function CandidateScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CandidateDetail id={id} />;
}
