import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SheetProvider } from '../components/ui/SheetProvider';
import { ToastHost } from '../components/ui/Toast';
import type { Services } from '../services/Services';
import type { Theme } from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import { RuntimeProvider } from './RuntimeProvider';

interface AppProvidersProps {
  services: Services;
  theme: Theme;
  children: ReactNode;
}

export function AppProviders({ services, theme, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.card }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <RuntimeProvider services={services}>
            <ErrorBoundary>
              <SheetProvider>{children}</SheetProvider>
            </ErrorBoundary>
          </RuntimeProvider>
          <ToastHost />
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
