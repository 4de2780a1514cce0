import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getStackScreens } from './routes';
import { BuyerTabs, SellerTabs } from './TabNavigator';
import type { Audience, ScreenSet } from './types';

const Stack = createStackNavigator();

/** A stack opens on its first screen. Audiences without tabs open on their first screen in `routes/auth.ts`. */
const TAB_SCREENS: Partial<Record<Audience, ScreenSet>> = { buyer: { Tabs: BuyerTabs }, seller: { Tabs: SellerTabs } };

/** The stack of one audience. A screen that is not registered for the audience cannot be reached. */
export function AudienceNavigator({ audience }: { audience: Audience }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const screens = { ...TAB_SCREENS[audience], ...getStackScreens(audience) };

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: styles.card, animation: isMotionReduced ? 'none' : undefined }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
