import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { refetchQueriesOnWrite, useServices } from '@/modules/services';

// A pending mutation whose screen has closed is polled at this interval, so it must not be 0.
const MUTATION_GC_TIME_MS = 250;

function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    // With networkMode 'always', nothing pauses or queues silently while offline.
    // With gcTime 0, an editor never starts from a row that was cached before its last save.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorShownInline) reportError(error);
      },
    }),
  });
}

/** Every failed mutation shows a toast, unless its `meta` has `isErrorShownInline`. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [queryClient] = useState(() =>
    createQueryClient(error => showToast({ message: getErrorMessage(error), isError: true })),
  );

  useEffect(() => refetchQueriesOnWrite(services, queryClient), [services, queryClient]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') queryClient.getQueryCache().onFocus();
    });
    return () => subscription.remove();
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
