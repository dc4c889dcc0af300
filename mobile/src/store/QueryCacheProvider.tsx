import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useDevice } from '../device';
import CacheErrorBoundary from './CacheErrorBoundary';
import { createPersistOptions, createQueryClient } from './queryCache';

type Props = PropsWithChildren<{ userId: string }>;

/** One account's queries. Renders its children once the offline cache is restored. */
export default function QueryCacheProvider({ userId, children }: Props) {
  const { storage } = useDevice();
  const isMountedRef = useRef(false);
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(storage, userId, () => isMountedRef.current),
  );

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      <RestoreGate>
        <CacheErrorBoundary>{children}</CacheErrorBoundary>
      </RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}
