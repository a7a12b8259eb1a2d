import { useLocales } from 'expo-localization';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { matchLanguage } from '@/domain/languages';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { usePreferences } from '@/hooks/usePreferences';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import { i18n } from '@/locales/i18n';
import { createAppServices } from '@/services/AppServices';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { startServices } from '@/services/startServices';
import { AppShell } from './AppShell';
import { ErrorBoundary, ErrorScreen } from './ErrorBoundary';

void preventAutoHideAsync();

/** Applies the language and appearance, and keeps the splash screen up until the library has loaded. */
function ConfiguredApp(): ReactElement {
  const services = useServices();
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const deviceLanguage = matchLanguage(useLocales().map((locale) => locale.languageTag));
  const startup = useAsyncValue<boolean>(useCallback(() => startServices(services).then(() => true), [services]));

  const language = preferences.language ?? deviceLanguage;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  const hasFinishedStarting = startup.value ?? startup.hasFailed;
  useEffect(() => {
    if (hasFinishedStarting) hideSplashScreen();
  }, [hasFinishedStarting]);

  const scheme = preferences.appearance === 'auto' ? systemScheme : preferences.appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <ErrorBoundary>
        {startup.hasFailed && <ErrorScreen error={startup.error} onRetry={startup.retryLoad} />}
        {startup.value && <AppShell />}
      </ErrorBoundary>
    </ThemeContext>
  );
}

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [appServices] = useState(() => createAppServices(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={appServices}>
          <ConfiguredApp />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
