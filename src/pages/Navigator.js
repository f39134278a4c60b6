import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { keepPlace, useStackOptions } from '../components/navigation/navigationOptions';
import { documentTitle, linkingFrom } from '../utils/navigation/routes';
import { selectHasProfile, selectSuspension, selectUserId } from '../utils/state/account';
import { useAppSelector } from '../utils/state/hooks';
import { useTheme } from '../utils/theme/useTheme';
import { LaterPage, LaterPages } from './later';
import { Notices } from './Notices';
import { Tabs } from './Tabs';
import { Welcome } from './Welcome/Welcome';

/** @type {ReturnType<typeof createStackNavigator<import('../utils/navigation/routes').Routes>>} */
const Stack = createStackNavigator();

/** The screen at the bottom of the stack, which follows from the account. */
function useHome() {
  const userId = useAppSelector(selectUserId);
  const hasProfile = useAppSelector(selectHasProfile);
  const suspension = useAppSelector(selectSuspension);
  if (!userId) return 'Welcome';
  if (suspension) return 'Suspended';
  return hasProfile ? 'Tabs' : 'Onboarding';
}

export function Navigator() {
  const home = useHome();
  const userId = useAppSelector(selectUserId);
  const [count, setCount] = useState(0);
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.bg } };
  }, [colors, isDark]);
  const linking = useMemo(() => linkingFrom(home), [home]);

  return (
    <LaterPages>
      <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle(count)}>
        <Stack.Navigator {...keepPlace} screenOptions={useStackOptions()}>
          {/* No screen outlasts a change of member or of home. */}
          <Stack.Group navigationKey={`${userId} ${home}`}>
            {home === 'Welcome' && <Stack.Screen name="Welcome" component={Welcome} />}
            {home === 'Suspended' && <Stack.Screen name="Suspended" component={LaterPage} />}
            {home === 'Onboarding' && <Stack.Screen name="Onboarding" component={LaterPage} />}
            {home === 'Tabs' && (
              <>
                <Stack.Screen name="Tabs">{() => <Tabs onCount={setCount} />}</Stack.Screen>
                <Stack.Screen name="ProfileDetail" component={LaterPage} />
                <Stack.Screen
                  name="Chat"
                  component={LaterPage}
                  getId={({ params }) => params.matchId}
                />
                <Stack.Screen name="Report" component={LaterPage} />
                <Stack.Screen name="Passed" component={LaterPage} />
                <Stack.Screen name="Preview" component={LaterPage} />
                <Stack.Screen name="EditProfile" component={LaterPage} />
                <Stack.Screen name="Settings" component={LaterPage} />
                <Stack.Screen name="Notifications" component={LaterPage} />
                <Stack.Screen name="Passkeys" component={LaterPage} />
                <Stack.Screen name="Blocked" component={LaterPage} />
                <Stack.Screen name="EndedChats" component={LaterPage} />
              </>
            )}
            {(home === 'Tabs' || home === 'Onboarding') && (
              <Stack.Screen name="Account" component={LaterPage} />
            )}
            {home !== 'Suspended' && <Stack.Screen name="Reading" component={LaterPage} />}
          </Stack.Group>
        </Stack.Navigator>
        <Notices />
      </NavigationContainer>
    </LaterPages>
  );
}
