import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from '@/components/shell/ConfirmationHost';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { ToastHost } from '@/components/shell/ToastHost';
import { VillageProvider } from '@/components/shell/VillageProvider';
import { useAppFonts } from '@/device/fonts';
import { AppServicesContext } from '@/hooks/useAppServices';
import { type AppDependencies, createAppServices } from '@/lib/appServices';
import { startBackgroundRefresh } from '@/lib/backgroundRefresh';
import { prefetchHome } from '@/lib/prefetch';
import { RootNavigator } from '@/navigation/RootNavigator';
import { BreakpointsProvider, darkTheme, lightTheme, ThemeContext } from '@/styles';

void SplashScreen.preventAutoHideAsync();

export function App(dependencies: AppDependencies) {
  const [services] = useState(() => createAppServices(dependencies));
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const isReady = useAppFonts() && isSessionRestored;
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    prefetchHome(services);
    // If the stored session cannot be read, the app starts signed out.
    void Promise.allSettled([services.session.restore()]).then(() => setIsSessionRestored(true));
    return startBackgroundRefresh(services);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ThemeContext value={theme}>
          <SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
            <BreakpointsProvider>
              <StatusBar />
              <ErrorBoundary>
                <VillageProvider>
                  <RootNavigator />
                </VillageProvider>
              </ErrorBoundary>
              <ConfirmationHost />
              <ToastHost />
            </BreakpointsProvider>
          </SafeAreaProvider>
        </ThemeContext>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
