import { selectChats } from '../api/matches';
import { useAppSelector } from '../state/hooks';
import { selectUnopenedIds } from './newMatches';

/** How much waits in Chats, and the same in words. */
export function useChatsBadge() {
  const unread = useAppSelector((state) => selectChats(state).unreadTotal);
  const matches = useAppSelector((state) => selectUnopenedIds(state).length);
  const words = [
    unread > 0 && `${unread} unread`,
    matches > 0 && `${matches} new ${matches === 1 ? 'match' : 'matches'}`,
  ];
  return { count: unread + matches, note: words.filter(Boolean).join(', ') || undefined };
}
