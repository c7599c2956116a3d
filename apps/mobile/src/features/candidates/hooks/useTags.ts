import type { Tag } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { readQuery } from '@/api';

export function useTags(): Tag[] {
  return useQuery(readQuery('tags', 'listTags', {})).data?.items ?? [];
}
