import { selectSuspension, selectUserId } from '../state/account';
import { reconnected, reinstated, suspended } from '../state/events';
import { on } from '../state/listeners';
import { request } from './request';
import { amendAccount } from './tokens';

/** @import { Thunk } from '../store' */

/**
 * Stores it with the account, for the next launch and for other tabs.
 * @returns {Thunk<Promise<void>>}
 */
const remember = () => (dispatch, getState) =>
  dispatch(amendAccount(selectUserId(getState()), { suspension: selectSuspension(getState()) }));

on(suspended, remember);
on(reinstated, remember);
on(reinstated, () => reconnected());

/**
 * A suspended member has no socket, so only asking tells that it is over. A refusal gives the reason.
 * @returns {Thunk<Promise<void>>}
 */
export const checkSuspension = () => (dispatch) =>
  dispatch(request({ url: '/me' })).then(
    () => void dispatch(reinstated()),
    () => {},
  );
