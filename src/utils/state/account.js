import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Account
 * @property {string} userId
 * @property {boolean} hasProfile
 * @property {string} accessToken
 * @property {string} refreshToken
 * @property {number} renewAt By this device's clock, a little before the access token expires.
 */

const initialState = {
  isRestored: false,
  current: /** @type {Account | null} */ (null),
  /** Whether storage may hold a sign-out that the server has yet to hear of. */
  isRevokeDue: false,
};

/**
 * @template Payload
 * @typedef {import('../store').Reducer<typeof initialState, Payload>} Reducer
 */

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** @type {Reducer<Account | null>} */
    accountChanged: (_state, { payload }) => ({
      isRestored: true,
      current: payload,
      isRevokeDue: true,
    }),
    /** @type {Reducer<boolean>} */
    revokeDueChanged(state, { payload }) {
      state.isRevokeDue = payload;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectIsRevokeDue: (state) => state.isRevokeDue,
    selectAccount: (state) => state.current,
    selectUserId: (state) => state.current?.userId,
    selectAccessToken: (state) => state.current?.accessToken,
    selectHasProfile: (state) => Boolean(state.current?.hasProfile),
  },
});

export const { accountChanged, revokeDueChanged } = accountSlice.actions;
export const {
  selectIsRestored,
  selectIsRevokeDue,
  selectAccount,
  selectUserId,
  selectAccessToken,
  selectHasProfile,
} = accountSlice.selectors;
