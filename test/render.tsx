import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { i18next, type Language } from '../src/i18n';
import { NavigationShell } from '../src/navigation/NavigationShell';
import type { RouteName } from '../src/navigation/types';
import { prepareDevice, startServices, type TestOptions } from './services';

const Stack = createStackNavigator();
const EmptyScreen = () => null;

interface ScreenOptions extends TestOptions {
  params?: object;
  language?: Language;
  /** Routes that the screen navigates to. They render nothing; assert on `getCurrentRoute()`. */
  routes?: RouteName[];
}

/** Renders one screen with every provider, above an empty `Tabs` route that it can go back to. */
export async function renderScreen(Component: ComponentType<never>, options: ScreenOptions = {}) {
  const { params, language = 'en', routes = [] } = options;
  const started = await startServices(options);
  await i18next.changeLanguage(language);
  let rootNavigation: NavigationProp<ParamListBase>;

  function TabsScreen() {
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    useEffect(() => {
      rootNavigation = navigation;
      navigation.navigate('ScreenUnderTest', params);
    }, [navigation]);
    return null;
  }

  render(
    <AppProviders services={started.services}>
      <NavigationShell>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Tabs" component={TabsScreen} />
          <Stack.Screen name="ScreenUnderTest" component={Component as ComponentType} />
          {routes
            .filter((name) => name !== 'Tabs')
            .map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
        </Stack.Navigator>
      </NavigationShell>
    </AppProviders>,
  );
  await act(async () => undefined);

  function getCurrentRoute() {
    const { name, params: routeParams } = rootNavigation.getState().routes.at(-1)!;
    return { name, params: routeParams };
  }

  return { ...started, getCurrentRoute };
}

export function renderComponent(element: ReactElement, options?: ScreenOptions) {
  return renderScreen(() => element, options);
}

export async function renderAppHook<Result>(useHook: () => Result, options?: TestOptions) {
  const started = await startServices(options);
  const wrapper = ({ children }) => <AppProviders services={started.services}>{children}</AppProviders>;
  return { ...started, ...renderHook(useHook, { wrapper }) };
}

/** Renders the whole app. For a restart, call `screen.unmount()`, then this again with `{ device, user: null }`. */
export async function renderApp(options: TestOptions = {}) {
  const { api, apiUrl, device } = await prepareDevice(options);
  render(<App apiUrl={apiUrl} device={device} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return { api, device };
}
