import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { usePlatform, useServices } from './AppContext';

function createQueryClient(): QueryClient {
  // All data is local. The default network mode would suspend it while the device is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Caches stored data, and reloads it when the library changes or the app returns to view. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { lifecycle } = usePlatform();
  const { library } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => library.store.subscribe(() => void queryClient.invalidateQueries()),
    [library, queryClient],
  );
  useEffect(
    () =>
      lifecycle.subscribe((event) => {
        if (event === 'active') void queryClient.invalidateQueries();
      }),
    [lifecycle, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
