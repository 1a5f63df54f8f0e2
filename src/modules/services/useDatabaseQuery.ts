import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import { type Services, useServices } from './services';

interface DatabaseQueryOptions<Data> {
  key: QueryKey;
  /** The query runs again after any write to one of these tables. */
  tables: Table[];
  read: (services: Services) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the last result while a changed key loads, as a search or a longer page should. */
  keepsPreviousData?: boolean;
}

export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  isEnabled = true,
  keepsPreviousData = false,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => read(services),
    meta: { tableNames: tables.map(getTableName) },
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Refetches the queries that read a written table, once per burst. Returns the unsubscribe. */
export function refetchQueriesOnWrite(services: Services, queryClient: QueryClient): () => void {
  let writtenTableNames = new Set<string>();

  async function refetchQueries(): Promise<void> {
    const tableNames = writtenTableNames;
    writtenTableNames = new Set();
    const queries = queryClient.getQueryCache().findAll({
      predicate: query =>
        (query.meta?.tableNames as string[] | undefined)?.some(name => tableNames.has(name)) ??
        false,
    });
    const filters = { predicate: (query: (typeof queries)[number]) => queries.includes(query) };
    // Invalidation alone would reuse a first fetch that started before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  return services.subscribeToWrites(tableName => {
    if (writtenTableNames.size === 0) setTimeout(refetchQueries);
    writtenTableNames.add(tableName);
  });
}
