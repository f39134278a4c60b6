import { useCallback, useEffect, useId, useRef, useSyncExternalStore } from 'react';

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
  const isShown = isWanted && place === 0;
  const isOnScreen = useRef(false);
  const endTurn = useCallback(() => {
    isOnScreen.current = false;
    setQueue(queue.filter((other) => other !== id));
  }, [id]);

  useEffect(() => {
    isOnScreen.current ||= isShown;
    if (isWanted && !queue.includes(id)) setQueue([...queue, id]);
    // One that never appeared will never say that it has gone.
    if (!isWanted && place >= 0 && !isOnScreen.current) endTurn();
  }, [endTurn, id, isShown, isWanted, place]);
  useEffect(() => endTurn, [endTurn]);

  return { isShown, endTurn };
}
