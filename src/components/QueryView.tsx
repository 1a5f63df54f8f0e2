import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ErrorView } from './ErrorView';
import { Screen, Skeleton } from './ui';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton while the query loads, its error with a retry, or the children. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  if (query.isPending) return <Skeleton />;
  if (query.isLoadingError) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return <>{children(query.data as Data)}</>;
}

/** A QueryView for children that render a whole Screen: its header shows in the other states. */
export function QueryScreen<Data>({
  query,
  children,
  ...headerProps
}: QueryViewProps<Data> & { title: string; onBack: () => void }): ReactElement {
  const view = <QueryView query={query}>{children}</QueryView>;
  return query.isPending || query.isLoadingError ? <Screen {...headerProps}>{view}</Screen> : view;
}
