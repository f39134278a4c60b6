import { configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { api } from './api/api';
import { clearPhotoCache } from './device/photoCache';
import { CANCELLED } from './session/http';
import { accountChanged, selectUserId } from './state/account';
import { accountClosed } from './state/events';
import { listeners } from './state/listeners';
import { slices } from './state/slices';
// These answer events from the start, whichever screens have loaded.
import './api/discover';
import './api/filters';
import './api/likeLists';
import './api/matches';
import './api/profile';
import './api/recheck';
import './chat/chatsList';
import './chat/drafts';
import './chat/latestPages';
import './chat/newMatches';
import './chat/outbox';
import './session/leftovers';
import './session/onboardingDraft';
import './session/push';
import './session/suspension';
import './state/passkeyOffer';

slices.inject(api);

/** @typedef {{api: ReturnType<typeof api.reducer>, network?: unknown}} State Selectors know the rest. */

/**
 * A change of account starts from nothing, so no slice can carry one member's data to the next.
 * @param {State | undefined} state
 * @param {import('@reduxjs/toolkit').UnknownAction} action
 */
function reducer(state, action) {
  const isNewAccount =
    state && accountChanged.match(action) && action.payload?.userId !== selectUserId(state);
  return /** @type {State} */ (slices(isNewAccount ? { network: state.network } : state, action));
}

/** Work in flight for one account. Closing it cancels that work. */
function openScope() {
  const controller = new AbortController();
  const queue = pLimit(1);
  return {
    signal: controller.signal,
    /** When the server last answered this member on this device. */
    answeredAt: 0,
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
      defaults({ thunk: { extraArgument: accountScope } })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let userId = selectUserId(store.getState());
  store.subscribe(() => {
    if (selectUserId(store.getState()) === userId) return;
    const closed = userId;
    userId = selectUserId(store.getState());
    accountScope.current.close();
    accountScope.current = openScope();
    clearPhotoCache();
    store.dispatch(api.util.resetApiState());
    if (closed) store.dispatch(accountClosed({ userId: closed }));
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
