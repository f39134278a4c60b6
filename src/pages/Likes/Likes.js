import { useCallback, useState } from 'react';
import { PersonRow } from '../../components/member/PersonRow';
import { ProfileCard } from '../../components/member/ProfileCard';
import { Header } from '../../components/navigation/Header';
import { Icon } from '../../components/ui/Icon';
import { ChevronRight, Heart } from '../../components/ui/icons';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { useLikesInfiniteQuery } from '../../utils/api/likes';
import { usePaging, useRefetchOnReturn, useUndecidedMembers } from '../../utils/api/queryHooks';
import { distanceAndIntent, nameAndAge } from '../../utils/format/profile';
import { useMemberActions } from '../../utils/navigation/useMemberActions';
import { Segments } from './Segments';

/** @typedef {'received' | 'sent'} Direction */

const SEGMENTS = /** @type {const} */ ([
  { key: 'received', label: 'Received' },
  { key: 'sent', label: 'Sent' },
]);

const EMPTY = {
  received: {
    title: 'No likes waiting',
    body: 'When someone likes you, they appear here. Like them back to match.',
  },
  sent: { title: 'No likes sent', body: 'People you like stay here until they like you back.' },
};

/** @param {{direction: Direction, onDiscover: () => void}} props */
function LikeList({ direction, onDiscover }) {
  const query = useLikesInfiniteQuery(direction, { refetchOnMountOrArgChange: true });
  useRefetchOnReturn(query.refetch);
  const actions = useMemberActions();

  const renderItem = useCallback(
    /** @param {{item: import('../../utils/rules/schemas/replies').PublicProfile}} row */
    ({ item }) =>
      direction === 'received' ? (
        <ProfileCard profile={item} {...actions} />
      ) : (
        <PersonRow
          profile={item}
          title={nameAndAge(item)}
          detail={distanceAndIntent(item)}
          onPress={() => actions.onOpen(item)}
        >
          <Icon glyph={ChevronRight} color="muted" />
        </PersonRow>
      ),
    [actions, direction],
  );

  return (
    <PagedList
      items={useUndecidedMembers(query.data)}
      paging={usePaging(query)}
      renderItem={renderItem}
      empty={{
        icon: Heart,
        ...EMPTY[direction],
        action: { title: 'Discover people', onPress: onDiscover },
      }}
    />
  );
}

/** @param {{navigation: import('../../utils/navigation/routes').Navigation}} props */
export function Likes({ navigation }) {
  const [direction, setDirection] = useState(/** @type {Direction} */ ('received'));
  return (
    <Screen header={<Header title="Likes" />}>
      <Segments options={SEGMENTS} current={direction} onChange={setDirection} />
      <LikeList
        key={direction}
        direction={direction}
        onDiscover={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
    </Screen>
  );
}
