import { createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { readStored, removeStored, storedKeys, writeStored } from '../device/storage';
import { selectUserId } from '../state/account';
import { outboxPrefix } from '../state/storageKeys';

/** @import { Thunk } from '../store' */

const GIVE_UP_MS = 30_000;

/**
 * @typedef {object} Unsent
 * @property {string} id Kept through every retry, so that the server stores the message once.
 * @property {string} matchId
 * @property {string} text
 * @property {number} writtenAt
 * @property {number} giveUpAt
 * @property {'sending' | 'failed' | 'refused'} status A refused message cannot be retried.
 */

const initialState = /** @type {Unsent[]} */ ([]);

/**
 * @template Payload
 * @typedef {import('../store').Reducer<typeof initialState, Payload>} Reducer
 */

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** @type {Reducer<Unsent[]>} */
    queued: (outbox, { payload }) =>
      [...outbox.filter(({ id }) => !payload.some((added) => added.id === id)), ...payload].sort(
        (a, b) => a.writtenAt - b.writtenAt,
      ),
    /** @type {Reducer<{id: string, status: 'failed' | 'refused'}>} */
    gaveUp(outbox, { payload: { id, status } }) {
      const message = outbox.find((unsent) => unsent.id === id);
      if (message) message.status = status;
    },
    /** @type {Reducer<string[]>} */
    dequeued: (outbox, { payload }) => outbox.filter(({ id }) => !payload.includes(id)),
  },
  selectors: { selectOutbox: (outbox) => outbox },
});

const { queued, dequeued } = outboxSlice.actions;
export const { gaveUp } = outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;

/**
 * Saves a message to the device, and only then hands it over for sending. Also serves as Retry.
 * @param {Omit<Unsent, 'giveUpAt' | 'status'>} message
 * @returns {Thunk<Promise<void>>}
 */
export const queueMessage = (message) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (!userId) return;
  /** @type {Unsent} */
  const unsent = { ...message, giveUpAt: Date.now() + GIVE_UP_MS, status: 'sending' };
  await writeStored(outboxPrefix(userId) + unsent.id, unsent);
  if (selectUserId(getState()) === userId) dispatch(queued([unsent]));
};

/**
 * @param {string} matchId
 * @param {string} text
 */
export const sendMessage = (matchId, text) =>
  queueMessage({ id: randomUUID(), matchId, text, writtenAt: Date.now() });

/**
 * @param {(message: Unsent) => boolean} isDone
 * @returns {Thunk<Promise<void>>}
 */
export const removeFromOutbox = (isDone) => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  const ids = selectOutbox(getState())
    .filter(isDone)
    .map(({ id }) => id);
  if (!userId || ids.length === 0) return;
  dispatch(dequeued(ids));
  await removeStored(ids.map((id) => outboxPrefix(userId) + id));
};

/**
 * @param {string} userId
 * @returns {Thunk<Promise<void>>}
 */
export const restoreOutbox = (userId) => async (dispatch, getState) => {
  const stored = await Promise.all((await storedKeys(outboxPrefix(userId))).map(readStored));
  if (selectUserId(getState()) === userId) dispatch(queued(stored.filter(Boolean)));
};
