import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppServicesProvider } from './context/AppServicesProvider';
import { useLiveUpdates } from './hooks/useLiveUpdates';
import type { AppServices } from './services/createAppServices';

function LiveUpdates(): null {
  useLiveUpdates();
  return null;
}

export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesProvider services={services}>
            <LiveUpdates />
            {children}
          </AppServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
