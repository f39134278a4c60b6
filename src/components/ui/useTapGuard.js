// A control that has just appeared or moved under a finger ignores taps for half a second, so the
// second half of a double tap never acts on something that the member has not seen.
import { useLayoutEffect, useRef } from 'react';
import { tapOf } from '../../utils/device/tapOf';

const SETTLE_MS = 500;
const FINGER_RADIUS = 32;

/** The last tap that was acted on, and what it acted on. */
let last = { x: Infinity, y: Infinity, at: -Infinity, target: {} };

/** Says that what lies under the last tap has only now changed, as when a card has faded out. */
export function noteUncovered() {
  last = { ...last, at: performance.now() };
}

/**
 * Returns a function that says whether a press should be acted on.
 * @param {unknown} meaning When this changes, the control is a new one.
 * @param {unknown} [place] When this changes, the control has moved, wherever the last tap was.
 */
export function useTapGuard(meaning, place) {
  const target = useRef({ appearedAt: 0, movedAt: -Infinity, place });

  useLayoutEffect(() => {
    target.current = { ...target.current, appearedAt: performance.now() };
  }, [meaning]);
  useLayoutEffect(() => {
    if (place !== target.current.place)
      target.current = { ...target.current, movedAt: performance.now(), place };
  }, [place]);

  /** @param {import('react-native').GestureResponderEvent} [event] */
  return function isMeant(event) {
    const tap = tapOf(event);
    if (!tap) return true;
    const { appearedAt, movedAt } = target.current;
    const isUnderFinger = Math.hypot(tap.x - last.x, tap.y - last.y) < FINGER_RADIUS;
    const isNewThere = isUnderFinger && last.target !== target.current;
    const changedAt = isNewThere ? Math.max(last.at, appearedAt, movedAt) : movedAt;
    if (tap.at - changedAt < SETTLE_MS) return false;
    last = { ...tap, target: target.current };
    return true;
  };
}
