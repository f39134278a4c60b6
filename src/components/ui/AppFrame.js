import { StatusBar, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '../../utils/device/keyboard';
import { ThemeContext, useSystemTheme } from '../../utils/theme/useTheme';
import { ErrorBoundary } from './ErrorBoundary';

/**
 * What every other part of the kit expects around it.
 * @param {{children: import('react').ReactNode}} props
 */
export function AppFrame({ children }) {
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.bg }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary>{children}</ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </View>
    </ThemeContext>
  );
}
