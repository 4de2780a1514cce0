import { useNavigation } from '@react-navigation/native';
import type { AppNavigation, TabName } from '../navigation/types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}

/** Returns a function that opens the cart, or returns to it when it is already in the stack. */
export function useOpenCart(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Cart', undefined, { pop: true });
}
