import { candidateFilter, DEFAULT_THRESHOLD } from '@hiredeck/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';

export interface ListFilters {
  job?: string;
  stage?: string;
  /** Tag ids, which hold no comma and survive a rename. */
  tags: string[];
  q: string;
  smart: boolean;
  unscoredOnly: boolean;
  threshold: number;
}

export interface FilterControl {
  filters: ListFilters;
  change: (changes: Partial<ListFilters>) => void;
}

type Params = Partial<Record<'job' | 'stage' | 'tags' | 'q' | 'smart' | 'unscored' | 'threshold', string>>;

export const NO_FILTERS: Partial<ListFilters> = {
  job: undefined,
  stage: undefined,
  tags: [],
  q: '',
  smart: false,
};

/** The list's filters, kept in the URL so that a link or a reload shows the same people. */
export function useListFilters(): FilterControl {
  const params = useLocalSearchParams<Params>();
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const { job, stage, threshold } = candidateFilter.shape;
  const smart = params.smart === '1';
  const filters: ListFilters = {
    job: job.safeParse(params.job).data?.[0],
    stage: stage.safeParse(params.stage).data?.[0],
    tags: params.tags ? String(params.tags).split(',') : [],
    q: String(params.q ?? ''),
    smart,
    unscoredOnly: smart && params.unscored === '1',
    threshold: threshold.safeParse(params.threshold || undefined).data ?? DEFAULT_THRESHOLD,
  };
  const change = (changes: Partial<ListFilters>): void => {
    const next = { ...filters, ...changes };
    navigation.setParams({
      job: next.job,
      stage: next.stage,
      tags: next.tags.join(',') || undefined,
      q: next.q || undefined,
      smart: next.smart ? '1' : undefined,
      unscored: next.smart && next.unscoredOnly ? '1' : undefined,
      threshold: next.threshold === DEFAULT_THRESHOLD ? undefined : String(next.threshold),
    });
  };
  return { filters, change };
}
