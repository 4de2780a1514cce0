import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the bottom safe-area inset, or 0 on a tab screen, where the tab bar covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}
