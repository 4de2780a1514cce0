import type { ComponentType } from 'react';
import type { Audience, ScreenSet, TabName } from '../types';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { cartRoutes } from './cart';
import { catalogRoutes } from './catalog';
import { homeRoutes } from './home';
import { listRoutes } from './list';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { reportsRoutes } from './reports';
import { rfqsRoutes } from './rfqs';
import { sellerRoutes } from './seller';
import { supportRoutes } from './support';

/** `authRoutes` comes first, because a stack without tabs opens on its first screen. */
const AREAS = [
  authRoutes,
  homeRoutes,
  catalogRoutes,
  listRoutes,
  cartRoutes,
  ordersRoutes,
  reportsRoutes,
  rfqsRoutes,
  sellerRoutes,
  accountRoutes,
  notificationsRoutes,
  supportRoutes,
];

export function getStackScreens(audience: Audience): ScreenSet {
  return Object.assign({}, ...AREAS.map((area) => area[audience]));
}

export function getTabScreen(tabName: TabName): ComponentType {
  return Object.assign({}, ...AREAS.map((area) => area.tabs))[tabName];
}
