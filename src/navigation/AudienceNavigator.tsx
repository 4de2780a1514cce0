import type { ReactElement } from 'react';
import { getStackScreens } from './routes';
import { ScreenStack } from './ScreenStack';
import { BuyerTabs, SellerTabs } from './TabNavigator';
import type { Audience, ScreenSet } from './types';

/** A stack opens on its first screen. Audiences without tabs open on their first screen in `routes/auth.ts`. */
const TAB_SCREENS: Partial<Record<Audience, ScreenSet>> = { buyer: { Tabs: BuyerTabs }, seller: { Tabs: SellerTabs } };

/** The stack of one audience. A screen that is not registered for the audience cannot be reached. */
export function AudienceNavigator({ audience }: { audience: Audience }): ReactElement {
  return <ScreenStack screens={{ ...TAB_SCREENS[audience], ...getStackScreens(audience) }} />;
}
