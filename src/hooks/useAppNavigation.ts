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
