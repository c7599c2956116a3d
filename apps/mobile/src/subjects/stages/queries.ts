import { readQuery, type ReadOptions } from '@/api';

export function stagesQuery(): ReadOptions<'listStages'> {
  return readQuery('stages', 'listStages', {});
}
