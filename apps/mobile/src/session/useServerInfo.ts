import type { ServerInfo } from '@hiredeck/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/api/call';
import { useSession } from './sessionStore';

/** The server's mode, its sign-in settings and which services it has. */
export function useServerInfo(): UseQueryResult<ServerInfo> {
  const server = useSession((session) => session.credentials.server);
  return useQuery({
    queryKey: ['account', 'getServerInfo', server.url],
    queryFn: ({ signal }) => call('getServerInfo', {}, { signal, caller: { server } }),
    enabled: server.url !== '',
  });
}
