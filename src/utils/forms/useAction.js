import { useRef, useState } from 'react';

/** @import { Failure } from '../session/http' */

/**
 * Runs something that the member waits for, once at a time, and keeps why it failed.
 * Anything with fields takes useForm, which is built on this.
 * @template {unknown[]} Args
 * @param {(...args: Args) => Promise<unknown>} task
 */
export function useAction(task) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState(/** @type {Failure | undefined} */ (undefined));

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
      setFailure(/** @type {Failure} */ (error));
      return false;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, failure, clearFailure: () => setFailure(undefined) };
}
