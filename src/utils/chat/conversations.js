import { createSlice, original } from '@reduxjs/toolkit';

/** @import { Message } from '../rules/schemas/replies' */

/**
 * @typedef {object} Conversation A chat that has been opened.
 * @property {Message[]} messages In order of `seq`.
 * @property {number | null} completeTo Nothing is missing from the first message held up to this
 *   one. Null until the first page arrives.
 * @property {boolean} hasEnded
 * @property {string} draft
 */

/** @type {Conversation} */
const UNOPENED = { messages: [], completeTo: null, hasEnded: false, draft: '' };

/**
 * @param {Conversation} conversation
 * @param {Message[]} incoming
 */
function merge(conversation, incoming) {
  const bySeq = new Map(
    [...incoming, ...conversation.messages].map((message) => [message.seq, message]),
  );
  let { completeTo } = conversation;
  while (completeTo !== null && bySeq.has(completeTo + 1)) completeTo++;
  const isUnchanged = bySeq.size === conversation.messages.length;
  const messages = isUnchanged
    ? conversation.messages
    : [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  return { ...conversation, messages, completeTo };
}

const initialState = {
  byMatch: /** @type {Record<string, Conversation | undefined>} */ ({}),
  /** Read marks waiting to be sent. */
  readMarks: /** @type {Record<string, number>} */ ({}),
  /** Goes up on every connect. Open chats then fetch what they missed. */
  connections: 0,
};

/**
 * @template Payload
 * @typedef {import('../store').Reducer<typeof initialState, Payload>} Reducer
 */

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    connected(state) {
      state.connections++;
    },
    /** @type {Reducer<string>} */
    conversationOpened(state, { payload: matchId }) {
      state.byMatch[matchId] ??= UNOPENED;
    },
    /** @type {Reducer<{matchId: string, messages: Message[], isLatestPage?: boolean}>} */
    messagesArrived(state, { payload: { matchId, messages, isLatestPage } }) {
      // Drafting thousands of messages would cost more than the merge.
      const conversation = original(state)?.byMatch[matchId];
      if (!conversation || conversation.hasEnded) return;
      const start = isLatestPage ? (messages[0]?.seq ?? 1) - 1 : null;
      const held =
        start === null
          ? conversation.messages
          : conversation.messages.filter(({ seq }) => seq > start);
      state.byMatch[matchId] = merge(
        { ...conversation, messages: held, completeTo: start ?? conversation.completeTo },
        messages,
      );
    },
    /** @type {Reducer<string>} */
    conversationEnded(state, { payload: matchId }) {
      state.byMatch[matchId] = { ...UNOPENED, hasEnded: true };
    },
    /** @type {Reducer<{matchId: string, text: string}>} */
    draftKept(state, { payload: { matchId, text } }) {
      const conversation = state.byMatch[matchId];
      if (conversation) conversation.draft = text;
    },
    /** @type {Reducer<{matchId: string, upTo: number}>} */
    markedRead(state, { payload: { matchId, upTo } }) {
      state.readMarks[matchId] = upTo;
    },
    /** @type {Reducer<{matchId: string, upTo: number}>} */
    readMarkSent(state, { payload: { matchId, upTo } }) {
      if (state.readMarks[matchId] === upTo) delete state.readMarks[matchId];
    },
  },
  selectors: {
    /** @param {string} matchId */
    selectConversation: (state, matchId) => state.byMatch[matchId] ?? UNOPENED,
    selectReadMarks: (state) => state.readMarks,
    selectConnections: (state) => state.connections,
  },
});

export const {
  connected,
  conversationOpened,
  messagesArrived,
  conversationEnded,
  draftKept,
  markedRead,
  readMarkSent,
} = conversationsSlice.actions;
export const { selectConversation, selectReadMarks, selectConnections } =
  conversationsSlice.selectors;
