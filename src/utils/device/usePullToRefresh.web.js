import { useRef, useState } from 'react';

const PULL_DISTANCE = 80;

/**
 * React Native Web's RefreshControl does nothing, so the pull is read from touches.
 * @type {typeof import('./usePullToRefresh').usePullToRefresh}
 */
export function usePullToRefresh(onRefresh, refreshing) {
  const startY = useRef(Infinity);
  const [isPulled, setIsPulled] = useState(false);

  /** @typedef {import('react').TouchEvent<HTMLElement>} Touch */
  const listProps = {
    /** @param {Touch} event */
    onTouchStart({ currentTarget, touches }) {
      startY.current = currentTarget.scrollTop <= 0 ? touches[0].pageY : Infinity;
    },
    /** @param {Touch} event */
    onTouchMove: ({ touches }) => setIsPulled(touches[0].pageY - startY.current > PULL_DISTANCE),
    onTouchEnd() {
      if (isPulled) onRefresh();
      setIsPulled(false);
    },
    onTouchCancel: () => setIsPulled(false),
  };
  return { listProps, showSpinner: isPulled || refreshing };
}
