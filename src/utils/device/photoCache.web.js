// The browser may not store photos and expo-image keeps none on the web, so they are held here.
import { LRUCache } from 'lru-cache';
import { useEffect, useMemo, useState } from 'react';

const MOST_PHOTOS = 400;

/** @type {LRUCache<string, string, string>} */
const objectUrls = new LRUCache({
  max: MOST_PHOTOS,
  dispose: (url) => URL.revokeObjectURL(url),
  async fetchMethod(path, _stale, { context: accessToken, signal }) {
    const response = await fetch(path, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal,
    });
    if (!response.ok) throw new Error(`Photo request failed with ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
});

/** @type {typeof import('./photoCache').usePhotoSource} */
export function usePhotoSource(path = '', accessToken, isOnline) {
  const [fetched, setFetched] = useState(/** @type {{path: string, uri?: string} | null} */ (null));
  const uri = objectUrls.peek(path) ?? (fetched?.path === path ? fetched.uri : undefined);

  useEffect(() => {
    if (!path || !accessToken || objectUrls.get(path)) return undefined;
    let isCurrent = true;
    objectUrls
      .fetch(path, { context: accessToken })
      .catch(() => undefined)
      .then((result) => isCurrent && setFetched({ path, uri: result }));
    return () => void (isCurrent = false);
  }, [path, accessToken, isOnline]);

  const failed = !uri && fetched?.path === path;
  return useMemo(() => ({ source: uri ? { uri } : null, failed }), [uri, failed]);
}

export const clearPhotoCache = () => objectUrls.clear();
