import type { CandidateSummary, RouteResponse } from '@hiredeck/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { itemsOf, pagedQuery } from '@/api';
import type { ListSource } from '@/components/PagedList';
import { containsWords } from '@/lib/text';
import { useQueuedWrites } from '@/offline';
import { fullName, useQueuedMoves } from '@/subjects/candidates';
import { jobsQuery } from '@/subjects/jobs/queries';
import { stagesQuery } from '@/subjects/stages/queries';
import type { ListFilters } from './useListFilters';
import { useTags } from './useTags';

export type ListedCandidate = Pick<
  CandidateSummary,
  | 'id'
  | 'job_id'
  | 'job_title'
  | 'stage_id'
  | 'stage_version'
  | 'first_name'
  | 'last_name'
  | 'fit_score'
  | 'fit_state'
  | 'fit_reason'
  | 'fit_met'
  | 'fit_missing_must_haves'
> & { isUnsent?: boolean };

interface CandidateList {
  source: ListSource;
  listed: ListedCandidate[];
  /** The smart filter's own section, which follows the last page of those who pass. */
  unscored: ListedCandidate[];
  counts?: RouteResponse<'listCandidates'>;
}

/** Candidates added on this device that the list doesn't hold yet. */
function useQueuedAdds({ job, q, tags }: ListFilters, source: { dataUpdatedAt: number }): ListedCandidate[] {
  const jobs = useQuery(jobsQuery()).data?.items;
  const firstStage = useQuery(stagesQuery()).data?.items.find(({ kind }) => kind === 'open');
  return useQueuedWrites(['addCandidate'], source)
    .filter(
      ({ request: { body } }) =>
        tags.length === 0 &&
        (!job || body.job_id === job) &&
        containsWords([fullName(body), body.email, body.phone].join(' '), q),
    )
    .map(
      ({ id, request: { body }, result }): ListedCandidate =>
        result ?? {
          id: body.id ?? id,
          job_id: body.job_id,
          job_title: jobs?.find((each) => each.id === body.job_id)?.title ?? '',
          stage_id: firstStage?.id ?? '',
          stage_version: 0,
          first_name: body.first_name,
          last_name: body.last_name,
          fit_score: null,
          fit_state: 'pending',
          fit_reason: null,
          fit_met: [],
          fit_missing_must_haves: [],
          isUnsent: true,
        },
    )
    .reverse();
}

export function useCandidateList(filters: ListFilters): CandidateList {
  const { job, stage, q, smart, unscoredOnly, threshold } = filters;
  const tag = useTags()
    .filter(({ id }) => filters.tags.includes(id))
    .map(({ name }) => name);
  const isRanked = smart && !unscoredOnly;
  const source = useInfiniteQuery({
    ...pagedQuery('candidates', 'listCandidates', {
      query: {
        job,
        stage,
        tag: tag.length > 0 ? tag : undefined,
        q: q || undefined,
        ...(isRanked && { smart, threshold }),
        ...(unscoredOnly && { unscored_only: true }),
      },
    }),
    placeholderData: keepPreviousData,
  });
  const withMoves = useQueuedMoves(source);
  const adds = useQueuedAdds(filters, source);
  // Offline, the rows of the previous filter would stay for good.
  const data = source.isPlaceholderData && source.isPaused ? undefined : source.data;
  const counts = data?.pages.find((page) => page.hidden_count !== undefined);
  const read = itemsOf(data);
  const unscored = counts?.unscored ?? [];
  const known = new Set([...read, ...unscored].map(({ id }) => id));
  const added = adds.filter(({ id }) => !known.has(id));
  const shown = (rows: ListedCandidate[]): ListedCandidate[] =>
    rows.map((row) => withMoves(row)).filter((row) => !stage || row.stage_id === stage);
  const isAtEnd = isRanked && !source.hasNextPage;
  return {
    source: { ...source, isPending: data === undefined && !source.isError },
    listed: shown(isRanked ? read : [...added, ...read]),
    unscored: isAtEnd ? shown([...added.filter((row) => row.fit_score === null), ...unscored]) : [],
    counts: isAtEnd ? counts : undefined,
  };
}
