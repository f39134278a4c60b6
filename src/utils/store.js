import { combineSlices, configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { api } from './api/api';
import { conversationsSlice } from './chat/conversations';
import { outboxSlice } from './chat/outbox';
import { clearPhotoCache } from './device/photoCache';
import { CANCELLED } from './session/http';
import { accountChanged, accountSlice, selectUserId } from './state/account';
import { decisionsSlice } from './state/decisions';
import { networkSlice } from './state/network';
import { noticesSlice } from './state/notices';

const slices = combineSlices(
  api,
  accountSlice,
  networkSlice,
  noticesSlice,
  decisionsSlice,
  conversationsSlice,
  outboxSlice,
);

/** @typedef {ReturnType<typeof slices>} State */

/**
 * A change of account starts from nothing, so no slice can carry one member's data to the next.
 * @param {State | undefined} state
 * @param {import('@reduxjs/toolkit').UnknownAction} action
 */
function reducer(state, action) {
  const isNewAccount =
    state && accountChanged.match(action) && action.payload?.userId !== selectUserId(state);
  return slices(isNewAccount ? { network: state.network } : state, action);
}

/** Work in flight for one account. Closing it cancels that work. */
function openScope() {
  const controller = new AbortController();
  const queue = pLimit(1);
  return {
    signal: controller.signal,
    close: () => controller.abort(),
    /**
     * @template T
     * @param {() => Promise<T>} task
     */
    inTurn: (task) => queue(() => (controller.signal.aborted ? Promise.reject(CANCELLED) : task())),
  };
}

export function createStore() {
  const accountScope = { current: openScope() };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: accountScope } }).concat(api.middleware),
  });

  let userId = selectUserId(store.getState());
  store.subscribe(() => {
    if (selectUserId(store.getState()) === userId) return;
    userId = selectUserId(store.getState());
    accountScope.current.close();
    accountScope.current = openScope();
    clearPhotoCache();
    store.dispatch(api.util.resetApiState());
  });
  return store;
}

/** @typedef {{current: ReturnType<typeof openScope>}} AccountScope */
/** @typedef {import('@reduxjs/toolkit').ThunkDispatch<State, AccountScope, import('@reduxjs/toolkit').UnknownAction>} Dispatch */
/** @typedef {{dispatch: Dispatch, getState: () => State, subscribe: (listener: () => void) => () => void}} Store */
/**
 * @template Result
 * @typedef {(dispatch: Dispatch, getState: () => State, accountScope: AccountScope) => Result} Thunk
 */
/**
 * @template Slice, Payload
 * @typedef {(state: Slice, action: import('@reduxjs/toolkit').PayloadAction<Payload>) => Slice | void} Reducer
 */
