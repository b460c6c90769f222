import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { BackendProvider } from '@/api/backend-context';

import { useDataLayer } from './use-data-layer';

/** Renders its children once the session and the cache are loaded from the phone's storage. */
export function DataProviders({ children }: PropsWithChildren) {
  const dataLayer = useDataLayer();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void dataLayer.restored.then(() => setIsRestored(true));
  }, [dataLayer]);

  useEffect(() => (isRestored ? dataLayer.start() : undefined), [dataLayer, isRestored]);

  return (
    <BackendProvider value={dataLayer.backend}>
      <QueryClientProvider client={dataLayer.queryClient}>
        {isRestored && children}
      </QueryClientProvider>
    </BackendProvider>
  );
}
