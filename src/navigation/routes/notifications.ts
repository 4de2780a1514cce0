import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationsRoutes: AreaRoutes = {
  tabs: {},
  buyer: {},
};
