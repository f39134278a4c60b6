import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { asFailure, reportFailure } from '../session/http';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectIsForeground, selectIsOnline } from '../state/network';
import { markedRead, selectConnections, selectConversation } from './conversations';
import { catchUp, loadOlder } from './history';
import { selectOutbox } from './outbox';

/** @import { Failure } from '../session/http' */

const RETRY_MS = 3_000;

/**
 * An open chat: keeps it complete, and marks it read while the member can see it.
 * @param {string} matchId
 */
export function useConversation(matchId) {
  const dispatch = useAppDispatch();
  const { messages, completeTo, hasEnded, draft } = useAppSelector((state) =>
    selectConversation(state, matchId),
  );
  const outbox = useAppSelector(selectOutbox);
  const connections = useAppSelector(selectConnections);
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const isFocused = useIsFocused();

  const [failure, setFailure] = useState(/** @type {Failure | undefined} */ (undefined));
  const [attempts, setAttempts] = useState(0);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const hasGap = completeTo !== null && (messages.at(-1)?.seq ?? 0) > completeTo;
  const retry = () => setAttempts((count) => count + 1);

  useEffect(() => {
    let isCurrent = true;
    dispatch(catchUp(matchId)).then(
      () => isCurrent && setFailure(undefined),
      (error) => isCurrent && setFailure({ ...asFailure(error) }),
    );
    return () => void (isCurrent = false);
  }, [dispatch, matchId, connections, hasGap, attempts]);

  useEffect(() => {
    if (!failure || !isOnline) return undefined;
    const timer = setTimeout(() => setAttempts((count) => count + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [failure, isOnline]);

  useEffect(() => {
    if (isFocused && isForeground && completeTo)
      dispatch(markedRead({ matchId, upTo: completeTo }));
  }, [dispatch, matchId, isFocused, isForeground, completeTo]);

  const hasOlder = completeTo !== null && messages[0]?.seq > 1;
  function showOlder() {
    if (!hasOlder || isLoadingOlder || !isOnline) return;
    setIsLoadingOlder(true);
    dispatch(loadOlder(matchId, messages[0].seq))
      .catch((error) => dispatch(reportFailure('Earlier messages did not load.', error)))
      .finally(() => setIsLoadingOlder(false));
  }

  const unsent = useMemo(
    () => outbox.filter((message) => message.matchId === matchId),
    [outbox, matchId],
  );
  return {
    messages,
    unsent,
    draft,
    hasEnded,
    isLoaded: completeTo !== null,
    failure,
    retry,
    hasOlder,
    isLoadingOlder,
    showOlder,
  };
}
