import { nanoid } from '@reduxjs/toolkit';
import { readStored, removeStored, storedKeys, writeStored } from '../device/storage';
import { revokeDueChanged, selectAccount, selectIsRevokeDue } from '../state/account';
import { noticeShown } from '../state/notices';
import { REVOKE_PREFIX, eraseMemberData } from '../state/storageKeys';
import { send } from './http';
import { request } from './request';
import { saveAccount, toAccount } from './tokens';

/** @import { Thunk } from '../store' */

/** @param {string} email */
export const askForCode = (email) =>
  send({ method: 'POST', url: '/auth/email/start', data: { email } });

/**
 * @param {{email: string, code: string}} answer
 * @returns {Thunk<Promise<void>>}
 */
export const signIn = (answer) => async (dispatch) => {
  const account = toAccount(
    await dispatch(send({ method: 'POST', url: '/auth/email/verify', data: answer })),
  );
  await eraseMemberData(account.userId);
  await dispatch(saveAccount(account));
};

/** @returns {Thunk<Promise<void>>} */
const clearDevice = () => async (dispatch) => {
  await dispatch(saveAccount(null));
  await eraseMemberData();
};

/**
 * Tells the server of sign-outs. Any that it cannot be told of now wait for the next call.
 * @returns {Thunk<Promise<void>>}
 */
export const revokeSignIns = () => async (dispatch, getState) => {
  if (!selectIsRevokeDue(getState())) return;
  // Cleared first, so that a sign-out made meanwhile is not forgotten.
  dispatch(revokeDueChanged(false));

  const revoke = async (/** @type {string} */ key) => {
    await dispatch(
      send({ method: 'POST', url: '/auth/signout', data: { refreshToken: await readStored(key) } }),
    );
    await removeStored([key]);
  };
  try {
    await Promise.all((await storedKeys(REVOKE_PREFIX)).map(revoke));
  } catch {
    dispatch(revokeDueChanged(true));
  }
};

/**
 * Clears the device at once, online or not.
 * @returns {Thunk<Promise<void>>}
 */
export const signOut = () => async (dispatch, getState) => {
  const account = selectAccount(getState());
  try {
    if (account) await writeStored(REVOKE_PREFIX + nanoid(), account.refreshToken);
  } finally {
    await dispatch(clearDevice());
  }
  await dispatch(revokeSignIns());
};

/**
 * @param {string} confirm
 * @returns {Thunk<Promise<void>>}
 */
export const deleteAccount = (confirm) => async (dispatch) => {
  // Not cancellable: the server drops our socket, and so signs us out, before it replies.
  await dispatch(request({ method: 'DELETE', url: '/me', data: { confirm }, signal: undefined }));
  await dispatch(clearDevice());
  dispatch(noticeShown('Your account has been deleted.'));
};
