import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ScreenSet } from './types';

const Stack = createStackNavigator();

/** A stack that opens on the first of `screens`. */
export function ScreenStack({ screens }: { screens: ScreenSet }): ReactElement {
  const isMotionReduced = useReducedMotion();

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
