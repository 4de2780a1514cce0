import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { closeOpenSheets } from '../components/openSheets';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePendingLinkStore } from './deepLinks';
import { resolveLink } from './resolveLink';

/** Render it after the navigator, whose effects must run before the first link opens. */
export function PendingLinkOpener({ role }: { role: 'buyer' | 'seller' }): null {
  const navigation = useAppNavigation();
  const url = usePendingLinkStore((state) => state.url);

  useEffect(() => {
    if (url === null) return;
    usePendingLinkStore.setState({ url: null });
    const target = resolveLink(url, role);
    if (!target) return;
    closeOpenSheets();
    navigation.dispatch(StackActions.push(target.name, target.params));
  }, [url, role, navigation]);

  return null;
}
