import type { Page, ReadRouteName, RouteRequest, RouteResponse } from '@hiredeck/contract';
import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { call, type RequestParts } from './call';
import type { QueryRoot } from './queryClient';

const MAX_PAGES = 10;

type Key = readonly [QueryRoot, ...unknown[]];
/** The cursors that led to a page. The server's only run forward, so this is the way back to dropped pages. */
type Trail = string[];

export type Pages<OnePage> = InfiniteData<OnePage, Trail>;
export type PagedRouteName = {
  [Name in ReadRouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[ReadRouteName];

export type ReadOptions<Name extends ReadRouteName, Data = RouteResponse<Name>> = Pick<
  UseQueryOptions<Data, Error, Data, Key>,
  'queryFn'
> & { queryKey: DataTag<Key, Data, Error> };

export type PagedOptions<Name extends PagedRouteName, Data = RouteResponse<Name>> = Pick<
  UseInfiniteQueryOptions<Data, Error, Pages<Data>, Key, Trail>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'getPreviousPageParam' | 'maxPages'
> & { queryKey: DataTag<Key, Pages<Data>, Error> };

/** Options for `useQuery`. The root decides which live events refresh it. */
export function readQuery<Name extends ReadRouteName>(
  root: QueryRoot,
  name: Name,
  request: RouteRequest<Name>,
): ReadOptions<Name> {
  const queryKey: Key = [root, name, request];
  return queryOptions({ queryKey, queryFn: ({ signal }) => call(name, request, { signal }) });
}

/** Options for `useInfiniteQuery`. At most ten pages are held; `fetchPreviousPage` brings dropped ones back. */
export function pagedQuery<Name extends PagedRouteName>(
  root: QueryRoot,
  name: Name,
  request: RouteRequest<Name>,
): PagedOptions<Name> {
  type Data = RouteResponse<Name>;
  return infiniteQueryOptions<Data, Error, Pages<Data>, Key, Trail>({
    queryKey: [root, name, request, 'pages'],
    queryFn: ({ pageParam, signal }) => {
      const query = { ...(request as RequestParts).query, cursor: pageParam.at(-1) };
      return call(name, { ...request, query }, { signal });
    },
    initialPageParam: [],
    getNextPageParam: (page, _pages, trail) => {
      const cursor = (page as Page<unknown>).next_cursor;
      return cursor ? [...trail, cursor] : undefined;
    },
    getPreviousPageParam: (_page, _pages, trail) => (trail.length > 0 ? trail.slice(0, -1) : undefined),
    maxPages: MAX_PAGES,
  });
}

/** The rows of all held pages. A row that moved between two page reads is listed once. */
export function itemsOf<Item extends { id: string }>(
  data: { pages: { items: Item[] }[] } | undefined,
): Item[] {
  const rows = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
