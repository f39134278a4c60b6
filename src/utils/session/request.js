import { selectAccount } from '../state/account';
import { CANCELLED, asFailure, send } from './http';
import { renewTokens } from './tokens';

/**
 * A request as the signed-in member, with one renewal of the token if it needs it.
 * It is cancelled if they sign out, so it never goes out as, or lands on, the next account.
 * @param {import('axios').AxiosRequestConfig} config
 * @returns {import('../store').Thunk<Promise<any>>}
 */
export const request = (config) => async (dispatch, getState, accountScope) => {
  const { signal } = accountScope.current;

  function account() {
    const current = selectAccount(getState());
    if (!current || signal.aborted) throw CANCELLED;
    return current;
  }
  /** @param {string} token */
  const attempt = (token) =>
    dispatch(send({ signal, ...config, headers: { Authorization: `Bearer ${token}` } }));

  if (Date.now() >= account().renewAt) await dispatch(renewTokens(account().accessToken));
  const { accessToken } = account();
  try {
    return await attempt(accessToken);
  } catch (error) {
    if (asFailure(error).status !== 401) throw error;
    await dispatch(renewTokens(accessToken));
    return attempt(account().accessToken);
  }
};
