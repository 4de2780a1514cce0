import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { restoreLanguage } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { createAppServices, type AppServices } from './services/createAppServices';
import type { DeviceServices } from './services/device/DeviceServices';
import { deletePersistedQueries } from './services/offline/queryPersistence';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

interface AppProps {
  apiUrl: string;
  device: DeviceServices;
}

async function startApp({ apiUrl, device }: AppProps): Promise<AppServices> {
  const [services] = await Promise.all([
    createAppServices(apiUrl, device),
    restoreLanguage(device.getLanguageCode()),
    // The system font is a usable fallback.
    loadAsync(FONTS).catch(device.crashReporter.reportError),
  ]);
  return services;
}

/** Renders nothing, behind the splash screen, until the stored session is restored. */
function AppContent({ apiUrl, device }: AppProps): ReactElement | null {
  const [services, setServices] = useState<AppServices>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const started = startApp({ apiUrl, device });
    started.then(setServices, showBoundary).finally(hideSplashScreen);
    return () =>
      void started.then(
        (startedServices) => startedServices.dispose(),
        () => undefined,
      );
  }, [apiUrl, device, showBoundary]);

  if (!services) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}

export function App({ apiUrl, device }: AppProps): ReactElement {
  return (
    <ErrorBoundary
      onError={device.crashReporter.reportError}
      // Cached data may have caused the error, and would then cause it again.
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen onRestart={() => void deletePersistedQueries().finally(resetErrorBoundary)} />
      )}
    >
      <AppContent apiUrl={apiUrl} device={device} />
    </ErrorBoundary>
  );
}
