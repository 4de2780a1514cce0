import type { ReactElement } from 'react';
import { useSession } from '../context/SessionContext';
import { AudienceNavigator } from './AudienceNavigator';
import { useIncomingLinks } from './deepLinks';
import { NavigationShell } from './NavigationShell';
import { PendingLinkOpener } from './PendingLinkOpener';
import type { Audience } from './types';

function useAudience(): Audience {
  const { user } = useSession();
  if (!user) return 'signedOut';
  return user.role ?? 'onboarding';
}

export function RootNavigator(): ReactElement {
  const { user } = useSession();
  const audience = useAudience();
  useIncomingLinks();

  return (
    <NavigationShell resetKey={`${audience}:${user?.id}`}>
      <AudienceNavigator audience={audience} />
      {(audience === 'buyer' || audience === 'seller') && <PendingLinkOpener role={audience} />}
    </NavigationShell>
  );
}
