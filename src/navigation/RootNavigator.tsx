import type { ReactElement } from 'react';
import { useSession } from '../context/SessionContext';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useMe } from '../hooks/useMe';
import { AudienceNavigator } from './AudienceNavigator';
import { CheckoutResumer } from './CheckoutResumer';
import { useIncomingLinks } from './deepLinks';
import { NavigationShell } from './NavigationShell';
import { PendingLinkOpener } from './PendingLinkOpener';
import type { Audience } from './types';

function useAudience(): Audience {
  const { user } = useSession();
  const verification = useMe().data?.company?.verification;

  if (!user) return 'signedOut';
  if (user.role === 'seller' && verification !== 'verified') return 'unverifiedSeller';
  return user.role ?? 'onboarding';
}

export function RootNavigator(): ReactElement {
  const { user } = useSession();
  const audience = useAudience();
  useIncomingLinks();
  useLanguageSync();

  return (
    <NavigationShell resetKey={`${audience}:${user?.id}`}>
      <AudienceNavigator audience={audience} />
      {audience === 'buyer' && <CheckoutResumer />}
      {(audience === 'buyer' || audience === 'seller') && <PendingLinkOpener role={audience} />}
    </NavigationShell>
  );
}
