// Saves and restores the parts of the state that `keepStored` names.
import { readStored, removeStored, storedKeys, writeStored } from '../device/storage';
import { DAY_MS } from '../rules/durations';
import { accountChanged, selectUserId } from '../state/account';
import { accountClosed } from '../state/events';
import { on } from '../state/listeners';
import { selectIsForeground, selectIsOnline } from '../state/network';
import { memberKey } from '../state/storageKeys';
import { storedParts } from '../state/stored';
import { readAccount } from './tokens';

/** @import { Store, Thunk } from '../store' */

const LIFETIME_MS = 7 * DAY_MS;
const SAVE_AFTER_MS = 300;

/** @param {string} userId */
const prefixOf = (userId) => memberKey(userId, 'stored/');

// A sign-in that the server ends keeps the outbox, but not these.
on(
  accountClosed,
  ({ userId }) =>
    async () =>
      removeStored(await storedKeys(prefixOf(userId))),
);

/**
 * @param {string} key
 * @returns {Promise<unknown>} Undefined if it is missing, unreadable or too old.
 */
async function readFresh(key) {
  const stored = await readStored(key).catch(() => null);
  if (stored && Date.now() - stored.savedAt < LIFETIME_MS) return stored.value;
  await removeStored([key]);
  return undefined;
}

/**
 * Takes up the account and its lists together, so that the first screen has them.
 * @returns {Thunk<Promise<void>>}
 */
export const restoreDevice = () => async (dispatch) => {
  const account = await readAccount();
  const values = account
    ? await Promise.all(
        [...storedParts.keys()].map((name) => readFresh(prefixOf(account.userId) + name)),
      )
    : [];
  dispatch(accountChanged(account));
  [...storedParts.values()].forEach(({ restore }, at) => {
    if (values[at] !== undefined) dispatch(/** @type {any} */ (restore(values[at])));
  });
};

/**
 * @param {Store} store
 * @returns {() => void} Stops.
 */
export function startStoring({ getState, subscribe }) {
  const restored = new Map(
    [...storedParts].map(([name, { select }]) => [name, select(getState())]),
  );
  const saved = new Map();
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  function save() {
    clearTimeout(timer);
    timer = undefined;
    const state = getState();
    const userId = selectUserId(state);
    if (!userId) return;
    for (const [name, { select, trim }] of storedParts) {
      const value = select(state);
      // Opening the app offline must not prolong the life of what it shows.
      const isAsRestored = !selectIsOnline(state) && value === restored.get(name);
      if (value === undefined || value === saved.get(name) || isAsRestored) continue;
      saved.set(name, value);
      // With the device full, the app only opens slower.
      writeStored(prefixOf(userId) + name, {
        savedAt: Date.now(),
        value: trim ? trim(value) : value,
      }).catch(() => {});
    }
  }

  const unsubscribe = subscribe(() => {
    // Off screen, a timer may never fire.
    if (!selectIsForeground(getState())) save();
    else timer ??= setTimeout(save, SAVE_AFTER_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
