import { useCallback, useMemo } from 'react';
import { Header } from '../../components/navigation/Header';
import { MessageCircle } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { cacheMatch, useMatchesInfiniteQuery } from '../../utils/api/matches';
import { usePaging, useRefetchOnReturn } from '../../utils/api/queryHooks';
import { selectOutbox } from '../../utils/chat/outbox';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { ChatRow } from './ChatRow';

/** @import { Match } from '../../utils/rules/schemas/replies' */

/** @param {{navigation: import('../../utils/navigation/routes').Navigation}} props */
export function Chats({ navigation }) {
  const dispatch = useAppDispatch();
  const query = useMatchesInfiniteQuery();
  useRefetchOnReturn(query.refetch);
  const matches = useMemo(() => query.data?.pages.flatMap(({ items }) => items), [query.data]);
  const outbox = useAppSelector(selectOutbox);

  const open = useCallback(
    /** @param {Match} match */
    (match) => {
      dispatch(cacheMatch(match));
      navigation.navigate('Chat', { matchId: match.id });
    },
    [dispatch, navigation],
  );

  /** @param {Match} match */
  const hasFailed = ({ id }) =>
    outbox.some(({ matchId, status }) => matchId === id && status !== 'sending');

  return (
    <Screen header={<Header title="Chats" />}>
      <PagedList
        items={matches}
        paging={usePaging(query)}
        renderItem={({ item }) => (
          <ChatRow match={item} hasFailed={hasFailed(item)} onOpen={open} />
        )}
        empty={{
          icon: MessageCircle,
          title: 'No matches yet',
          body: 'When you and someone like each other, you can chat here.',
          action: {
            title: 'Discover people',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          },
        }}
      />
    </Screen>
  );
}
