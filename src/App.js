import { useEffect, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { OnlineContext, PhotoTokenContext } from './components/ui/contexts';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { Lock } from './components/ui/icons';
import { StateView } from './components/ui/StateView';
import { Navigator } from './pages/Navigator';
import { startChat } from './utils/chat/connection';
import { setupProblem } from './utils/device/server';
import { startUpkeep } from './utils/session/upkeep';
import {
  selectAccessToken,
  selectHasProfile,
  selectIsRestored,
  selectUserId,
} from './utils/state/account';
import { useAppSelector } from './utils/state/hooks';
import { selectIsOnline } from './utils/state/network';
import { createStore } from './utils/store';
import { COLUMN_WIDTH } from './utils/theme/tokens';
import { ThemeContext, themedStyles, useSystemTheme } from './utils/theme/useTheme';

/** @param {{store: import('./utils/store').Store}} props */
function Running({ store }) {
  const isRestored = useAppSelector(selectIsRestored);
  const userId = useAppSelector(selectUserId);
  const hasProfile = useAppSelector(selectHasProfile);

  useEffect(() => startUpkeep(store), [store]);
  useEffect(
    () => (userId && hasProfile ? startChat(store, userId) : undefined),
    [store, userId, hasProfile],
  );

  return (
    <OnlineContext value={useAppSelector(selectIsOnline)}>
      <PhotoTokenContext value={useAppSelector(selectAccessToken)}>
        {isRestored && <Navigator />}
      </PhotoTokenContext>
    </OnlineContext>
  );
}

/** @param {{children: import('react').ReactNode}} props */
function Column({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </View>
  );
}

export function App() {
  const [store] = useState(createStore);
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <Column>
        <ErrorBoundary>
          <Provider store={store}>
            {setupProblem ? (
              <StateView icon={Lock} title="The app cannot start" body={setupProblem} />
            ) : (
              <Running store={store} />
            )}
          </Provider>
        </ErrorBoundary>
      </Column>
    </ThemeContext>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.sunken },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, backgroundColor: colors.bg },
}));
