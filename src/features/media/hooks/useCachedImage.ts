import { useEffect, useState } from 'react';
import { useIsOnline } from '@/shared/infrastructure/query';
import { useDeviceServices } from '@/shared/ports';

type Result = { cacheKey: string; uri: string | null };

/**
 * Resolves `url` through the phone's file cache. A signed URL changes on every fetch, so a loaded
 * image stays as it is, and a failed one is tried again with the next URL or connection.
 */
export function useCachedImage(cacheKey: string, url: string) {
  const { fileSystem } = useDeviceServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<Result>();
  const isRemote = url.startsWith('http');

  useEffect(() => {
    let isCurrent = true;
    function storeResult(uri: string | null) {
      if (isCurrent) {
        setResult(previous =>
          previous?.cacheKey === cacheKey && previous.uri
            ? previous
            : { cacheKey, uri },
        );
      }
    }
    if (isRemote) {
      fileSystem
        .getCachedFile(cacheKey, url)
        .then(storeResult, () => storeResult(null));
    }
    return () => {
      isCurrent = false;
    };
  }, [fileSystem, cacheKey, url, isRemote, isOnline]);

  // A recycled list cell still holds the result of its previous image.
  const cachedUri = result?.cacheKey === cacheKey ? result.uri : undefined;
  return {
    uri: isRemote ? cachedUri : url,
    hasFailed: isRemote && cachedUri === null,
    reportFailure: () => setResult({ cacheKey, uri: null }),
  };
}
