import { noteLatestMessage, noteMatchEnded } from '../api/matches';
import { asFailure } from '../session/http';
import { request } from '../session/request';
import { selectUserId } from '../state/account';
import {
  conversationEnded,
  conversationOpened,
  messagesArrived,
  selectConversation,
} from './conversations';
import { removeFromOutbox, selectOutbox } from './outbox';

/** @import { Message, MessagePage } from '../rules/schemas/replies' */
/** @import { Thunk } from '../store' */

/**
 * The one way in for messages. Any of mine that had in fact arrived leave the outbox.
 * @param {Parameters<typeof messagesArrived>[0]} arrival
 * @returns {Thunk<void>}
 */
const takeIn = (arrival) => (dispatch, getState) => {
  const userId = selectUserId(getState());
  dispatch(messagesArrived(arrival));
  dispatch(
    removeFromOutbox((unsent) =>
      arrival.messages.some(({ id, senderId }) => id === unsent.id && senderId === userId),
    ),
  );
};

/**
 * A message heard live, or acknowledged.
 * @param {Message} message
 * @returns {Thunk<void>}
 */
export const receiveMessage = (message) => (dispatch) => {
  dispatch(takeIn({ matchId: message.matchId, messages: [message] }));
  dispatch(noteLatestMessage(message));
};

/**
 * @param {string} matchId
 * @returns {Thunk<void>}
 */
export const endConversation = (matchId) => (dispatch) => {
  dispatch(conversationEnded(matchId));
  dispatch(removeFromOutbox((unsent) => unsent.matchId === matchId));
  dispatch(noteMatchEnded(matchId));
};

/**
 * @param {string} matchId
 * @param {{before?: number, after?: number}} params
 * @returns {Thunk<Promise<boolean>>} Whether there are more in that direction.
 */
const fetchPage = (matchId, params) => async (dispatch) => {
  try {
    /** @type {MessagePage} */
    const { items, hasMore } = await dispatch(
      request({ url: `/matches/${encodeURIComponent(matchId)}/messages`, params }),
    );
    const isLatestPage = params.before === undefined && params.after === undefined;
    dispatch(takeIn({ matchId, messages: items, isLatestPage }));
    return hasMore && !isLatestPage;
  } catch (error) {
    if (asFailure(error).status !== 404) throw error;
    dispatch(endConversation(matchId));
    return false;
  }
};

/**
 * Fetches the latest page of a chat, or all that it has missed since it was last complete.
 * @param {string} matchId
 * @returns {Thunk<Promise<void>>}
 */
export const catchUp = (matchId) => async (dispatch, getState) => {
  dispatch(conversationOpened(matchId));
  for (let hasMore = true; hasMore;) {
    const { completeTo, hasEnded } = selectConversation(getState(), matchId);
    hasMore = !hasEnded && (await dispatch(fetchPage(matchId, { after: completeTo ?? undefined })));
  }
};

/**
 * Catches up on chats with unsent messages, open or not. A message may have arrived after all, or
 * its match may have ended, which leaves no chat to delete it from.
 * @returns {Thunk<Promise<unknown>>}
 */
export const settleOutbox = () => (dispatch, getState) => {
  const matchIds = new Set(selectOutbox(getState()).map(({ matchId }) => matchId));
  return Promise.allSettled([...matchIds].map((matchId) => dispatch(catchUp(matchId))));
};

/**
 * @param {string} matchId
 * @param {number} before
 */
export const loadOlder = (matchId, before) => fetchPage(matchId, { before });
