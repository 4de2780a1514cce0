import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { AreaRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const notificationsRoutes: AreaRoutes = {
  tabs: { Alerts: NotificationsScreen },
  buyer: { Notifications: NotificationsScreen },
};
