import { createSlice, nanoid } from '@reduxjs/toolkit';
import { addSlice } from './slices';

/** @typedef {{kind: 'info' | 'problem'} | {kind: 'passed', userId: string} | {kind: 'match', matchId: string}} NoticeSubject */
/** @typedef {NoticeSubject & {id: string, text: string}} Notice */

const initialState = /** @type {Notice[]} */ ([]);

/**
 * @template Payload
 * @typedef {import('../store').Reducer<typeof initialState, Payload>} Reducer
 */

const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeShown: {
      /**
       * @param {string} text
       * @param {NoticeSubject} [subject]
       */
      prepare: (text, subject = { kind: 'info' }) => ({
        payload: { ...subject, text, id: nanoid() },
      }),
      /**
       * Replaces the last of its kind, and plain news. An Undo or a problem stays for its full time.
       * @param {Notice[]} notices
       * @param {import('@reduxjs/toolkit').PayloadAction<Notice>} action
       */
      reducer: (notices, { payload }) => [
        ...notices.filter(({ kind }) => kind !== payload.kind && kind !== 'info'),
        payload,
      ],
    },
    /** @type {Reducer<string>} */
    noticeDismissed: (notices, { payload }) => notices.filter(({ id }) => id !== payload),
  },
  selectors: { selectNotices: (notices) => notices },
});

export const { noticeShown, noticeDismissed } = noticesSlice.actions;
export const { selectNotices } = addSlice(noticesSlice);
