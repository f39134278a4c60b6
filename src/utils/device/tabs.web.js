import { useEffect } from 'react';

/**
 * Tabs share one refresh token, so only one may use it at a time.
 * @template T
 * @param {() => Promise<T>} task
 */
export const withAccountLock = (task) => navigator.locks.request('account', task);

/**
 * @param {string} prefix
 * @param {(key: string) => void} onChange Called when another tab changes such a key, or clears the storage.
 */
export function watchOtherTabs(prefix, onChange) {
  /** @param {StorageEvent} event */
  const listener = ({ key }) => (key ?? prefix).startsWith(prefix) && onChange(key ?? prefix);
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** @param {boolean} isUnsaved */
export function useWarningOnClose(isUnsaved) {
  useEffect(() => {
    if (!isUnsaved) return undefined;
    /** @param {Event} event */
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isUnsaved]);
}
