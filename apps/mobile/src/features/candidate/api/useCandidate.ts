import type { Candidate } from '@hiredeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readQuery } from '@/api';
import { useFolded, useServerId, type Folds } from '@/offline';
import { useQueuedMoves } from '@/subjects/candidates';

const folds: Folds<Candidate> = {
  recordAnswers: (candidate, { request }) => {
    if (request.params.id !== candidate.id) return candidate;
    const answers = candidate.answers.map((answer) => {
      const typed = request.body.answers?.find(({ question_id }) => question_id === answer.question_id);
      return typed ? { ...answer, text: typed.text || null } : answer;
    });
    return { ...candidate, answers };
  },
};

/** A candidate as this device knows them, with its queued moves and answers. */
export function useCandidate(id: string): { candidate?: Candidate; query: UseQueryResult<Candidate> } {
  const query = useQuery(readQuery('candidate', 'getCandidate', { params: { id: useServerId(id) } }));
  const withMoves = useQueuedMoves(query);
  const folded = useFolded(query, folds);
  return { candidate: folded && withMoves(folded), query };
}
