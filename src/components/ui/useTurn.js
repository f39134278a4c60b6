import { useCallback, useEffect, useId, useSyncExternalStore } from 'react';

/** @type {string[]} The first is on screen. */
let queue = [];
/** @type {Set<() => void>} */
const listeners = new Set();

/** @param {string[]} next */
function setQueue(next) {
  queue = next;
  listeners.forEach((listener) => listener());
}

/** @param {() => void} listener */
function subscribe(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * Modals take turns, since iOS freezes if two overlap. Call `endTurn` once this one has gone.
 * @param {boolean} isWanted
 */
export function useTurn(isWanted) {
  const id = useId();
  const place = useSyncExternalStore(subscribe, () => queue.indexOf(id));
  const endTurn = useCallback(() => setQueue(queue.filter((other) => other !== id)), [id]);

  useEffect(() => {
    if (isWanted && place < 0) setQueue([...queue, id]);
    if (!isWanted && place > 0) endTurn();
  }, [endTurn, id, isWanted, place]);
  useEffect(() => endTurn, [endTurn]);

  return { isShown: isWanted && place === 0, endTurn };
}
