import type { Member } from '@hiredeck/contract';
import { useQuery } from '@tanstack/react-query';
import { readQuery, type ReadOptions } from '@/api';

const NOBODY: Member[] = [];

export function membersQuery(): ReadOptions<'listMembers'> {
  return readQuery('members', 'listMembers', {});
}

/** The workspace's current members, or none until they have loaded. */
export function useMembers(): Member[] {
  return useQuery(membersQuery()).data?.items ?? NOBODY;
}

export function useMember(id: string | null | undefined): Member | undefined {
  return useMembers().find((member) => member.id === id);
}
