import { selectChats, useMatchesInfiniteQuery } from '../api/matches';
import { useAppSelector } from '../state/hooks';
import { selectUnopenedIds } from './newMatches';

const NOTHING = {};

/** How much waits in Chats, and the same in words. It also keeps the list loaded. */
export function useChatsBadge() {
  useMatchesInfiniteQuery(undefined, { selectFromResult: () => NOTHING });
  const unread = useAppSelector((state) => selectChats(state).unreadTotal);
  const matches = useAppSelector((state) => selectUnopenedIds(state).length);
  const words = [
    unread > 0 && `${unread} unread`,
    matches > 0 && `${matches} new ${matches === 1 ? 'match' : 'matches'}`,
  ];
  return { count: unread + matches, note: words.filter(Boolean).join(', ') || undefined };
}
