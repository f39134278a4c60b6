import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { api } from '../api/api';
import { announceMatch } from '../api/matches';
import { SERVER_URL } from '../device/server';
import { renewTokens } from '../session/tokens';
import { checkServer } from '../session/upkeep';
import { selectAccessToken, selectUserId } from '../state/account';
import { selectIsForeground, selectIsOnline } from '../state/network';
import { connected } from './conversations';
import { startCourier } from './courier';
import { endConversation, receiveMessage, settleOutbox } from './history';
import { restoreOutbox } from './outbox';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5_000;

/**
 * The one owner of the socket. It is open while this member is signed in, the server is reachable
 * and, on a phone, the app is on screen.
 * @param {import('../store').Store} store
 * @param {string} userId
 * @returns {() => void} Stops.
 */
export function startChat(store, userId) {
  const { dispatch, getState } = store;
  const stopper = new AbortController();
  const outboxRestored = dispatch(restoreOutbox(userId));
  let offeredToken = '';
  let retryMs = FIRST_RETRY_MS;
  let isWanted = false;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retry;

  // Socket.IO would not retry after a refusal or a dismissal, so every retry is made here.
  const socket = io(SERVER_URL, {
    auth: (offer) => offer({ token: (offeredToken = selectAccessToken(getState()) ?? '') }),
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: 10_000,
  });

  function retrySoon() {
    clearTimeout(retry);
    if (!isWanted) return;
    // Spread out, so that a restarted server does not meet everyone at once.
    retry = setTimeout(() => socket.connect(), retryMs * (0.5 + Math.random()));
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  function follow() {
    const state = getState();
    // Stopping here, not when React unmounts, keeps a late event from reaching the next account.
    if (selectUserId(state) !== userId) stopper.abort();
    const isOnScreen = Platform.OS === 'web' || selectIsForeground(state);
    const wanted = !stopper.signal.aborted && selectIsOnline(state) && isOnScreen;
    if (wanted === isWanted) return;
    isWanted = wanted;
    clearTimeout(retry);
    if (wanted) socket.connect();
    else socket.disconnect();
  }

  socket.on('connect', () => {
    retryMs = FIRST_RETRY_MS;
    // Events are not kept for us while we are away, so the first connect and every later one catch up.
    dispatch(connected());
    dispatch(api.util.invalidateTags(['Matches', 'Match', 'Likes', 'Profile']));
    outboxRestored.then(() => dispatch(settleOutbox()));
  });
  socket.on('connect_error', async ({ message }) => {
    await dispatch(message === 'unauthorized' ? renewTokens(offeredToken) : checkServer()).catch(
      () => {},
    );
    if (!socket.connected) retrySoon();
  });
  socket.on('disconnect', retrySoon);
  socket.on('message:new', (message) => dispatch(receiveMessage(message)));
  socket.on('match:new', (match) => dispatch(announceMatch(match)));
  socket.on('match:ended', ({ matchId }) => dispatch(endConversation(matchId)));

  const unsubscribe = store.subscribe(follow);
  startCourier(store, socket, { userId, signal: stopper.signal });
  follow();

  return () => {
    stopper.abort();
    follow();
    unsubscribe();
  };
}
