import { useRef, useState } from 'react';
import { asFailure } from '../session/http';

/**
 * Runs something that the member waits for, once at a time, and keeps why it failed.
 * @template {unknown[]} Args
 * @param {(...args: Args) => Promise<unknown>} task
 */
export function useAction(task) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(
    /** @type {import('../session/http').Failure | undefined} */ (undefined),
  );

  /**
   * @param {Args} args
   * @returns {Promise<boolean>} Whether it worked.
   */
  async function run(...args) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(undefined);
    try {
      await task(...args);
      return true;
    } catch (error) {
      setFailure(asFailure(error));
      return false;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, failure, clearFailure: () => setFailure(undefined) };
}
