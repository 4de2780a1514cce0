import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

export type TabName = 'Home' | 'Catalog' | 'Quotes' | 'Orders' | 'Account' | 'Inbox' | 'Alerts';
export type TabParamList = Record<TabName, undefined>;

/** The params of every route. Each file in `routes/` adds those of its area by declaration merging. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The first screen of a tab that has its own stack. */
  TabRoot: undefined;
}

export type RouteName = keyof RouteParams;
export type StackParamList = { [Name in RouteName]: RouteParams[Name] };
export type AppNavigation = StackNavigationProp<StackParamList>;
export type RouteProps<Name extends RouteName> = StackScreenProps<StackParamList, Name>;

/** Each audience has a navigator of its own. `onboarding` is a signed-in user without a company. */
export type Audience = 'signedOut' | 'onboarding' | 'unverifiedSeller' | 'buyer' | 'seller';

export type ScreenSet = { [Name in RouteName]?: ComponentType<RouteProps<Name>> };

/** The screens that one area adds to the tab bar and to each audience's stack. */
export interface AreaRoutes extends Partial<Record<Audience, ScreenSet>> {
  tabs?: Partial<Record<TabName, ComponentType>>;
}
