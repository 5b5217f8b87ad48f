/** Queries of the local database. Every stored change refetches the mounted ones. */
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query'

import { useSession } from '@/features/auth/components/use-session'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import type { DeviceContext, ServiceContext } from '@/features/businesses/service-context'
import type { Page } from '@/lib/paging'

export const LOCAL_QUERY_KEY = 'local'

/** What `QueryView` and `DataList` need from a query. */
export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  refetch(): unknown
}

export interface ListQuery<Row> extends QueryState<readonly Row[]> {
  loadNextPage?(): void
}

interface ScopedOptions {
  queryKey: QueryKey
  placeholderData<Data>(
    data: Data | undefined,
    query: { queryKey: QueryKey } | undefined,
  ): Data | undefined
}

/** Earlier data stays visible while a filter changes, but never after the store has changed. */
function useScopedOptions(key: QueryKey): ScopedOptions {
  const { store, showsAllStores } = useWorkspace()
  const scope = `${store.id}:${showsAllStores}`
  return {
    queryKey: [LOCAL_QUERY_KEY, scope, useToday(), ...key],
    placeholderData: (data, query) => (query?.queryKey[1] === scope ? data : undefined),
  }
}

/** `key` names the query and lists the parameters of `load`. The workspace is added to it. */
export function useLocalQuery<Data>(
  key: QueryKey,
  load: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext()
  return useQuery<Data>({ ...useScopedOptions(key), queryFn: () => load(context) })
}

/** Like `useLocalQuery`, for data of the signed-in user that needs no open business. */
export function useSessionQuery<Data>(
  key: QueryKey,
  load: (context: DeviceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const { context } = useSession()
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, context.userId, ...key],
    queryFn: () => load(context),
  })
}

export function usePagedQuery<Row, Cursor>(
  key: QueryKey,
  loadPage: (context: ServiceContext, cursor: Cursor | null) => Promise<Page<Row, Cursor>>,
): ListQuery<Row> {
  const context = useServiceContext()
  const query = useInfiniteQuery<Page<Row, Cursor>, Error, Row[], QueryKey, Cursor | null>({
    ...useScopedOptions(key),
    queryFn: ({ pageParam }) => loadPage(context, pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  })

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false })
  }
  return { data: query.data, error: query.error, refetch: query.refetch, loadNextPage }
}

function flattenPages<Row>(data: InfiniteData<Page<Row, unknown>>): Row[] {
  return data.pages.flatMap((page) => page.rows)
}
