import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../components/confirmAction';

/** Asks before the user leaves the screen while `hasUnsavedText`. */
export function useUnsavedTextGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
