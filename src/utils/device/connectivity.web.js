/**
 * NetInfo's web version follows `navigator.connection`, which can miss going offline and back.
 * @param {(isConnected: boolean) => void} onChange
 */
export function watchConnectivity(onChange) {
  const stop = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => onChange(navigator.onLine), { signal: stop.signal });
  }
  return () => stop.abort();
}
