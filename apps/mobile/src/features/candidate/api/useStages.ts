import type { Stage } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { stagesQuery } from '@/subjects/stages/queries';

export function useStages(): Stage[] {
  return useQuery(stagesQuery()).data?.items ?? [];
}
