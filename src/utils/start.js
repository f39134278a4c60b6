import { startChat } from './chat/connection';
import { restoreDevice, startStoring } from './session/storing';
import { startUpkeep } from './session/upkeep';
import { selectActiveUserId } from './state/account';
import { accountOpened } from './state/events';

/**
 * Runs everything that needs no screen.
 * @param {import('./store').Store} store
 * @param {() => void} onReady The account is restored, and its first requests are on their way.
 * @returns {() => void} Stops.
 */
export function startApp(store, onReady) {
  let isStopped = false;
  /** @type {(() => void)[]} */
  const stops = [];
  /** @type {{userId: string, stopChat: () => void} | undefined} */
  let member;

  function follow() {
    const userId = isStopped ? undefined : selectActiveUserId(store.getState());
    if (userId === member?.userId) return;
    member?.stopChat();
    member = userId ? { userId, stopChat: startChat(store, userId) } : undefined;
    if (userId) store.dispatch(accountOpened({ userId }));
  }

  store.dispatch(restoreDevice()).then(() => {
    if (isStopped) return;
    // Not at once: a change of account is still emptying the store when subscribers hear of it.
    const unsubscribe = store.subscribe(() => queueMicrotask(follow));
    stops.push(unsubscribe, startUpkeep(store), startStoring(store));
    follow();
    // In a later task, so that the requests travel while the first screen is drawn.
    setTimeout(onReady);
  });

  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
    follow();
  };
}
