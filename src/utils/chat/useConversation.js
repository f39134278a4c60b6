import { useEffect, useMemo, useState } from 'react';
import { asFailure, reportFailure } from '../session/http';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectIsOnline } from '../state/network';
import { chatOpened, olderPagesDropped, selectConversation } from './conversations';
import { WIDEST_GAP, catchUp, fetchPage } from './history';
import { gapsIn, merge } from './messages';
import { selectOutbox } from './outbox';
import { selectReconnections } from './socketState';

/** @import { Match } from '../rules/schemas/replies' */
/** @import { Failure } from '../session/http' */

const RETRY_MS = 3_000;
const NOTHING_KNOWN = { lastMessage: null, unreadCount: 0 };

/**
 * An open chat, kept complete.
 * @param {string} matchId
 * @param {Pick<Match, 'lastMessage' | 'unreadCount'>} [match] As Chats knows it, which offline may be all we have.
 */
export function useConversation(matchId, { lastMessage, unreadCount } = NOTHING_KNOWN) {
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => selectConversation(state, matchId));
  const outbox = useAppSelector(selectOutbox);
  const reconnections = useAppSelector(selectReconnections);
  const isOnline = useAppSelector(selectIsOnline);
  const { isLoaded, hasEnded } = held;

  const messages = useMemo(
    () => merge(held.messages, lastMessage && !hasEnded ? [lastMessage] : []),
    [held.messages, lastMessage, hasEnded],
  );
  const unsent = useMemo(
    () => outbox.filter((message) => message.matchId === matchId),
    [outbox, matchId],
  );
  // A chat opens at its first unread message, which can lie before the latest page.
  const firstUnread = (lastMessage?.seq ?? Infinity) - unreadCount + 1;
  const isBehind = isLoaded && unreadCount < WIDEST_GAP && messages[0]?.seq > firstUnread;
  const backTo = isBehind ? firstUnread : undefined;
  const firstGap = useMemo(() => gapsIn(messages, backTo).at(0)?.after, [messages, backTo]);

  const [failure, setFailure] = useState(/** @type {Failure | undefined} */ (undefined));
  const [attempts, setAttempts] = useState(0);
  const retry = () => setAttempts((count) => count + 1);

  useEffect(() => {
    dispatch(chatOpened(matchId));
    return () => void dispatch(olderPagesDropped(matchId));
  }, [dispatch, matchId]);

  useEffect(() => {
    let isCurrent = true;
    dispatch(catchUp(matchId, backTo)).then(
      () => isCurrent && setFailure(undefined),
      (error) => isCurrent && setFailure({ ...asFailure(error) }),
    );
    return () => void (isCurrent = false);
  }, [dispatch, matchId, reconnections, firstGap, backTo, hasEnded, attempts]);

  useEffect(() => {
    if (!failure || !isOnline) return undefined;
    const timer = setTimeout(retry, RETRY_MS);
    return () => clearTimeout(timer);
  }, [failure, isOnline]);

  const [older, setOlder] = useState(/** @type {'idle' | 'loading' | 'failed'} */ ('idle'));
  const hasOlder = messages[0]?.seq > 1;
  function showOlder() {
    if (!hasOlder || older === 'loading') return;
    setOlder('loading');
    dispatch(fetchPage(matchId, messages[0].seq)).then(
      () => setOlder('idle'),
      (error) => {
        setOlder('failed');
        dispatch(reportFailure('Earlier messages did not load.', error));
      },
    );
  }

  return {
    messages,
    unsent,
    /** A read mark covers all before it, so it must stop short of anything missing. */
    readableTo: isLoaded ? (firstGap ?? Infinity) : 0,
    isLoaded,
    isBehind,
    hasEnded,
    failure,
    retry,
    hasOlder,
    isLoadingOlder: older === 'loading' || (!isLoaded && !failure),
    showOlder,
    /** Scrolling asks many times a second, so after a failure only the button tries again. */
    onNearOldest: () => void (older === 'idle' && isLoaded && isOnline && showOlder()),
  };
}

/** @typedef {ReturnType<typeof useConversation>} OpenConversation */
