import { readQuery, type ReadOptions } from '@/api';

export function jobsQuery(): ReadOptions<'listJobs'> {
  return readQuery('jobs', 'listJobs', {});
}

export function jobQuery(id: string): ReadOptions<'getJob'> {
  return readQuery('jobs', 'getJob', { params: { id } });
}
