import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { keepPlace } from '../components/navigation/navigationOptions';
import { TabBar } from '../components/navigation/TabBar';
import { briefCount } from '../components/ui/Badge';
import { Compass, EyeOff, Heart, MessageCircle, UserRound } from '../components/ui/icons';
import { useLikeCount, useLikesInfiniteQuery } from '../utils/api/likeLists';
import { refreshLocation } from '../utils/api/locationRefresh';
import { useMeQuery } from '../utils/api/profile';
import { useChatsBadge } from '../utils/chat/useChatsBadge';
import { usePushTaps } from '../utils/navigation/usePushTaps';
import { useAppDispatch, useAppSelector } from '../utils/state/hooks';
import { selectIsForeground } from '../utils/state/network';
import { selectIsUnsure } from '../utils/state/writes';
import { useIsWide } from '../utils/theme/useIsWide';
import { Discover } from './Discover/Discover';
import { LaterPage, useLaterPages } from './later';

const Tab = createBottomTabNavigator();

function useLikesBadge() {
  // Held here, so that it stays current before its tab has been opened.
  useLikesInfiniteQuery('received', { selectFromResult: () => ({}) });
  const count = useLikeCount();
  return { count, note: count > 0 ? `${briefCount(count)} waiting` : undefined };
}

/** @param {{onCount: (count: number) => void}} props It is told the sum of the badges. */
export function Tabs({ onCount }) {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const isForeground = useAppSelector(selectIsForeground);
  const later = useLaterPages();
  const chats = useChatsBadge();
  const likes = useLikesBadge();
  const isUnsure = useAppSelector((state) => selectIsUnsure(state, 'incognito'));
  const isIncognito = useMeQuery().data?.profile?.incognito && !isUnsure;

  usePushTaps();
  useEffect(() => {
    if (isForeground) dispatch(refreshLocation());
  }, [dispatch, isForeground]);

  const count = likes.count + chats.count;
  useEffect(() => {
    onCount(count);
    return () => onCount(0);
  }, [count, onCount]);

  const tabs = {
    Discover: { icon: Compass },
    Likes: { icon: Heart, ...likes },
    Chats: { icon: MessageCircle, ...chats },
    Profile: isIncognito ? { icon: EyeOff, note: 'incognito is on' } : { icon: UserRound },
  };
  return (
    <>
      <Tab.Navigator
        {...keepPlace}
        screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(bar) => <TabBar {...bar} tabs={tabs} isRail={isWide} />}
      >
        <Tab.Screen name="Discover" component={Discover} />
        <Tab.Screen name="Likes" component={LaterPage} />
        <Tab.Screen name="Chats" component={LaterPage} />
        <Tab.Screen name="Profile" component={LaterPage} />
      </Tab.Navigator>
      {later && (
        <>
          <later.MatchSheet />
          <later.PushQuestion />
          <later.PasskeyOffer />
        </>
      )}
    </>
  );
}
