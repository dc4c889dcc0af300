import { useQueryClient } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

/**
 * The restored cache is not validated, to keep the launch fast. So the first render error
 * clears it and mounts the children again. A second error goes to the parent boundary.
 */
export default function CacheErrorBoundary({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const [isCacheCleared, setIsCacheCleared] = useState(false);

  function clearCache() {
    queryClient.clear();
    setIsCacheCleared(true);
  }

  if (isCacheCleared) {
    return children;
  }
  return (
    <ErrorBoundary fallback={null} onError={clearCache}>
      {children}
    </ErrorBoundary>
  );
}
