import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { keepPlace, useStackOptions } from '../components/navigation/navigationOptions';
import { TabBar } from '../components/navigation/TabBar';
import { briefCount } from '../components/ui/Badge';
import { Compass, EyeOff, Heart, MessageCircle, UserRound } from '../components/ui/icons';
import { NoticeStack } from '../components/ui/NoticeStack';
import { undoPass } from '../utils/api/likes';
import { useMatchesInfiniteQuery } from '../utils/api/matches';
import { refreshLocation, useMeQuery } from '../utils/api/profile';
import { documentTitle, linking } from '../utils/navigation/routes';
import { selectHasProfile, selectUserId } from '../utils/state/account';
import { useAppDispatch, useAppSelector } from '../utils/state/hooks';
import { selectIsForeground } from '../utils/state/network';
import { noticeDismissed, selectNotices } from '../utils/state/notices';
import { useIsWide } from '../utils/theme/useIsWide';
import { useTheme } from '../utils/theme/useTheme';
import { Account } from './Account/Account';
import { Blocked } from './Blocked/Blocked';
import { Chat } from './Chat/Chat';
import { Chats } from './Chats/Chats';
import { Discover } from './Discover/Discover';
import { EditProfile } from './EditProfile/EditProfile';
import { EndedChats } from './EndedChats/EndedChats';
import { Likes } from './Likes/Likes';
import { Notifications } from './Notifications/Notifications';
import { Onboarding } from './Onboarding/Onboarding';
import { Passed } from './Passed/Passed';
import { Passkeys } from './Passkeys/Passkeys';
import { Preview } from './Preview/Preview';
import { Profile } from './Profile/Profile';
import { ProfileDetail } from './ProfileDetail/ProfileDetail';
import { Reading } from './Reading/Reading';
import { Report } from './Report/Report';
import { Settings } from './Settings/Settings';
import { Welcome } from './Welcome/Welcome';

/** @import { Routes } from '../utils/navigation/routes' */

/** @type {ReturnType<typeof createStackNavigator<Routes>>} */
const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const isForeground = useAppSelector(selectIsForeground);
  const { unread } = useMatchesInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unread: data?.pages[0].unreadTotal ?? 0 }),
  });
  const isIncognito = useMeQuery().data?.profile?.incognito;

  useEffect(() => {
    if (isForeground) dispatch(refreshLocation());
  }, [dispatch, isForeground]);

  const tabs = {
    Discover: { icon: Compass },
    Likes: { icon: Heart },
    Chats: {
      icon: MessageCircle,
      count: unread,
      note: unread > 0 ? `${briefCount(unread)} unread` : undefined,
    },
    Profile: isIncognito ? { icon: EyeOff, note: 'incognito is on' } : { icon: UserRound },
  };
  return (
    <Tab.Navigator
      {...keepPlace}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} isRail={isWide} />}
    >
      <Tab.Screen name="Discover" component={Discover} />
      <Tab.Screen name="Likes" component={Likes} />
      <Tab.Screen name="Chats" component={Chats} />
      <Tab.Screen name="Profile" component={Profile} />
    </Tab.Navigator>
  );
}

/** @param {{openChat: (matchId: string) => void}} props */
function Notices({ openChat }) {
  const dispatch = useAppDispatch();

  /** @param {import('../utils/state/notices').Notice} notice */
  function actionFor(notice) {
    if (notice.kind === 'passed')
      return { title: 'Undo', onPress: () => dispatch(undoPass(notice.userId)) };
    if (notice.kind === 'match')
      return { title: 'Say hi', onPress: () => openChat(notice.matchId) };
    return undefined;
  }

  return (
    <NoticeStack
      notices={useAppSelector(selectNotices)}
      actionFor={actionFor}
      onDismiss={(id) => dispatch(noticeDismissed(id))}
    />
  );
}

export function Navigator() {
  const userId = useAppSelector(selectUserId);
  const hasProfile = useAppSelector(selectHasProfile);
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.bg } };
  /** @type {import('@react-navigation/native').NavigationContainerRefWithCurrent<Routes>} */
  const navigation = useNavigationContainerRef();

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
    >
      <Stack.Navigator {...keepPlace} screenOptions={useStackOptions()}>
        {!userId && <Stack.Screen name="Welcome" component={Welcome} />}
        {userId && !hasProfile && (
          <Stack.Screen name="Onboarding" navigationKey={userId} component={Onboarding} />
        )}
        {hasProfile && (
          <Stack.Group navigationKey={userId}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen
              name="ProfileDetail"
              component={ProfileDetail}
              options={{ title: 'Profile' }}
            />
            <Stack.Screen name="Chat" component={Chat} getId={({ params }) => params.matchId} />
            <Stack.Screen name="Preview" component={Preview} />
            <Stack.Screen
              name="EditProfile"
              component={EditProfile}
              options={{ title: 'Edit profile' }}
            />
            <Stack.Screen name="Settings" component={Settings} />
            <Stack.Screen name="Report" component={Report} />
            <Stack.Screen name="Blocked" component={Blocked} />
            <Stack.Screen
              name="EndedChats"
              component={EndedChats}
              options={{ title: 'Ended chats' }}
            />
            <Stack.Screen name="Passkeys" component={Passkeys} />
            <Stack.Screen name="Account" component={Account} />
            <Stack.Screen name="Notifications" component={Notifications} />
            <Stack.Screen name="Passed" component={Passed} options={{ title: 'Not for me' }} />
          </Stack.Group>
        )}
        <Stack.Screen
          name="Reading"
          navigationKey={userId}
          component={Reading}
          options={{ title: 'About' }}
        />
      </Stack.Navigator>
      <Notices
        openChat={(matchId) => navigation.dispatch(StackActions.push('Chat', { matchId }))}
      />
    </NavigationContainer>
  );
}
