import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { SERVER_URL } from './server';

/**
 * What expo-image needs to show one of the server's photos. One that failed is tried again when
 * the token or the connection changes.
 * @param {string | undefined} path
 * @param {string | undefined} accessToken
 * @param {boolean} isOnline
 * @returns {{source: import('expo-image').ImageSource | null, failed: boolean, onError?: () => void}}
 */
export function usePhotoSource(path, accessToken, isOnline) {
  const attempt = `${path} ${accessToken} ${isOnline}`;
  const [failedAttempt, setFailedAttempt] = useState('');
  // The cache key keeps a renewed token from emptying the cache.
  const source = useMemo(
    () => ({
      uri: SERVER_URL + path,
      cacheKey: path,
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [path, accessToken],
  );
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt('');
  return { source, failed: failedAttempt === attempt, onError: () => setFailedAttempt(attempt) };
}

export const clearPhotoCache = () => void Image.clearMemoryCache();
