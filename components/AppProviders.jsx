import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '../api/queryClient';
import { useAppStartup } from '../hooks/useAppStartup';
import { useTheme } from '../hooks/useTheme';
import { ConfirmationHost } from './ui/ConfirmationHost';
import { ErrorBoundary } from './ui/ErrorBoundary';
import { SheetProvider } from './ui/SheetProvider';
import { ToastHost } from './ui/ToastHost';

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

/** Everything that screens depend on. Renders nothing until startup has finished. */
export function AppProviders({ children }) {
  const theme = useTheme();
  const isReady = useAppStartup();
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={createNavigationTheme(theme)}>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <SheetProvider>{children}</SheetProvider>
          </ErrorBoundary>
          <ConfirmationHost />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
