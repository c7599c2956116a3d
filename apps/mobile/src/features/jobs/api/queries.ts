import { readQuery, type ReadOptions } from '@/api';

export function channelsQuery(): ReadOptions<'listChannels'> {
  return readQuery('postings', 'listChannels', {});
}

export function postingsQuery(jobId: string): ReadOptions<'listPostings'> {
  return readQuery('postings', 'listPostings', { params: { id: jobId } });
}
